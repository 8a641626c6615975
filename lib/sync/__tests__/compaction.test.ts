import { MAX_SMALL_FILE_COUNT } from '@/lib/sync/compaction';
import { FULL_FILE_BYTE_COUNT } from '@/lib/sync/push-changes';
import { setItemsColor, setItemTitle } from '@/stores/db/item-edits';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import {
    getCloudText,
    openDevicePair,
    openPairWithItem,
    openSyncDevice,
    type SyncDevice,
    trashAndPurgeItem,
} from '@/test/sync-device';

/** Saves each item in a change file of its own. */
async function saveItemsSingly(device: SyncDevice, itemCount: number) {
    for (let index = 0; index < itemCount; index++) {
        await insertTestItem(device.store);
        await device.sync();
    }
}

test('repeated edits of one item do not add to the cloud', async () => {
    const { cloud, phone, itemId } = await openPairWithItem();

    for (let index = 0; index < 20; index++) {
        await phone.write(setItemTitle, itemId, `Title ${index}`, 'user');
        await phone.sync();
    }

    expect(getCloudText(cloud).match(/Title \d+/g)).toEqual(['Title 19']);
});

test('many small files become one, from which a new device gets every item', async () => {
    const { cloud, phone, tablet } = await openDevicePair();

    await saveItemsSingly(phone, MAX_SMALL_FILE_COUNT + 2);

    expect(cloud.changeFiles.size).toBe(1);
    await tablet.sync();
    expect(await tablet.getItems()).toHaveLength(MAX_SMALL_FILE_COUNT + 2);
});

test('replaced files stay until the cloud has confirmed the snapshot', async () => {
    const { cloud, phone } = await openDevicePair();
    await saveItemsSingly(phone, MAX_SMALL_FILE_COUNT + 1);
    phone.services.syncStore.holdUploads();

    await phone.sync();
    expect(cloud.changeFiles.size).toBe(MAX_SMALL_FILE_COUNT + 1);

    phone.services.syncStore.confirmUploads();
    await phone.sync();
    expect(cloud.changeFiles.size).toBe(1);
});

test('two devices that compact at once lose nothing', async () => {
    const { cloud, phone, tablet } = await openDevicePair();
    for (const device of [phone, tablet]) await saveItemsSingly(device, MAX_SMALL_FILE_COUNT + 1);

    await Promise.all([phone.sync(), tablet.sync()]);

    expect(cloud.changeFiles.size).toBe(2);
    const newDevice = await openSyncDevice(cloud);
    await newDevice.sync();
    expect(await newDevice.getItems()).toHaveLength(2 * (MAX_SMALL_FILE_COUNT + 1));
});

test("an edit uploads neither the item's text nor any other item", async () => {
    const { cloud, phone, itemId } = await openPairWithItem({ bodyText: 'Ripe in autumn' });
    await insertTestItems(phone.store, 50);
    await phone.sync();
    const pushChanges = jest.spyOn(phone.services.syncStore, 'pushChanges');

    await phone.write(setItemsColor, [itemId], 'red');
    await phone.sync();

    const uploadedText = Buffer.concat(pushChanges.mock.calls.map(([, bytes]) => bytes)).toString();
    expect(uploadedText.match(/"type":"item"|autumn/g)).toEqual(['"type":"item"']);
    expect(getCloudText(cloud)).toContain('autumn');
});

describe('a large library', () => {
    async function uploadLargeLibrary() {
        const pair = await openDevicePair();
        const itemIds = await insertTestItems(pair.phone.store, 300, {
            bodyText: 'fig '.repeat(2500),
        });
        await pair.phone.sync();
        return { ...pair, itemIds };
    }

    test('is split into files of bounded size', async () => {
        const { cloud } = await uploadLargeLibrary();

        const byteCounts = [...cloud.changeFiles.values()].map((bytes) => bytes.length);
        expect(byteCounts.length).toBeGreaterThan(2);
        expect(Math.max(...byteCounts)).toBeLessThan(1.5 * FULL_FILE_BYTE_COUNT);
    });

    test('replaces only the file that held a purged item', async () => {
        const { cloud, phone, itemIds } = await uploadLargeLibrary();
        const names = [...cloud.changeFiles.keys()];

        await trashAndPurgeItem(phone, String(itemIds[0]));

        expect(names.filter((name) => !cloud.changeFiles.has(name))).toHaveLength(1);
    });
});
