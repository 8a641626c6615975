import { cpSync } from 'node:fs';
import { OtherAccountError, switchAccount } from '@/lib/sync/sync-session';
import { setItemNote, setItemsColor } from '@/stores/db/item-edits';
import { purgeItems } from '@/stores/db/purge';
import { getConflictingNotes } from '@/stores/db/sync/note-versions';
import { createTestServices } from '@/test/create-test-services';
import { createFakeCloud, type FakeCloud } from '@/test/fakes/sync-store';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import {
    getCloudText,
    hasFile,
    insertTestPhoto,
    openDevicePair,
    openPairWithItem,
    openSyncDevice,
    type SyncDevice,
} from '@/test/sync-device';

/** Syncs `device` and returns the one file that it adds. */
async function uploadFile(cloud: FakeCloud, device: SyncDevice) {
    await device.sync();
    const [name, bytes] = [...cloud.changeFiles].at(-1) as [string, Uint8Array];
    return { name, bytes };
}

function replaceText(bytes: Uint8Array, pattern: string, replacement: string): Uint8Array {
    return Buffer.from(Buffer.from(bytes).toString().replace(pattern, replacement));
}

describe('an emptied cloud', () => {
    test('deletes nothing, and gets the library again from a device that only received it', async () => {
        const { cloud, phone, tablet, syncBoth } = await openDevicePair();
        const { itemId, localPath } = await insertTestPhoto(phone, { ocrText: 'Gate 4' });
        await syncBoth();

        cloud.deleteAllFiles();
        await tablet.sync();

        const newDevice = await openSyncDevice(cloud);
        await newDevice.sync();
        expect(await newDevice.getItem(itemId)).toMatchObject({ ocrText: 'Gate 4' });
        expect(await hasFile(newDevice, localPath)).toBe(true);
    });

    test('that lost one file gets its records again', async () => {
        const { cloud, phone, tablet, syncBoth } = await openPairWithItem();
        const itemId = await insertTestItem(phone.store);
        const { name } = await uploadFile(cloud, phone);

        cloud.changeFiles.delete(name);
        await syncBoth();

        expect(await tablet.getItem(itemId)).not.toBeNull();
    });
});

test('a signed-out cloud deletes nothing, and gets the queued changes after sign-in', async () => {
    const { phone, tablet, itemId, syncBoth } = await openPairWithItem();
    phone.services.syncStore.setFault('signedOut');
    await phone.write(setItemsColor, [itemId], 'red');
    await expect(phone.sync()).rejects.toMatchObject({ reason: 'signedOut' });

    phone.services.syncStore.setFault(null);
    await syncBoth();

    expect(await tablet.getItem(itemId)).toMatchObject({ color: 'red' });
});

describe('another account', () => {
    test('gets nothing before the user agrees', async () => {
        const { phone } = await openPairWithItem();
        await insertTestPhoto(phone);
        const otherCloud = createFakeCloud('other-account');

        phone.services.syncStore.setCloud(otherCloud);

        await expect(phone.sync()).rejects.toThrow(OtherAccountError);
        expect(otherCloud.changeFiles.size + otherCloud.mediaFiles.size).toBe(0);
    });

    test('gets nothing when it is signed in during a sync', async () => {
        const { phone } = await openPairWithItem();
        await insertTestItem(phone.store);
        const { syncStore } = phone.services;
        const otherCloud = createFakeCloud('other-account');
        jest.spyOn(syncStore, 'listChangeFiles').mockImplementationOnce(async () => {
            syncStore.setCloud(otherCloud);
            return [];
        });

        await expect(phone.sync()).rejects.toThrow(OtherAccountError);

        expect(otherCloud.changeFiles.size).toBe(0);
    });

    test('gets the whole library after the user agrees', async () => {
        const { phone, itemId } = await openPairWithItem();
        const otherCloud = createFakeCloud('other-account');
        phone.services.syncStore.setCloud(otherCloud);

        await phone.write(switchAccount, otherCloud.accountId);
        await phone.sync();

        const newDevice = await openSyncDevice(otherCloud);
        await newDevice.sync();
        expect(await newDevice.getItem(itemId)).not.toBeNull();
    });
});

describe.each<[string, (bytes: Uint8Array) => Uint8Array]>([
    ['an empty file', () => new Uint8Array()],
    ['a file cut inside a line', (bytes) => bytes.slice(0, -20)],
    ['a file cut at the end of a line', (bytes) => bytes.slice(0, bytes.indexOf(10) + 1)],
    ['a file with overwritten bytes', (bytes) => Uint8Array.from(bytes).fill(0xff, 200, 210)],
    ['a file with an invalid record', (bytes) => replaceText(bytes, '"kind":"web"', '"kind":1')],
    ['a file of a newer version', (bytes) => replaceText(bytes, '"version":1', '"version":2')],
])('%s', (_, damageFile) => {
    async function uploadDamagedFile() {
        const pair = await openDevicePair();
        const itemId = await insertTestItem(pair.phone.store);
        const file = await uploadFile(pair.cloud, pair.phone);
        pair.cloud.changeFiles.set(file.name, damageFile(file.bytes));
        return { ...pair, itemId, file };
    }

    test('blocks no other file', async () => {
        const { phone, tablet, syncBoth } = await uploadDamagedFile();
        const laterId = await insertTestItem(phone.store);

        await syncBoth();

        expect(await tablet.getItems()).toMatchObject([{ id: laterId }]);
    });

    test('is read again later', async () => {
        const { cloud, tablet, itemId, file } = await uploadDamagedFile();
        await tablet.sync();

        cloud.changeFiles.set(file.name, file.bytes);
        await tablet.sync();

        expect(await tablet.getItem(itemId)).not.toBeNull();
    });
});

test('a file whose name has a newer version is reported, and stays in the cloud', async () => {
    const { cloud, phone } = await openDevicePair();
    cloud.changeFiles.set('v2.abc.def.bin', Buffer.from('future'));

    expect(await phone.sync()).toMatchObject({ hasNewerFormat: true, unreadableNames: [] });
    expect(cloud.changeFiles.has('v2.abc.def.bin')).toBe(true);
});

test.each([
    ['a cover', '"coverPath":"thumbnail.jpg"', '"coverPath":"../../library.db"'],
    ['an attachment', '"localPath":"original.jpg"', '"localPath":"../other/original.jpg"'],
    ['an item id', '"item":{"id":"', '"item":{"id":"../'],
])(
    "a record in which %s leaves the item's directory is refused",
    async (_, pattern, replacement) => {
        const { cloud, phone, tablet } = await openDevicePair();
        await insertTestPhoto(phone);
        const { name, bytes } = await uploadFile(cloud, phone);
        cloud.changeFiles.set(name, replaceText(bytes, pattern, replacement));

        expect(await tablet.sync()).toMatchObject({ unreadableNames: [name] });
        expect(await tablet.getItems()).toEqual([]);
    }
);

test('an edit that arrives before the creation of its item is applied', async () => {
    const { cloud, phone, tablet } = await openDevicePair();
    const itemId = await insertTestItem(phone.store);
    tablet.services.syncStore.hiddenNames.add((await uploadFile(cloud, phone)).name);

    await phone.write(setItemsColor, [itemId], 'red');
    await phone.sync();
    await tablet.sync();

    expect(await tablet.getItem(itemId)).toMatchObject({ color: 'red' });
});

describe("a device restored from another's system backup", () => {
    async function restoreDevice() {
        const { cloud, phone, itemId } = await openPairWithItem();
        const services = createTestServices({ cloud });
        cpSync(phone.services.directory, services.directory, { recursive: true });
        return { cloud, phone, itemId, copy: await openSyncDevice(cloud, services) };
    }

    test('syncs as a new device, whose edits are concurrent with those of the original', async () => {
        const { phone, copy, itemId } = await restoreDevice();

        await copy.write(setItemNote, itemId, 'On the copy');
        await phone.write(setItemNote, itemId, 'On the original');
        for (const device of [copy, phone]) await device.sync();

        expect(await phone.getItem(itemId)).toMatchObject({ note: 'On the original' });
        expect(await getConflictingNotes(phone.store, itemId)).toEqual(['On the copy']);
    });

    test("deletes none of the original's files", async () => {
        const { cloud, copy, itemId } = await restoreDevice();
        const originalNames = [...cloud.changeFiles.keys()];

        await copy.write(setItemsColor, [itemId], 'red');
        await copy.sync();

        expect([...cloud.changeFiles.keys()]).toEqual(expect.arrayContaining(originalNames));
    });
});

describe('during an upload', () => {
    function runDuringNextUpload({ services }: SyncDevice, run: () => Promise<unknown>) {
        const { pushChanges } = services.syncStore;
        jest.spyOn(services.syncStore, 'pushChanges').mockImplementationOnce(
            async (name, bytes) => {
                await run();
                await pushChanges(name, bytes);
            }
        );
    }

    test('an edit of the uploaded item stays queued', async () => {
        const { phone, tablet, syncBoth } = await openDevicePair();
        const itemId = await insertTestItem(phone.store);
        runDuringNextUpload(phone, () => phone.write(setItemsColor, [itemId], 'red'));

        await syncBoth();

        expect(await tablet.getItem(itemId)).toMatchObject({ color: 'red' });
    });

    test('a purge of the uploaded item still takes it out of the cloud', async () => {
        const { cloud, phone, syncBoth } = await openDevicePair();
        await insertTestItems(phone.store, 3);
        const itemId = await insertTestItem(phone.store, { title: 'Figs', deletedAt: 1000 });
        runDuringNextUpload(phone, () => phone.write(purgeItems, [itemId]));

        await syncBoth();

        expect(getCloudText(cloud)).not.toContain('Figs');
    });
});
