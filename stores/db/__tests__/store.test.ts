import { openTestStore } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { setItemsColor, setItemTitle } from '../item-edits';
import { getItemIds } from '../item-lists';
import { getItem } from '../item-queries';

function renameAndFail(store, itemId) {
    return store
        .write(async (transaction) => {
            await setItemTitle(transaction, itemId, 'Changed', 'user');
            await new Promise((resolve) => setTimeout(resolve, 0));
            throw new Error('Injected failure');
        })
        .catch(() => undefined);
}

test('rolls back a write that fails', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, { title: 'Original' });

    await renameAndFail(store, itemId);

    expect(await getItem(store, itemId)).toMatchObject({ title: 'Original' });
});

test('hides an open transaction from other readers', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, { title: 'Original' });

    const [, item] = await Promise.all([renameAndFail(store, itemId), getItem(store, itemId)]);

    expect(item.title).toBe('Original');
});

test('keeps a write that was requested during another write that fails', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store);

    await Promise.all([
        renameAndFail(store, itemId),
        store.write((transaction) => setItemsColor(transaction, [itemId], 'red')),
    ]);

    expect(await getItem(store, itemId)).toMatchObject({ color: 'red' });
});

test('tells subscribers which items a write changed', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store);
    const listener = jest.fn();
    store.subscribe(listener);

    await store.write((transaction) => setItemsColor(transaction, [itemId], 'red'));

    expect(listener.mock.calls).toMatchObject([[{ itemIds: new Set([itemId]) }]]);
});

test('tells subscribers nothing about a write that fails', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store);
    const listener = jest.fn();
    store.subscribe(listener);

    await renameAndFail(store, itemId);

    expect(listener).not.toHaveBeenCalled();
});

test('replaces the search row in the same write', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, { title: 'Original' });

    await store.write((transaction) => setItemTitle(transaction, itemId, 'Changed', 'user'));

    expect(await getItemIds(store, { searchTokens: ['changed'] })).toEqual([itemId]);
    expect(await getItemIds(store, { searchTokens: ['original'] })).toEqual([]);
});
