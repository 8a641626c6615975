import { openTestStore } from '@/test/create-test-services';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import { applyBulkEdit, undoBulkEdit } from '../bulk-edits';
import { resaveItem, setItemsTopic, setItemTitle } from '../item-edits';
import { getItemIds } from '../item-lists';
import { getItem, getItems } from '../item-queries';
import { writeTag } from '../tags';
import { findOrCreateTopic } from '../topics';

test("keeps the user's title when the page gives another", async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, { title: 'Mine', titleSource: 'user' });

    await store.write((transaction) => setItemTitle(transaction, itemId, 'Theirs', 'page'));

    expect(await getItem(store, itemId)).toMatchObject({ title: 'Mine' });
});

test('keeps a topic that the user cleared against an automatic one', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, { topic: { name: null, source: 'user' } });

    await store.write(async (transaction) => {
        const topicId = await findOrCreateTopic(transaction, 'Food', 'auto');
        await setItemsTopic(transaction, [itemId], topicId, 'auto');
    });

    expect(await getItem(store, itemId)).toMatchObject({ topicName: null });
});

test('keeps a tag removed when it is added automatically', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, {
        tags: [{ label: 'Über', source: 'user', isRemoved: true }],
    });

    await store.write((transaction) =>
        writeTag(transaction, [itemId], { label: '#über ', source: 'auto' })
    );

    expect(await getItem(store, itemId)).toMatchObject({ tags: [] });
});

test('treats C, C++ and C# as distinct tags', async () => {
    const store = await openTestStore();
    const labels = ['C++', 'C#', 'C'];

    const itemId = await insertTestItem(store, {
        tags: labels.map((label) => ({ label, source: 'user' })),
    });

    expect(await getItem(store, itemId)).toMatchObject({ tags: labels });
});

test('returns a link that is saved again to the top, out of archive and trash', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, {
        createdAt: 1000,
        isArchived: true,
        deletedAt: 1500,
    });
    const otherId = await insertTestItem(store, { createdAt: 2000 });

    await store.write((transaction) => resaveItem(transaction, itemId, 3000));

    expect(await getItemIds(store, { isArchived: false })).toEqual([itemId, otherId]);
});

test('finds a link that is saved again exactly once', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, { title: 'Fig', createdAt: 1000 });
    await store.write((transaction) => resaveItem(transaction, itemId, 3000));

    await insertTestItem(store, { title: 'Pear', createdAt: 1000 });

    expect(await getItemIds(store, { searchTokens: ['fig'] })).toEqual([itemId]);
});

test('keeps the order of more items in one millisecond than it has sort keys', async () => {
    const store = await openTestStore();

    const itemIds = await insertTestItems(store, 1100);

    expect(await getItemIds(store, {})).toEqual(itemIds.reverse());
});

test('restores the earlier value of each item when a bulk edit is undone', async () => {
    const store = await openTestStore();
    const itemIds = [await insertTestItem(store, { color: 'red' }), await insertTestItem(store)];
    const undoSteps = await store.write((transaction) =>
        applyBulkEdit(transaction, itemIds, { type: 'color', color: 'blue' })
    );

    await store.write((transaction) => undoBulkEdit(transaction, undoSteps));

    expect(await getItems(store, itemIds)).toMatchObject([{ color: 'red' }, { color: null }]);
});
