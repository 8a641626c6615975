import { openTestStore } from '@/test/create-test-services';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import { moveItemsToTrash, restoreItems, setItemsArchived } from '../item-edits';
import { getLibraryCounts } from '../item-queries';
import { getTagCounts, getTopicSummaries } from '../label-queries';
import { purgeItems } from '../purge';
import { findOrCreateTopic, removeTopic } from '../topics';
import { addUserTag, removeUserTag } from '../user-tags';

const FIGS = { tags: [{ label: 'Figs', source: 'auto' }] } as const;

test('counts each item in the list that it was moved to', async () => {
    const store = await openTestStore();
    const itemIds = await insertTestItems(store, 6);

    await store.write(async (transaction) => {
        await setItemsArchived(transaction, itemIds.slice(0, 3), true);
        await moveItemsToTrash(transaction, itemIds.slice(0, 2));
        await restoreItems(transaction, itemIds.slice(0, 1));
    });

    expect(await getLibraryCounts(store)).toEqual({
        libraryCount: 3,
        archiveCount: 2,
        trashCount: 1,
    });
});

test('no longer counts a purged item or its tag', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, { ...FIGS, deletedAt: 1000 });

    await store.write((transaction) => purgeItems(transaction, [itemId]));

    expect(await getLibraryCounts(store)).toMatchObject({ trashCount: 0 });
    expect(await getTagCounts(store, '', 10)).toEqual([]);
});

test('adds the counts of a merged topic to its successor', async () => {
    const store = await openTestStore();
    await insertTestItems(store, 2, { topic: { name: 'Food', source: 'auto' } });
    await insertTestItem(store, { topic: { name: 'Baking', source: 'auto' }, isArchived: true });

    await store.write(async (transaction) => {
        const bakingId = await findOrCreateTopic(transaction, 'Baking', 'user');
        const foodId = await findOrCreateTopic(transaction, 'Food', 'user');
        await removeTopic(transaction, bakingId ?? '', foodId);
    });

    expect(await getTopicSummaries(store)).toMatchObject([
        { name: 'Food', itemCount: 2, archivedCount: 1 },
    ]);
});

test('counts a tag that was removed and added again once', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, FIGS);

    await store.write(async (transaction) => {
        await removeUserTag(transaction, itemId, 'Figs');
        await addUserTag(transaction, itemId, 'Figs');
        await addUserTag(transaction, itemId, 'Figs');
    });

    expect(await getTagCounts(store, 'fig', 10)).toEqual([
        { key: 'figs', label: 'Figs', useCount: 1 },
    ]);
});
