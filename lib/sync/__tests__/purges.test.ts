import { millisecondsInDay } from 'date-fns/constants';
import { startTrashPurger } from '@/lib/trash/purge-trash';
import {
    moveItemsToTrash,
    restoreItems,
    setItemNote,
    setItemsColor,
    setItemTitle,
} from '@/stores/db/item-edits';
import { getItemText } from '@/stores/db/item-queries';
import { purgeItems } from '@/stores/db/purge';
import { renameTag } from '@/stores/db/tags';
import { TEST_START_TIME } from '@/test/fakes/clock';
import { insertTestItem } from '@/test/insert-test-item';
import {
    getCloudText,
    hasFile,
    insertTestPhoto,
    openDevicePair,
    openPairWithItem,
    type SyncDevice,
    trashAndPurgeItem,
} from '@/test/sync-device';

const YEAR_MS = 365 * millisecondsInDay;
const URL = 'https://site.example/figs';

async function purgeExpiredItems({ services, store }: SyncDevice) {
    const purger = startTrashPurger(services, store);
    await purger.requestRun();
    await purger.stop();
}

describe('a device that was offline for 60 days', () => {
    async function purgeOnPhone({
        phone,
        itemId,
        advanceClocks,
    }: Awaited<ReturnType<typeof openPairWithItem>>) {
        await trashAndPurgeItem(phone, itemId);
        advanceClocks(60 * millisecondsInDay);
    }

    test('loses none of its edits to the compaction of the others', async () => {
        const { phone, tablet, itemId, syncBoth, advanceClocks } = await openPairWithItem();
        await tablet.write(setItemNote, itemId, 'Written offline');
        for (let day = 1; day <= 60; day++) {
            advanceClocks(millisecondsInDay);
            await phone.write(setItemTitle, itemId, `Day ${day}`, 'user');
            await phone.sync();
        }

        await syncBoth();

        expect(await phone.getItem(itemId)).toMatchObject({
            title: 'Day 60',
            note: 'Written offline',
        });
    });

    test('brings back no purged item that it left untouched', async () => {
        const pair = await openPairWithItem();
        await purgeOnPhone(pair);

        await pair.syncBoth();

        expect(await pair.phone.getItem(pair.itemId)).toBeNull();
        expect(await pair.tablet.getItem(pair.itemId)).toBeNull();
    });

    test('brings back no purged item with an automatic write', async () => {
        const pair = await openPairWithItem();
        await purgeOnPhone(pair);

        await pair.tablet.write(setItemTitle, pair.itemId, 'From the page', 'page');
        await pair.syncBoth();

        expect(await pair.phone.getItem(pair.itemId)).toBeNull();
    });

    test('brings back no purged item by renaming one of its tags everywhere', async () => {
        const pair = await openPairWithItem({ tags: [{ label: 'fig', source: 'user' }] });
        await purgeOnPhone(pair);

        await pair.tablet.write(renameTag, 'fig', 'figs');
        await pair.syncBoth();

        expect(await pair.phone.getItem(pair.itemId)).toBeNull();
    });

    test('brings back an item that its user edited, into the library and with its text', async () => {
        const pair = await openPairWithItem({ bodyText: 'Ripe in autumn' });
        await pair.tablet.write(setItemsColor, [pair.itemId], 'red');
        await purgeOnPhone(pair);

        await pair.syncBoth();

        expect(await pair.phone.getItems()).toMatchObject([{ color: 'red' }]);
        expect(await getItemText(pair.phone.store, pair.itemId)).toBe('Ripe in autumn');
    });

    test('brings back an item that its user restored, files included', async () => {
        const { phone, tablet, syncBoth } = await openDevicePair();
        const { itemId, localPath } = await insertTestPhoto(phone);
        await phone.write(moveItemsToTrash, [itemId]);
        await syncBoth();
        await tablet.write(restoreItems, [itemId]);
        await phone.write(purgeItems, [itemId]);
        await phone.sync();
        expect(await hasFile(phone, localPath)).toBe(false);

        await syncBoth();

        expect(await phone.getItems()).toMatchObject([{ id: itemId }]);
        expect(await hasFile(phone, localPath)).toBe(true);
    });
});

test('a link that is saved again after its purge starts without its old note', async () => {
    const { phone, tablet, itemId, syncBoth } = await openPairWithItem({ url: URL, note: 'Old' });
    await trashAndPurgeItem(phone, itemId);

    await insertTestItem(phone.store, { url: URL, title: 'Saved again' });
    await syncBoth();

    expect(await tablet.getItems()).toMatchObject([{ title: 'Saved again', note: null }]);
});

test("a purge does not remove another device's own save of the link", async () => {
    const { phone, tablet, syncBoth } = await openDevicePair();
    await insertTestItem(tablet.store, { url: URL });

    await trashAndPurgeItem(phone, await insertTestItem(phone.store, { url: URL }));
    await syncBoth();

    expect(await phone.getItems()).toMatchObject([{ url: URL }]);
});

test("a purged item's content leaves the files of every device", async () => {
    const { cloud, phone, tablet, itemId, syncBoth } = await openPairWithItem({
        url: URL,
        bodyText: 'Secret figs',
    });
    await insertTestItem(tablet.store, { title: 'Kept' });
    await tablet.write(setItemsColor, [itemId], 'red');
    await syncBoth();

    await trashAndPurgeItem(phone, itemId);
    await syncBoth();

    expect(getCloudText(cloud)).not.toContain('figs');
    expect(getCloudText(cloud)).toContain('Kept');
});

test("a purged item's media files leave the cloud and the other device", async () => {
    const { cloud, phone, tablet, syncBoth } = await openDevicePair();
    const { itemId, localPath } = await insertTestPhoto(phone);
    await syncBoth();

    await trashAndPurgeItem(phone, itemId);
    await syncBoth();

    expect(cloud.mediaFiles.size).toBe(0);
    expect(await hasFile(tablet, localPath)).toBe(false);
});

describe("another device's trash", () => {
    async function trashOnPhone(tabletOffsetMs = 0) {
        const pair = await openPairWithItem();
        pair.tablet.services.clock.setTime(TEST_START_TIME + tabletOffsetMs);
        await purgeExpiredItems(pair.tablet);
        await pair.phone.write(moveItemsToTrash, [pair.itemId]);
        await pair.syncBoth();
        return pair;
    }

    test('is not purged early by a device whose clock is a year ahead', async () => {
        const { tablet, itemId } = await trashOnPhone(YEAR_MS);

        await purgeExpiredItems(tablet);

        expect(await tablet.getItem(itemId)).not.toBeNull();
    });

    test('is not purged early by a device whose clock jumps a year ahead', async () => {
        const { tablet, itemId } = await trashOnPhone();

        tablet.services.clock.setTime(TEST_START_TIME + YEAR_MS);
        await purgeExpiredItems(tablet);

        expect(await tablet.getItem(itemId)).not.toBeNull();
    });

    test('is purged 30 days after it arrived', async () => {
        const { tablet, itemId, advanceClocks } = await trashOnPhone(-YEAR_MS);

        for (const dayCount of [20, 11]) {
            advanceClocks(dayCount * millisecondsInDay);
            await purgeExpiredItems(tablet);
        }

        expect(await tablet.getItem(itemId)).toBeNull();
    });
});
