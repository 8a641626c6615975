import { startStoreMaintenance } from '@/lib/maintenance/store-maintenance';
import { syncLibrary } from '@/lib/sync/sync-library';
import { moveItemsToTrash, setItemsColor } from '@/stores/db/item-edits';
import { purgeItems } from '@/stores/db/purge';
import { addCleanup } from '@/test/cleanup';
import { createTestServices } from '@/test/create-test-services';
import { createFakeCloud } from '@/test/fakes/sync-store';
import { insertTestItem } from '@/test/insert-test-item';
import { hasFile, insertTestPhoto, openDevicePair } from '@/test/sync-device';
import { getMediaPath } from '@/utils/media-paths';
import {
    exportContent,
    importContent,
    openTestLibrary,
    readAllItems,
    type TestLibrary,
} from './test-library';

const url = 'https://example.com/a';
const COVER_BYTES = Uint8Array.of(1, 2, 3);

/** A phone that holds one red link with a cover, and a tablet that has not synced yet. */
async function openDevices() {
    const cloud = createFakeCloud();
    const phone = await openTestLibrary(createTestServices({ cloud }));
    const tablet = await openTestLibrary(createTestServices({ cloud }));
    const id = phone.services.device.createUuid();
    const cover = { path: getMediaPath(id, id, 'jpg'), width: 2, height: 1 };
    await phone.services.fileStore.writeBytes(cover.path, COVER_BYTES);
    await insertTestItem(phone.store, { id, url, cover, color: 'red' });

    function advanceTime() {
        for (const device of [phone, tablet]) device.services.clock.advanceTime(60_000);
    }
    async function syncDevices() {
        for (const device of [phone, tablet, phone, tablet]) await syncLibrary(device);
    }
    return { id, phone, tablet, advanceTime, syncDevices };
}

async function purgeItem({ services, store }: TestLibrary, id: string) {
    const maintenance = startStoreMaintenance(services.fileStore, store);
    addCleanup(() => maintenance.stop());
    await store.write(async (transaction) => {
        await moveItemsToTrash(transaction, [id]);
        await purgeItems(transaction, [id]);
    });
    await maintenance.waitUntilIdle();
}

describe.each(['zip', 'csv'] as const)('importing a %s file', (format) => {
    test('before the first sync does not undo a later edit on another device', async () => {
        const { id, phone, tablet, advanceTime, syncDevices } = await openDevices();
        const content = await exportContent(phone, format);
        advanceTime();
        await phone.store.write((transaction) => setItemsColor(transaction, [id], 'blue'));
        advanceTime();

        await importContent(tablet, content);
        await syncDevices();

        expect(await readAllItems(tablet)).toMatchObject([{ color: 'blue' }]);
    });

    test('brings a purged link back on every device', async () => {
        const { id, phone, tablet, advanceTime, syncDevices } = await openDevices();
        const content = await exportContent(phone, format);
        await syncDevices();
        advanceTime();
        await purgeItem(phone, id);
        await syncDevices();
        advanceTime();

        await importContent(phone, content);
        await syncDevices();

        expect(await readAllItems(phone)).toMatchObject([{ url, deletedAt: null }]);
        expect(await readAllItems(tablet)).toMatchObject([{ url, deletedAt: null }]);
    });
});

test("a purged link's restored cover reaches another device", async () => {
    const { id, phone, tablet, syncDevices } = await openDevices();
    const backup = await exportContent(phone, 'zip');
    await syncLibrary(phone);
    await purgeItem(phone, id);

    await importContent(phone, backup);
    await syncDevices();

    const [item] = await readAllItems(tablet);
    expect(await tablet.services.fileStore.readBytes(item?.cover?.path ?? '')).toEqual(COVER_BYTES);
});

test('a restore on a second device leaves each item once, with its note and files', async () => {
    const { phone, tablet, syncBoth } = await openDevicePair();
    await insertTestItem(phone.store, { url, note: 'A link', createdAt: 3000 });
    await insertTestItem(phone.store, { kind: 'text', note: 'A text', createdAt: 2000 });
    const { localPath } = await insertTestPhoto(phone, { note: 'A photo', createdAt: 1000 });

    await importContent(tablet, await exportContent(phone, 'zip'));
    await syncBoth();

    for (const device of [phone, tablet]) {
        const notes = (await device.getItems()).map((item) => item.note);
        expect(notes).toEqual(['A link', 'A text', 'A photo']);
        expect(await hasFile(device, localPath)).toBe(true);
    }
});

test('a restore supplies a file that the cloud never received, and uploads it', async () => {
    const { phone, tablet, syncBoth } = await openDevicePair();
    const { localPath } = await insertTestPhoto(phone);
    const backup = await exportContent(phone, 'zip');
    await phone.services.fileStore.deletePath(localPath);
    await syncBoth();

    await importContent(tablet, backup);
    await syncBoth();

    expect(await hasFile(phone, localPath)).toBe(true);
});
