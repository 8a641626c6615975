import { startStoreMaintenance } from '@/lib/maintenance/store-maintenance';
import { emptyTrash, PURGE_BATCH_SIZE, startTrashPurger } from '@/lib/trash/purge-trash';
import { RETENTION_MS } from '@/lib/trash/retention';
import { moveItemsToTrash } from '@/stores/db/item-edits';
import { PAGE_SIZE } from '@/stores/db/item-lists';
import { getItem, getItemText, getLibraryCounts } from '@/stores/db/item-queries';
import type { Store } from '@/stores/db/store';
import { getTrashPage, TRASH_START } from '@/stores/db/trash-queries';
import { addCleanup } from '@/test/cleanup';
import { createTestServices, openTestStore, type TestServices } from '@/test/create-test-services';
import { TEST_START_TIME } from '@/test/fakes/clock';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import { getMediaPath } from '@/utils/media-paths';

const EXPIRED = { deletedAt: TEST_START_TIME - RETENTION_MS };
const JUST_DELETED = { deletedAt: TEST_START_TIME };

let services: TestServices;
let store: Store;

beforeEach(async () => {
    services = createTestServices();
    store = await openTestStore(services);
});

async function runPurger() {
    const purger = startTrashPurger(services, store);
    addCleanup(purger.stop);
    await purger.requestRun();
}

function findSearchRows(word: string) {
    return store.getRows('SELECT rowid FROM item_search WHERE item_search MATCH ?', [word]);
}

describe('the purge of expired items', () => {
    test('removes the row, text, search row and files of an item', async () => {
        const maintenance = startStoreMaintenance(services.fileStore, store);
        addCleanup(maintenance.stop);
        const itemId = await insertTestItem(store, { bodyText: 'lanterns' });
        const coverPath = getMediaPath(itemId, 'cover', 'jpg');
        await services.fileStore.writeBytes(coverPath, Uint8Array.of(1));
        await store.write((transaction) => moveItemsToTrash(transaction, [itemId]));
        expect(await findSearchRows('lanterns')).toHaveLength(1);
        services.clock.advanceTime(RETENTION_MS);

        await runPurger();
        await maintenance.waitUntilIdle();

        expect(await getItem(store, itemId)).toBeNull();
        expect(await getItemText(store, itemId)).toBeNull();
        expect(await findSearchRows('lanterns')).toEqual([]);
        expect(await services.fileStore.getByteCount(coverPath)).toBeNull();
    });

    test('keeps an item with one millisecond left', async () => {
        const itemId = await insertTestItem(store, { deletedAt: EXPIRED.deletedAt + 1 });

        await runPurger();

        expect(await getItem(store, itemId)).not.toBeNull();
    });

    test('removes many items in several transactions', async () => {
        await insertTestItems(store, 2 * PURGE_BATCH_SIZE + 1, EXPIRED);
        const batchSizes: number[] = [];
        store.subscribe(({ itemIds }) => itemIds.size > 0 && batchSizes.push(itemIds.size));

        await runPurger();

        expect(batchSizes).toEqual([PURGE_BATCH_SIZE, PURGE_BATCH_SIZE, 1]);
    });

    test('runs again when the app returns to the foreground', async () => {
        const itemId = await insertTestItem(store, JUST_DELETED);
        await runPurger();
        services.clock.advanceTime(RETENTION_MS);
        const purge = new Promise((resolve) =>
            store.subscribe(({ itemIds }) => itemIds.has(itemId) && resolve(itemId))
        );

        services.appLifecycle.setForeground(true);
        await purge;

        expect(await getItem(store, itemId)).toBeNull();
    });
});

describe('emptyTrash', () => {
    test('removes every trashed item and no other', async () => {
        await insertTestItems(store, PURGE_BATCH_SIZE + 1, JUST_DELETED);
        await insertTestItem(store);

        await emptyTrash(store);

        expect(await getLibraryCounts(store)).toMatchObject({ libraryCount: 1, trashCount: 0 });
    });

    test('keeps an item that is deleted while it runs', async () => {
        await insertTestItems(store, PURGE_BATCH_SIZE, JUST_DELETED);
        const itemId = await insertTestItem(store);
        services.clock.advanceTime(1);

        await Promise.all([
            emptyTrash(store),
            store.write((transaction) => moveItemsToTrash(transaction, [itemId])),
        ]);

        const entries = await getTrashPage(store, TRASH_START);
        expect(entries.map(({ card }) => card.id)).toEqual([itemId]);
    });
});

test('pages through items that were deleted at the same time', async () => {
    const itemIds = await insertTestItems(store, PAGE_SIZE + 5, JUST_DELETED);

    const firstPage = await getTrashPage(store, TRASH_START);
    const secondPage = await getTrashPage(store, firstPage.at(-1) ?? TRASH_START);

    expect([...firstPage, ...secondPage].map(({ card }) => card.id)).toEqual(itemIds.reverse());
});
