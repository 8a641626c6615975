import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isCorruptionError, watchForCorruption } from '@/lib/recovery/corruption';
import { replaceDatabase } from '@/lib/recovery/replace-database';
import { IS_SYNC_ENABLED } from '@/lib/sync/sync-settings';
import { getDeviceState } from '@/stores/db/device-state';
import { NewerDatabaseError } from '@/stores/db/migrate';
import { getSettings } from '@/stores/db/settings';
import { openStore } from '@/stores/db/store';
import { createTestServices, openTestStore } from '@/test/create-test-services';
import { createFakeCloud } from '@/test/fakes/sync-store';
import { insertTestItem } from '@/test/insert-test-item';
import { hasFile, insertTestPhoto, openSyncDevice, type SyncDevice } from '@/test/sync-device';
import { corruptHeader, corruptTable, getDatabasePath } from './corrupt-database';

/** Corrupts and replaces the database of `device`, and opens the new one under the same device id. */
async function restoreFromCloud({ services, store }: SyncDevice) {
    await store.close();
    corruptHeader(services);
    await replaceDatabase(services, 'cloud');
    return openSyncDevice(createFakeCloud(), services);
}

describe('detection', () => {
    test.each([
        'Error code 11: database disk image is malformed',
        'Error code 26: file is not a database',
        'SQLITE_CORRUPT_VTAB: sqlite3 result code 267: database disk image is malformed',
    ])('"%s" is corruption', (message) => {
        expect(isCorruptionError(new Error(message))).toBe(true);
    });

    test.each([
        'Error code 13: database or disk is full',
        'Error code 10: disk I/O error',
        'Error code 1: malformed JSON',
        new NewerDatabaseError(2).message,
    ])('"%s" is not corruption', (message) => {
        expect(isCorruptionError(new Error(message))).toBe(false);
    });

    test('reports a corrupt page when a statement reads it', async () => {
        const services = createTestServices();
        await (await openStore(services)).close();
        corruptTable(services, 'settings');
        const onCorruption = jest.fn();
        const databaseFile = watchForCorruption(services.databaseFile, onCorruption);
        const store = await openTestStore({ ...services, databaseFile });

        await expect(getSettings(store)).rejects.toMatchObject({ code: 'SQLITE_CORRUPT' });

        expect(onCorruption).toHaveBeenCalledTimes(1);
    });
});

describe('replaceDatabase', () => {
    test('keeps every byte of the corrupt database', async () => {
        const services = createTestServices();
        await (await openStore(services)).close();
        corruptHeader(services);
        const corruptBytes = readFileSync(getDatabasePath(services));

        await replaceDatabase(services, 'cloud');

        const [name = ''] = readdirSync(services.directory).filter((n) => /quarantined/.test(n));
        expect(readFileSync(join(services.directory, name)).equals(corruptBytes)).toBe(true);
    });

    test('leaves sync off for a restore from a backup', async () => {
        const services = createTestServices();

        await replaceDatabase(services, 'backup');

        expect(await getDeviceState(await openTestStore(services), IS_SYNC_ENABLED)).toBe(false);
    });

    test('brings back the items that only this device had uploaded', async () => {
        const phone = await openSyncDevice(createFakeCloud());
        await insertTestItem(phone.store, { title: 'Rye bread', note: 'For Sunday' });
        await phone.sync();

        const restoredPhone = await restoreFromCloud(phone);
        await restoredPhone.sync();

        expect(await restoredPhone.getItems()).toMatchObject([
            { title: 'Rye bread', note: 'For Sunday' },
        ]);
    });

    test('deletes and overwrites none of the cloud files of the corrupt database', async () => {
        const cloud = createFakeCloud();
        const phone = await openSyncDevice(cloud);
        await insertTestPhoto(phone);
        await phone.sync();
        const earlierFiles = [...cloud.changeFiles, ...cloud.mediaFiles];

        const restoredPhone = await restoreFromCloud(phone);
        await insertTestItem(restoredPhone.store);
        await restoredPhone.sync();
        await restoredPhone.sync();

        expect([...cloud.changeFiles, ...cloud.mediaFiles]).toEqual(
            expect.arrayContaining(earlierFiles)
        );
    });

    test('keeps the files of a photo that never synced', async () => {
        const phone = await openSyncDevice(createFakeCloud());
        const { localPath } = await insertTestPhoto(phone);

        const restoredPhone = await restoreFromCloud(phone);
        await restoredPhone.sync();

        expect(await hasFile(restoredPhone, localPath)).toBe(true);
    });

    test('uploads a photo whose file was still waiting for Wi-Fi', async () => {
        const cloud = createFakeCloud();
        const phone = await openSyncDevice(cloud);
        phone.services.networkMonitor.setState('metered');
        await insertTestPhoto(phone);
        await phone.sync();
        phone.services.networkMonitor.setState('unmetered');

        const restoredPhone = await restoreFromCloud(phone);
        await restoredPhone.sync();
        await restoredPhone.sync();

        expect(cloud.mediaFiles.size).toBe(2);
    });
});
