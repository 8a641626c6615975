import { setItemsArchived } from '@/stores/db/item-edits';
import { getItemIds, getNeighborIds } from '@/stores/db/item-lists';
import { openTestStore } from '@/test/create-test-services';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';

test.each([
    ['the library', { isArchived: false }],
    ['a search with title and text matches', { searchTokens: ['ridge'] }],
    ['a day', { createdRange: { start: 0, end: Number.MAX_SAFE_INTEGER } }],
])('returns the ids around each item of %s in list order', async (_, filter) => {
    const store = await openTestStore();
    for (let index = 0; index < 8; index += 1) {
        await insertTestItem(store, index % 2 === 0 ? { title: 'Ridge' } : { bodyText: 'ridge' });
    }
    const itemIds = await getItemIds(store, filter);
    expect(itemIds).toHaveLength(8);

    for (const [index, itemId] of itemIds.entries()) {
        expect(await getNeighborIds(store, filter, itemId, 3)).toEqual({
            previousIds: itemIds.slice(Math.max(0, index - 3), index),
            nextIds: itemIds.slice(index + 1, index + 4),
        });
    }
});

test('an item that has left the list keeps its neighbors', async () => {
    const store = await openTestStore();
    const [oldestId, itemId = '', newestId] = await insertTestItems(store, 3);
    await store.write((transaction) => setItemsArchived(transaction, [itemId], true));

    expect(await getNeighborIds(store, { isArchived: false }, itemId, 3)).toEqual({
        previousIds: [newestId],
        nextIds: [oldestId],
    });
});
