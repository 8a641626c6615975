import assert from 'node:assert/strict';
import { createFakeCloud, type FakeCloud } from '@/test/fakes/sync-store';
import { getMediaFileName } from '@/utils/media-paths';
import { assertExpectedState, getUnpurgedEdits, type Model, wasPurged } from './expected-state';
import { CLOCK_OFFSETS_MS, type History, type Step, type SyncStep } from './history';
import { readItemViews, readSharedState } from './library-view';
import { createSimulatedDevice, KillError, type SimulatedDevice } from './simulated-device';
import { USER_ACTIONS } from './user-actions';

const STEP_DURATION_MS = 1000;
/** Enough for a purge, the revival that answers it, and the files that follow. */
const FINAL_ROUND_COUNT = 3;

interface World {
    cloud: FakeCloud;
    devices: SimulatedDevice[];
    model: Model;
    /** Every change file that the cloud has held. */
    pastFiles: Map<string, Uint8Array>;
    hasRestoredDevice: boolean;
}

async function runSyncStep(world: World, device: SimulatedDevice, step: SyncStep): Promise<void> {
    const { cloud } = world;
    const { hiddenNames, placeholderNames } = device.syncStore;
    const names = [...cloud.changeFiles.keys(), ...cloud.mediaFiles.keys()];
    const selectNames = (mask = 0) => names.filter((_, index) => (mask >> (index % 10)) & 1);
    for (const name of selectNames(step.hiddenMask)) hiddenNames.add(name);
    for (const name of selectNames(step.placeholderMask)) placeholderNames.add(name);

    const { interruption } = step;
    const isOwnStep = interruption && getDevice(world, interruption.step) === device;
    // One process never runs two syncs, and a user's write that a kill cuts short did not happen.
    const canInterrupt =
        !isOwnStep || (interruption.step.type === 'user' && step.killStep === undefined);
    await device.sync({
        killStep: step.killStep,
        isTruncated: (name) => selectNames(step.truncatedMask).includes(name),
        interruption:
            interruption && canInterrupt
                ? {
                      callIndex: interruption.callIndex,
                      run: () => runStep(world, interruption.step),
                  }
                : undefined,
    });
    hiddenNames.clear();
    placeholderNames.clear();
    for (const [name, bytes] of cloud.changeFiles) world.pastFiles.set(name, bytes);
}

function getDevice({ devices }: World, { deviceIndex }: Step): SimulatedDevice {
    return devices[deviceIndex % devices.length] as SimulatedDevice;
}

async function runStep(world: World, step: Step): Promise<void> {
    const { cloud, model } = world;
    const device = getDevice(world, step);
    const { clock, networkMonitor, syncStore } = device;
    for (const { clock } of world.devices) clock.advanceTime(STEP_DURATION_MS);
    const toggleNetwork = (state: 'offline' | 'metered') =>
        networkMonitor.setState(networkMonitor.getState() === state ? 'unmetered' : state);

    switch (step.type) {
        case 'user':
            return device.store.write(async (transaction) => {
                await USER_ACTIONS[step.action]?.({ ...step, transaction, device, model });
            });
        case 'sync':
            return runSyncStep(world, device, step);
        case 'togglePartition':
            return toggleNetwork('offline');
        case 'toggleMobileData':
            return toggleNetwork('metered');
        case 'holdUploads':
            return syncStore.holdUploads();
        case 'confirmUploads':
            return syncStore.confirmUploads();
        case 'skewClock':
            return clock.setTime(
                clock.getTime() + (CLOCK_OFFSETS_MS[step.choice % CLOCK_OFFSETS_MS.length] ?? 0)
            );
        case 'deleteReleasedFiles':
            return device.deleteReleasedFiles();
        case 'redeliverFile': {
            const file = [...world.pastFiles][step.choice % world.pastFiles.size];
            return void (file && cloud.changeFiles.set(...file));
        }
        case 'emptyCloud':
            return cloud.deleteAllFiles();
        case 'restoreFromSystemBackup':
            world.hasRestoredDevice = true;
            return device.restoreFromSystemBackup();
    }
}

/** A device holds exactly the files of its items, but for those that a purge took from every copy. */
async function assertFiles({ model }: World, device: SimulatedDevice): Promise<void> {
    const items = await readItemViews(device.store);
    for (const { url, local, attachmentNames } of items) {
        const hasKeptAttachment =
            attachmentNames.length > 0 &&
            getUnpurgedEdits(model, url).some((edit) => edit.hasAttachment);
        if (wasPurged(model, url) && !hasKeptAttachment) continue;
        for (const path of local.paths) {
            const content = Buffer.from(device.files.get(path) ?? []).toString();
            assert.equal(content, getMediaFileName(path), `Content of a file of ${url}`);
        }
    }
    const paths = items.flatMap((item) => item.local.paths);
    for (const path of device.files.keys()) assert.ok(paths.includes(path), `${path} has no item`);
}

async function assertPurgedContentLeftCloud(world: World, device: SimulatedDevice): Promise<void> {
    const { cloud, model } = world;
    const items = await readItemViews(device.store);
    const fileNames = items.flatMap((item) => item.local.paths.map(getMediaFileName));
    for (const name of cloud.mediaFiles.keys()) {
        assert.ok(
            fileNames.some((fileName) => name.endsWith(fileName)),
            `${name} has no item`
        );
    }
    // A restored device cannot delete the change files of the device that it replaced.
    if (world.hasRestoredDevice) return;
    const cloudText = Buffer.concat([...cloud.changeFiles.values()]).toString();
    for (const { url } of model.purges) {
        if (items.some((item) => item.url === url)) continue;
        assert.ok(!cloudText.includes(`"${url}"`), `${url} is still in the cloud`);
    }
}

async function assertConvergence(world: World): Promise<void> {
    const { cloud, devices, model } = world;
    for (const { networkMonitor, syncStore } of devices) {
        networkMonitor.setState('unmetered');
        syncStore.confirmUploads();
    }
    for (let round = 0; round < FINAL_ROUND_COUNT; round++) {
        for (const device of devices) {
            await device.deleteReleasedFiles();
            await device.sync();
        }
    }
    // A device that joins now shows that the cloud alone holds the whole library.
    const newDevice = await createSimulatedDevice('new', cloud);
    devices.push(newDevice);
    await newDevice.sync();
    await newDevice.deleteReleasedFiles();
    await newDevice.sync();

    const sharedState = await readSharedState(newDevice.store);
    for (const device of devices) {
        await device.deleteReleasedFiles();
        assert.deepEqual(await readSharedState(device.store), sharedState);
        await assertFiles(world, device);
    }
    assertExpectedState(model, await readItemViews(newDevice.store));
    await assertPurgedContentLeftCloud(world, newDevice);
}

/** Plays `history`, lets all devices sync, and rejects unless they hold the expected state. */
export async function runHistory({ deviceCount, steps }: History): Promise<void> {
    const world: World = {
        cloud: createFakeCloud(),
        devices: [],
        model: { writes: [], purges: [], changedTopicNames: new Set() },
        pastFiles: new Map(),
        hasRestoredDevice: false,
    };
    const loggedErrors: unknown[] = [];
    const logError = console.error;
    console.error = (_, error) => loggedErrors.push(error);
    try {
        for (let index = 0; index < deviceCount; index++) {
            world.devices.push(await createSimulatedDevice(`device-${index}`, world.cloud));
        }
        for (const step of steps) await runStep(world, step);
        await assertConvergence(world);
        assert.ifError(loggedErrors.find((error) => !(error instanceof KillError)));
    } finally {
        console.error = logError;
        for (const device of world.devices) await device.close();
    }
}
