import { PUSH_DELAY_MS, SYNC_INTERVAL_MS, startSyncController } from '@/lib/sync/sync-controller';
import { IS_SYNC_ENABLED, LAST_SYNC_TIME } from '@/lib/sync/sync-settings';
import { getDeviceState, setDeviceState } from '@/stores/db/device-state';
import { addCleanup } from '@/test/cleanup';
import { TEST_START_TIME } from '@/test/fakes/clock';
import { insertTestItem } from '@/test/insert-test-item';
import {
    getCloudText,
    hasFile,
    insertTestPhoto,
    openDevicePair,
    type SyncDevice,
} from '@/test/sync-device';
import { SyncStoreError } from '@/utils/sync-store-error';

async function startController({ services, store }: SyncDevice) {
    const controller = startSyncController(services, store);
    addCleanup(() => controller.stop());
    await controller.waitUntilIdle();
    return controller;
}

/** The tablet runs the scheduler. The phone syncs when the test says so. */
async function startTablet() {
    const pair = await openDevicePair();
    const controller = await startController(pair.tablet);
    async function advanceTime(durationMs: number) {
        pair.advanceClocks(durationMs);
        await controller.waitUntilIdle();
    }
    await advanceTime(PUSH_DELAY_MS);
    return { ...pair, ...pair.tablet.services, controller, advanceTime };
}

async function uploadItem(device: SyncDevice) {
    const itemId = await insertTestItem(device.store);
    await device.sync();
    return itemId;
}

test('syncs at launch', async () => {
    const { phone, tablet } = await openDevicePair();
    const itemId = await uploadItem(phone);

    await startController(tablet);

    expect(await tablet.getItem(itemId)).not.toBeNull();
});

test('syncs on a return to the foreground', async () => {
    const { phone, tablet, appLifecycle, controller } = await startTablet();
    const itemId = await uploadItem(phone);

    appLifecycle.setForeground(true);
    await controller.waitUntilIdle();

    expect(await tablet.getItem(itemId)).not.toBeNull();
});

test('syncs periodically', async () => {
    const { phone, tablet, advanceTime } = await startTablet();
    await advanceTime(SYNC_INTERVAL_MS);
    const itemId = await uploadItem(phone);

    await advanceTime(SYNC_INTERVAL_MS);

    expect(await tablet.getItem(itemId)).not.toBeNull();
});

test('does not poll in the background', async () => {
    const { appLifecycle, syncStore, advanceTime } = await startTablet();
    const listChangeFiles = jest.spyOn(syncStore, 'listChangeFiles');

    appLifecycle.setForeground(false);
    await advanceTime(SYNC_INTERVAL_MS);

    expect(listChangeFiles).not.toHaveBeenCalled();
});

test('uploads shortly after a change, without listing the cloud', async () => {
    const { cloud, tablet, syncStore, advanceTime } = await startTablet();
    const listChangeFiles = jest.spyOn(syncStore, 'listChangeFiles');

    await insertTestItem(tablet.store, { title: 'Figs' });
    await advanceTime(PUSH_DELAY_MS);

    expect(getCloudText(cloud)).toContain('Figs');
    expect(listChangeFiles).not.toHaveBeenCalled();
});

test('uploads at once when the app leaves the foreground', async () => {
    const { cloud, tablet, appLifecycle, controller } = await startTablet();
    await insertTestItem(tablet.store, { title: 'Figs' });

    appLifecycle.setForeground(false);
    await controller.waitUntilIdle();

    expect(getCloudText(cloud)).toContain('Figs');
});

test('uploads nothing while sync is off', async () => {
    const { cloud, tablet, controller } = await startTablet();
    await tablet.write(setDeviceState<boolean>, IS_SYNC_ENABLED, false);
    await insertTestPhoto(tablet, { title: 'Figs' });

    await controller.syncNow();

    expect(getCloudText(cloud)).not.toContain('Figs');
    expect(cloud.mediaFiles.size).toBe(0);
});

test('keeps the last-synced time and accepts writes during a slow sync', async () => {
    const { tablet, syncStore, controller, advanceTime } = await startTablet();
    const status = await syncStore.getStatus();
    const called = new Promise<() => void>((resolveCall) => {
        jest.spyOn(syncStore, 'getStatus').mockImplementationOnce(
            () => new Promise((resolve) => resolveCall(() => resolve(status)))
        );
    });

    controller.syncNow();
    const finishCall = await called;
    await insertTestItem(tablet.store);

    expect(controller.getState()).toMatchObject({ isSyncing: true });
    expect(await getDeviceState(tablet.store, LAST_SYNC_TIME)).toBe(TEST_START_TIME);
    finishCall();
    await advanceTime(0);
});

test.each([
    ['unreachable', 'unavailable'],
    ['refused', 'unavailable'],
    ['signedOut', 'signedOut'],
    ['storageFull', 'cloudFull'],
] as const)('reports the fault %s as %s until a later run succeeds', async (fault, type) => {
    const { tablet, syncStore, controller, advanceTime } = await startTablet();
    syncStore.setFault(fault);
    await insertTestItem(tablet.store);
    await advanceTime(PUSH_DELAY_MS);
    expect(controller.getState()).toMatchObject({ changesProblem: { type } });

    syncStore.setFault(null);
    await advanceTime(SYNC_INTERVAL_MS);

    expect(controller.getState()).toMatchObject({ changesProblem: null });
});

test('still downloads items and files when the cloud is full', async () => {
    const { phone, tablet, syncStore, controller } = await startTablet();
    const { localPath } = await insertTestPhoto(phone);
    await phone.sync();
    await insertTestPhoto(tablet);

    syncStore.setFault('storageFull');
    await controller.syncNow();

    expect(await hasFile(tablet, localPath)).toBe(true);
});

test('keeps reporting a full cloud while a media file does not fit', async () => {
    const { tablet, syncStore, controller, advanceTime } = await startTablet();
    jest.spyOn(syncStore, 'uploadMediaFile').mockRejectedValue(
        new SyncStoreError('storageFull', 'Full')
    );
    await insertTestPhoto(tablet);

    for (let minute = 0; minute < 7; minute++) await advanceTime(SYNC_INTERVAL_MS);

    expect(controller.getState()).toMatchObject({ mediaProblem: { type: 'cloudFull' } });
});

test('an attachment that arrives after its item is downloaded and announced by itself', async () => {
    const { cloud, phone, tablet, syncStore, controller, advanceTime } = await startTablet();
    const { itemId, localPath } = await insertTestPhoto(phone);
    await phone.sync();
    for (const name of cloud.mediaFiles.keys()) syncStore.placeholderNames.add(name);
    await controller.syncNow();
    const announcedIds: string[] = [];
    tablet.store.subscribe(
        ({ scopes, itemIds }) => scopes.has('files') && announcedIds.push(...itemIds)
    );

    syncStore.placeholderNames.clear();
    await advanceTime(2000);

    expect(await hasFile(tablet, localPath)).toBe(true);
    expect(announcedIds).toContain(itemId);
});

test('counts the files that wait for Wi-Fi, and sends them when it is back', async () => {
    const { cloud, tablet, networkMonitor, controller } = await startTablet();
    networkMonitor.setState('metered');
    await insertTestPhoto(tablet);
    await controller.syncNow();
    expect(controller.getState()).toMatchObject({ mediaItemCount: 1, isWaitingForWifi: true });

    networkMonitor.setState('unmetered');
    await controller.waitUntilIdle();

    expect(cloud.mediaFiles.size).toBe(2);
});

test('does not download an unreadable file at every interval', async () => {
    const { cloud, syncStore, advanceTime } = await startTablet();
    cloud.changeFiles.set('v1.damaged.jsonl', Buffer.from('damaged'));
    const pullChanges = jest.spyOn(syncStore, 'pullChanges');

    for (let minute = 0; minute < 10; minute++) await advanceTime(SYNC_INTERVAL_MS);

    expect(pullChanges).toHaveBeenCalledTimes(5);
});
