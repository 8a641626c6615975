import { getItemIds } from '@/stores/db/item-lists';
import { purgeItems } from '@/stores/db/purge';
import { releaseFiles, reserveFiles } from '@/stores/db/unreferenced-files';
import { addCleanup } from '@/test/cleanup';
import { createTestServices, openTestStore } from '@/test/create-test-services';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import { getMediaPath } from '@/utils/media-paths';
import { startStoreMaintenance } from '../store-maintenance';

const BYTES = new Uint8Array([1]);

async function createLibrary() {
    const services = createTestServices();
    const store = await openTestStore(services);
    function startMaintenance() {
        const maintenance = startStoreMaintenance(services.fileStore, store);
        addCleanup(maintenance.stop);
        return maintenance;
    }
    return { fileStore: services.fileStore, store, startMaintenance };
}

test('indexes the items of a large write that an earlier process left stale', async () => {
    const { store, startMaintenance } = await createLibrary();
    await insertTestItems(store, 300, { title: 'Fig' });

    await startMaintenance().waitUntilIdle();

    expect(await getItemIds(store, { searchTokens: ['fig'] })).toHaveLength(300);
});

test('deletes the files of a purged item', async () => {
    const { fileStore, store, startMaintenance } = await createLibrary();
    const maintenance = startMaintenance();
    const itemId = await insertTestItem(store, { deletedAt: 1000 });
    await fileStore.writeBytes(getMediaPath(itemId, 'cover', 'jpg'), BYTES);

    await store.write((transaction) => purgeItems(transaction, [itemId]));
    await maintenance.waitUntilIdle();

    expect(await fileStore.listDirectory('items')).toEqual([]);
});

test('deletes a file that an earlier process reserved and never claimed', async () => {
    const { fileStore, store, startMaintenance } = await createLibrary();
    await store.write((transaction) => reserveFiles(transaction, ['cover.jpg']));
    await fileStore.writeBytes('cover.jpg', BYTES);

    await startMaintenance().waitUntilIdle();

    expect(await fileStore.getByteCount('cover.jpg')).toBeNull();
});

test('keeps a file that this process has reserved', async () => {
    const { fileStore, store, startMaintenance } = await createLibrary();
    const maintenance = startMaintenance();
    await store.write((transaction) => reserveFiles(transaction, ['cover.jpg']));
    await fileStore.writeBytes('cover.jpg', BYTES);

    await maintenance.waitUntilIdle();

    expect(await fileStore.getByteCount('cover.jpg')).toBe(1);
});

test('a path that cannot be deleted does not block the deletion of others', async () => {
    const { fileStore, store, startMaintenance } = await createLibrary();
    const { deletePath } = fileStore;
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(fileStore, 'deletePath').mockImplementation((path) =>
        path === 'a.jpg' ? Promise.reject(new Error('EPERM')) : deletePath(path)
    );
    await fileStore.writeBytes('b.jpg', BYTES);
    await store.write((transaction) => releaseFiles(transaction, ['a.jpg', 'b.jpg']));

    await startMaintenance().waitUntilIdle();

    expect(await fileStore.getByteCount('b.jpg')).toBeNull();
});
