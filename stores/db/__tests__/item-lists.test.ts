import { openTestStore } from '@/test/create-test-services';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import { resaveItem } from '../item-edits';
import { getItemIds, getItemPage, PAGE_SIZE } from '../item-lists';

test('continues a list after its cursor although a newer item was saved', async () => {
    const store = await openTestStore();
    const [oldestId] = await insertTestItems(store, PAGE_SIZE + 1);
    const { nextCursor } = await getItemPage(store, {});
    await insertTestItem(store);

    const page = await getItemPage(store, {}, nextCursor);

    expect(page).toMatchObject({ cards: [{ id: oldestId }], nextCursor: null });
});

test.each([
    [{ kind: 'web' }, { kind: 'post' }, { kind: 'video' }],
    [{ colors: ['red'] }, { color: 'red' }, { color: 'blue' }],
    [{ isArchived: true }, { isArchived: true }, {}],
    [{ tagKey: 'figs' }, { tags: [{ label: 'Figs', source: 'auto' }] }, {}],
    [{ createdRange: { start: 1000, end: 2000 } }, { createdAt: 1000 }, { createdAt: 2000 }],
    [{}, {}, { deletedAt: 1000 }],
])('filters by %j', async (filter, matchingFields, otherFields) => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, matchingFields);
    await insertTestItem(store, otherFields);

    expect(await getItemIds(store, filter)).toEqual([itemId]);
});

test('moves an item that was saved again to the top of its tag', async () => {
    const store = await openTestStore();
    const [olderId = '', newerId] = await insertTestItems(store, 2, {
        tags: [{ label: 'Figs', source: 'auto' }],
    });

    await store.write((transaction) => resaveItem(transaction, olderId, transaction.time + 1));

    expect(await getItemIds(store, { tagKey: 'figs' })).toEqual([olderId, newerId]);
});

test('restricts a search to a tag', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, {
        title: 'Jam',
        tags: [{ label: 'Figs', source: 'auto' }],
    });
    await insertTestItem(store, { title: 'Jam' });

    expect(await getItemIds(store, { tagKey: 'figs', searchTokens: ['jam'] })).toEqual([itemId]);
});

test.each([1, 3, 40])('finds all %i words that complete a long prefix', async (wordCount) => {
    const store = await openTestStore();
    await insertTestItem(store, { bodyText: 'bridal brief' });
    for (let index = 0; index < wordCount; index++) {
        await insertTestItem(store, { bodyText: `bridge${'s'.repeat(index)}` });
    }

    expect(await getItemIds(store, { searchTokens: ['bridge'] })).toHaveLength(wordCount);
});
