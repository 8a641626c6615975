import { readdirSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { exportLibrary } from '@/lib/import-export/export/export-library';
import { startStoreMaintenance } from '@/lib/maintenance/store-maintenance';
import { mergeEntitlement } from '@/stores/db/entitlement';
import { moveItemsToTrash, setItemNote } from '@/stores/db/item-edits';
import { purgeItems } from '@/stores/db/purge';
import { getReplicaId } from '@/stores/db/sync/replica';
import { insertTestItem } from '@/test/insert-test-item';
import { getMediaPath } from '@/utils/media-paths';
import {
    exportContent,
    importContent,
    openTestLibrary,
    readAllItems,
    type TestLibrary,
} from './test-library';

const PHOTO_BYTES = strToU8('photo bytes');

async function insertPhoto({ services, store }: TestLibrary) {
    const [id, fileId] = [services.device.createUuid(), services.device.createUuid()];
    const localPath = getMediaPath(id, fileId, 'jpg');
    await services.fileStore.writeBytes(localPath, PHOTO_BYTES);
    const attachment = { id: fileId, localPath, width: 4, height: 3, mime: 'image/jpeg' };
    const attachments = [{ ...attachment, thumbnailPath: null }];
    await insertTestItem(store, { id, kind: 'photo', attachments });
    return { id, localPath };
}

async function createPhotoBackup(photoCount = 1): Promise<Buffer> {
    const library = await openTestLibrary();
    for (let index = 0; index < photoCount; index++) await insertPhoto(library);
    return exportContent(library, 'zip');
}

function replaceInEntry(backup: Buffer, name: string, pattern: RegExp, replacement: string) {
    const entries = unzipSync(backup);
    const text = strFromU8(entries[name] ?? Uint8Array.of()).replace(pattern, replacement);
    return zipSync({ ...entries, [name]: strToU8(text) });
}

function listPhotoFiles({ services }: TestLibrary): string[] {
    const names = readdirSync(services.directory, { recursive: true, encoding: 'utf8' });
    return names.filter((name) => name.endsWith('.jpg'));
}

/** Makes the second file that `library` writes from now on start with `interruptWrite`. */
function interruptSecondWrite({ services }: TestLibrary, interruptWrite: () => Promise<never>) {
    const { openWriter } = services.fileStore;
    jest.spyOn(services.fileStore, 'openWriter')
        .mockImplementationOnce(openWriter)
        .mockImplementationOnce(interruptWrite);
}

test('holds neither the entitlement nor the device id', async () => {
    const library = await openTestLibrary();
    await insertPhoto(library);
    await library.store.write((transaction) =>
        mergeEntitlement(transaction, { receipts: { 'receipt-1': 'purchased' } })
    );
    const replicaId = await getReplicaId(library.store);

    const entries = unzipSync(await exportContent(library, 'zip'));

    const text = Buffer.concat(Object.values(entries)).toString();
    expect(text).not.toMatch(new RegExp(`receipt-1|${replicaId}`));
});

test('counts the files that are not on this device', async () => {
    const library = await openTestLibrary();
    await library.services.fileStore.deletePath((await insertPhoto(library)).localPath);

    expect(await exportLibrary(library, 'zip', 'export')).toMatchObject({ missingFileCount: 1 });
});

test('keeps an edit that was made after the backup', async () => {
    const library = await openTestLibrary();
    const itemId = await insertTestItem(library.store, { note: 'Old' });
    const backup = await exportContent(library, 'zip');
    await library.store.write((transaction) => setItemNote(transaction, itemId, 'New'));

    await importContent(library, backup);

    expect(await readAllItems(library)).toMatchObject([{ note: 'New' }]);
});

test('merges a link into the same link saved under another id', async () => {
    const [source, target] = [await openTestLibrary(), await openTestLibrary()];
    await insertTestItem(source.store, { url: 'https://example.com/a', note: 'From the backup' });
    const id = await insertTestItem(target.store, { url: 'https://example.com/a/', color: 'red' });

    await importContent(target, await exportContent(source, 'zip'));

    const expectedItem = { id, note: 'From the backup', color: 'red' };
    expect(await readAllItems(target)).toMatchObject([expectedItem]);
});

test('brings a purged photo back once, however often it is restored', async () => {
    const library = await openTestLibrary();
    const { id } = await insertPhoto(library);
    const backup = await exportContent(library, 'zip');
    await library.store.write(async (transaction) => {
        await moveItemsToTrash(transaction, [id]);
        await purgeItems(transaction, [id]);
    });

    await importContent(library, backup);
    await importContent(library, backup);

    const items = await readAllItems(library);
    const localPath = items[0]?.attachments[0]?.localPath ?? '';
    expect(items).toHaveLength(1);
    expect(await library.services.fileStore.readBytes(localPath)).toEqual(PHOTO_BYTES);
});

test('restores the missing file of an item that is already saved', async () => {
    const library = await openTestLibrary();
    const { localPath } = await insertPhoto(library);
    const backup = await exportContent(library, 'zip');
    await library.services.fileStore.deletePath(localPath);

    const report = await importContent(library, backup);

    expect(await library.services.fileStore.readBytes(localPath)).toEqual(PHOTO_BYTES);
    expect(report).toMatchObject({ alreadySavedCount: 1, updatedCount: 1 });
});

test('restores a backup that was zipped again inside a directory', async () => {
    const library = await openTestLibrary();

    await importContent(library, zipSync({ Backup: unzipSync(await createPhotoBackup()) }));

    expect(listPhotoFiles(library)).toHaveLength(1);
});

test('restores an item whose file is damaged, and reports it', async () => {
    const backup = await createPhotoBackup();
    backup.write('P', backup.indexOf(PHOTO_BYTES));

    expect(await importContent(await openTestLibrary(), backup)).toMatchObject({
        addedCount: 1,
        incompleteRows: [{ reason: 'missingFile' }],
    });
});

test.each([
    ['file path', /"localPath":"[^"]+"/, '"localPath":"items/a/../../../outside.jpg"'],
    ['id', /"id":"[^"]+"/, '"id":"../.."'],
    ['URL', /"url":null/, '"url":"file:///outside.jpg"'],
])('skips an item whose %s points outside the library', async (_, pattern, replacement) => {
    const library = await openTestLibrary();
    const backup = replaceInEntry(await createPhotoBackup(), 'items.jsonl', pattern, replacement);

    const report = await importContent(library, backup);

    expect(report).toMatchObject({ addedCount: 0, skippedRows: [{ reason: 'unreadable' }] });
    expect(listPhotoFiles(library)).toEqual([]);
});

test('extracts no entry that no item refers to', async () => {
    const library = await openTestLibrary();
    const entries = unzipSync(await createPhotoBackup(0));

    await importContent(library, zipSync({ ...entries, '../outside.jpg': PHOTO_BYTES }));

    expect(listPhotoFiles(library)).toEqual([]);
});

test('refuses a backup of a newer version', async () => {
    const original = await createPhotoBackup();
    const backup = replaceInEntry(original, 'bowerbird.json', /"version":1/, '"version":2');

    const restoring = importContent(await openTestLibrary(), backup);

    await expect(restoring).rejects.toMatchObject({ code: 'newerBackup' });
});

test('a full disk leaves no file of the unfinished batch', async () => {
    const library = await openTestLibrary();
    interruptSecondWrite(library, () => Promise.reject(new Error('ENOSPC')));

    await expect(importContent(library, await createPhotoBackup(2))).rejects.toThrow('ENOSPC');

    expect(listPhotoFiles(library)).toEqual([]);
});

test('the launch after a kill deletes the files of the unfinished batch', async () => {
    const library = await openTestLibrary();
    const backup = await createPhotoBackup(2);
    await new Promise<void>((resolveKill) => {
        interruptSecondWrite(library, () => new Promise(() => resolveKill()));
        importContent(library, backup);
    });
    expect(listPhotoFiles(library)).toHaveLength(1);

    await startStoreMaintenance(library.services.fileStore, library.store).waitUntilIdle();

    expect(listPhotoFiles(library)).toEqual([]);
});
