import { USES_MOBILE_DATA } from '@/lib/sync/sync-settings';
import { setDeviceState } from '@/stores/db/device-state';
import { writeItemFields } from '@/stores/db/item-fields';
import { findNextJob, JOB_PRIORITIES, type JobType } from '@/stores/db/jobs';
import { REMOTE_JOB_DELAY_MS } from '@/stores/db/sync/remote-jobs';
import { writeTag } from '@/stores/db/tags';
import { insertTestItem } from '@/test/insert-test-item';
import {
    hasFile,
    insertTestPhoto,
    openDevicePair,
    openPairWithItem,
    type SyncDevice,
} from '@/test/sync-device';
import { getMediaFileName, getMediaPath } from '@/utils/media-paths';

function findDueJob({ services, store }: SyncDevice, type: JobType) {
    const time = services.clock.getTime();
    return findNextJob(store, {
        type,
        time,
        minimumPriority: JOB_PRIORITIES.bulk,
        busyResources: [],
    });
}

describe('media files', () => {
    test('download as all thumbnails, then all originals, newest first', async () => {
        const { phone, tablet } = await openDevicePair();
        const older = await insertTestPhoto(phone, { createdAt: 1000 });
        const newer = await insertTestPhoto(phone, { createdAt: 2000 });
        await phone.sync();
        const download = jest.spyOn(tablet.services.syncStore, 'downloadMediaFile');

        await tablet.sync();

        const paths = download.mock.calls.map(([, path]) => path);
        expect(paths.slice(0, 2).map(getMediaFileName)).toEqual(['thumbnail.jpg', 'thumbnail.jpg']);
        expect(paths.slice(2)).toEqual([newer.localPath, older.localPath]);
    });

    test('wait on mobile data while their item goes', async () => {
        const { cloud, phone, tablet, syncBoth } = await openDevicePair();
        phone.services.networkMonitor.setState('metered');
        const { itemId } = await insertTestPhoto(phone);

        await syncBoth();

        expect(await tablet.getItem(itemId)).not.toBeNull();
        expect(cloud.mediaFiles.size).toBe(0);
    });

    test('go on mobile data when the user allows it', async () => {
        const { cloud, phone } = await openDevicePair();
        phone.services.networkMonitor.setState('metered');
        await insertTestPhoto(phone);

        await phone.write(setDeviceState<boolean>, USES_MOBILE_DATA, true);
        await phone.sync();

        expect(cloud.mediaFiles.size).toBe(2);
    });

    test('that the cloud has lost are uploaded again', async () => {
        const { cloud, phone } = await openDevicePair();
        await insertTestPhoto(phone);
        await phone.sync();

        cloud.mediaFiles.clear();
        await phone.sync();

        expect(cloud.mediaFiles.size).toBe(2);
    });

    test('of one link saved on two devices end as the winning cover, in the directory of each', async () => {
        const { cloud, phone, tablet, syncBoth, advanceClocks } = await openDevicePair();
        for (const [device, id] of [
            [phone, 'first'],
            [tablet, 'second'],
        ] as const) {
            const path = getMediaPath(id, `${id}-cover`, 'jpg');
            await device.services.fileStore.writeBytes(path, Buffer.from(id));
            const cover = { path, width: 4, height: 3 };
            await insertTestItem(device.store, { id, url: 'https://site.example/figs', cover });
            advanceClocks(1000);
        }

        await syncBoth();

        expect(await phone.getItem('first')).toMatchObject({
            cover: { path: 'items/first/second-cover.jpg' },
        });
        expect(await phone.services.fileStore.listDirectory('items/first')).toEqual([
            'second-cover.jpg',
        ]);
        expect(cloud.mediaFiles.size).toBe(1);
    });
});

describe('jobs', () => {
    test('are not queued for an item that arrives finished', async () => {
        const { tablet, itemId, advanceClocks } = await openPairWithItem({
            topic: { name: 'Food', source: 'auto' },
        });

        advanceClocks(REMOTE_JOB_DELAY_MS);

        expect(await findDueJob(tablet, 'page')).toBeNull();
        expect(await findDueJob(tablet, 'classification')).toBeNull();
        expect(await tablet.getItem(itemId)).toMatchObject({
            pageStatus: 'done',
            sortStatus: 'done',
        });
    });

    test('wait for the device that saved the item before they start', async () => {
        const { tablet, itemId, advanceClocks } = await openPairWithItem({ fetchedAt: null });
        expect(await findDueJob(tablet, 'page')).toBeNull();

        advanceClocks(REMOTE_JOB_DELAY_MS);

        expect(await findDueJob(tablet, 'page')).toMatchObject({ itemId });
    });

    test("are dropped when another device's result arrives", async () => {
        const { phone, tablet, itemId, syncBoth } = await openPairWithItem();

        await tablet.write(writeTag, [itemId], { label: 'fig', source: 'auto' });
        await syncBoth();

        expect(await findDueJob(phone, 'classification')).toBeNull();
        expect(await phone.getItem(itemId)).toMatchObject({ sortStatus: 'done' });
    });

    test('go on with classification when recognized text arrives', async () => {
        const { phone, tablet, itemId, syncBoth, advanceClocks } = await openPairWithItem({
            kind: 'screenshot',
        });

        await phone.write(writeItemFields<'ocr'>, [itemId], 'ocr', { ocrText: 'Gate 4' });
        await syncBoth();
        advanceClocks(REMOTE_JOB_DELAY_MS);

        expect(await findDueJob(tablet, 'ocr')).toBeNull();
        expect(await findDueJob(tablet, 'classification')).toMatchObject({ itemId });
    });

    test('of a screenshot wait for its file', async () => {
        const { phone, tablet, syncBoth, advanceClocks } = await openDevicePair();
        const { itemId, localPath } = await insertTestPhoto(phone, { kind: 'screenshot' });
        tablet.services.networkMonitor.setState('metered');
        await syncBoth();
        advanceClocks(REMOTE_JOB_DELAY_MS);
        expect(await findDueJob(tablet, 'ocr')).toBeNull();

        tablet.services.networkMonitor.setState('unmetered');
        await tablet.sync();

        expect(await hasFile(tablet, localPath)).toBe(true);
        expect(await findDueJob(tablet, 'ocr')).toMatchObject({ itemId });
    });
});
