import { getDeviceState, setDeviceState } from '@/stores/db/device-state';
import {
    deleteOrphanedMediaRow,
    findOrphanedMediaName,
    finishTransfer,
    getDueTransfers,
    getSyncedMediaNames,
    type MediaTransfer,
    requeueUploads,
    rescheduleTransfer,
} from '@/stores/db/sync/media-queue';
import { yieldWhenDue } from '@/utils/time-slicing';
import {
    assertAccountAvailable,
    assertSyncEnabled,
    isCloudFullError,
    type SyncSession,
} from './sync-session';
import { LAST_MEDIA_CHECK_TIME, USES_MOBILE_DATA } from './sync-settings';

const MEDIA_CHECK_INTERVAL_MS = 6 * 60 * 60 * 1000;
const CHECKED_NAME_BATCH_SIZE = 1000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 10 * 60 * 1000;

/** In order of priority. `limit` files of a kind are transferred at once. */
const TRANSFER_KINDS = [
    { direction: 'toUpload', isOriginal: false, limit: 4 },
    { direction: 'toDownload', isOriginal: false, limit: 4 },
    { direction: 'toUpload', isOriginal: true, limit: 1 },
    { direction: 'toDownload', isOriginal: true, limit: 1 },
] as const;

export async function isMediaTransferAllowed({ services, store }: SyncSession): Promise<boolean> {
    return (
        services.networkMonitor.getState() !== 'metered' || getDeviceState(store, USES_MOBILE_DATA)
    );
}

/** Deletes the cloud copies of purged and replaced files. Call it after a pull, which may revive some. */
export async function deleteOrphanedMedia(session: SyncSession): Promise<void> {
    const { services, store } = session;
    for (;;) {
        const name = await findOrphanedMediaName(store);
        if (name === null) return;
        await assertAccountAvailable(session);
        await services.syncStore.deleteMediaFile(name);
        await store.write((transaction) => deleteOrphanedMediaRow(transaction, name));
        await yieldWhenDue();
    }
}

/** Queues the upload of files that the cloud has lost. It lists every file, so it runs rarely. */
async function checkCloudMediaWhenDue(session: SyncSession): Promise<void> {
    const { services, store } = session;
    const time = services.clock.getTime();
    const lastCheckTime = await getDeviceState(store, LAST_MEDIA_CHECK_TIME);
    if (lastCheckTime !== null && Math.abs(time - lastCheckTime) < MEDIA_CHECK_INTERVAL_MS) return;

    await assertAccountAvailable(session);
    const listedNames = new Set<string>();
    for (const file of await services.syncStore.listMediaFiles()) {
        if (listedNames.add(file.name).size % CHECKED_NAME_BATCH_SIZE === 0) await yieldWhenDue();
    }
    for (let afterName: string | undefined = ''; afterName !== undefined;) {
        const names: string[] = await getSyncedMediaNames(
            store,
            afterName,
            CHECKED_NAME_BATCH_SIZE
        );
        const lostNames = names.filter((name) => !listedNames.has(name));
        if (lostNames.length > 0) {
            await store.write((transaction) => requeueUploads(transaction, lostNames));
        }
        afterName = names.at(-1);
        await yieldWhenDue();
    }
    await store.write((transaction) => setDeviceState(transaction, LAST_MEDIA_CHECK_TIME, time));
}

function postponeTransfer({ store }: SyncSession, transfer: MediaTransfer): Promise<void> {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** transfer.attemptCount, MAX_RETRY_DELAY_MS);
    const nextAttempt = { ...transfer, attemptCount: transfer.attemptCount + 1 };
    return store.write((transaction) =>
        rescheduleTransfer(transaction, nextAttempt, transaction.time + delayMs)
    );
}

/** Returns whether the file was transferred. One that is not in the cloud yet is postponed. */
async function runTransfer(session: SyncSession, transfer: MediaTransfer): Promise<boolean> {
    const { services, store } = session;
    const { name, path, state } = transfer;
    const isLocal = (await services.fileStore.getByteCount(path)) !== null;
    if (state === 'toUpload' && !isLocal) {
        await postponeTransfer(session, { ...transfer, state: 'toDownload' });
        return false;
    }
    try {
        if (state === 'toUpload') {
            await services.syncStore.uploadMediaFile(name, path);
        } else if (!isLocal && !(await services.syncStore.downloadMediaFile(name, path))) {
            await postponeTransfer(session, transfer);
            return false;
        }
    } catch (error) {
        // A file that fails every time must not stay ahead of the others.
        if (!isCloudFullError(error)) await postponeTransfer(session, transfer);
        throw error;
    }
    await store.write((transaction) => finishTransfer(transaction, transfer));
    return true;
}

async function getNextTransfers(
    { services, store }: SyncSession,
    canUpload: boolean
): Promise<MediaTransfer[]> {
    for (const kind of TRANSFER_KINDS) {
        if (kind.direction === 'toUpload' && !canUpload) continue;
        const transfers = await getDueTransfers(store, { ...kind, time: services.clock.getTime() });
        if (transfers.length > 0) return transfers;
    }
    return [];
}

/**
 * Transfers every file that is due and returns their number. When the cloud is full, it finishes
 * the downloads before it rejects.
 */
export async function transferMedia(
    session: SyncSession,
    beforeTransfers?: () => Promise<void>
): Promise<number> {
    if (await isMediaTransferAllowed(session)) await checkCloudMediaWhenDue(session);
    let transferredCount = 0;
    let storageFullError: unknown;
    while (await isMediaTransferAllowed(session)) {
        const transfers = await getNextTransfers(session, !storageFullError);
        if (transfers.length === 0) break;
        await beforeTransfers?.();
        const isUpload = transfers[0]?.state === 'toUpload';
        await (isUpload ? assertAccountAvailable(session) : assertSyncEnabled(session));
        const results = await Promise.allSettled(
            transfers.map((transfer) => runTransfer(session, transfer))
        );
        for (const result of results) {
            if (result.status === 'fulfilled') {
                transferredCount += Number(result.value);
            } else if (isCloudFullError(result.reason)) {
                storageFullError = result.reason;
            } else {
                throw result.reason;
            }
        }
        await yieldWhenDue();
    }
    if (storageFullError) throw storageFullError;
    return transferredCount;
}
