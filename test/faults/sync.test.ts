import { listItems, listStoredFiles } from '@/lib/capture/__tests__/capture-fixtures';
import { syncLibrary } from '@/lib/sync/sync-library';
import { moveItemsToTrash } from '@/stores/db/item-edits';
import { purgeItems } from '@/stores/db/purge';
import { getCloudText, insertTestPhoto } from '@/test/sync-device';
import { testEachFault } from './test-each-fault';
import { createUnflushedServices, type Library, withLibrary } from './with-library';

function withOtherDevice<Result>({ services }: Library, run: (other: Library) => Promise<Result>) {
    return withLibrary(createUnflushedServices(services.syncStore.getCloud()), run);
}

testEachFault('the next sync uploads a photo whole', {
    arrange: (library) => insertTestPhoto(library),
    run: (library) => syncLibrary(library),
    async verify(library, { itemId, localPath, thumbnailPath }) {
        await syncLibrary(library);

        await withOtherDevice(library, async (other) => {
            await syncLibrary(other);
            expect(await listItems(other.store)).toMatchObject([{ id: itemId }]);
            expect(listStoredFiles(other.services)).toEqual([localPath, thumbnailPath]);
        });
    },
});

testEachFault('the next sync downloads a photo whole', {
    arrange: (library) =>
        withOtherDevice(library, async (other) => {
            const photo = await insertTestPhoto(other, { title: 'Lake' });
            await syncLibrary(other);
            return photo;
        }),
    run: (library) => syncLibrary(library),
    async verify(library, { itemId, localPath, thumbnailPath }) {
        await syncLibrary(library);

        expect(await listItems(library.store)).toMatchObject([{ id: itemId }]);
        expect(listStoredFiles(library.services)).toEqual([localPath, thumbnailPath]);
    },
});

testEachFault('the next sync removes a purged photo from the cloud', {
    async arrange(library) {
        const { itemId } = await insertTestPhoto(library, { title: 'Private' });
        await syncLibrary(library);
        await library.store.write(async (transaction) => {
            await moveItemsToTrash(transaction, [itemId]);
            await purgeItems(transaction, [itemId]);
        });
    },
    run: (library) => syncLibrary(library),
    async verify(library) {
        await syncLibrary(library);

        const cloud = library.services.syncStore.getCloud();
        expect(cloud.mediaFiles.size).toBe(0);
        expect(getCloudText(cloud)).not.toContain('Private');
    },
});

testEachFault('a photo that was purged after an interrupted upload leaves the cloud', {
    arrange: (library) => insertTestPhoto(library, { title: 'Private' }),
    run: (library) => syncLibrary(library),
    async verify(library, { itemId }) {
        await library.store.write(async (transaction) => {
            await moveItemsToTrash(transaction, [itemId]);
            await purgeItems(transaction, [itemId]);
        });
        await syncLibrary(library);

        const cloud = library.services.syncStore.getCloud();
        expect(await listItems(library.store)).toEqual([]);
        expect(cloud.mediaFiles.size).toBe(0);
        expect(getCloudText(cloud)).not.toContain('Private');
    },
});
