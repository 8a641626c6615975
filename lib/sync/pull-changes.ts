import { recordAppliedFile } from '@/stores/db/sync/change-files';
import { applyRecords } from '@/stores/db/sync/exchange-records';
import { advanceSyncTime } from '@/stores/db/sync/replica';
import { logError } from '@/utils/log-error';
import { isStorageFullError } from '@/utils/storage-full-error';
import { SyncStoreError } from '@/utils/sync-store-error';
import { yieldWhenDue } from '@/utils/time-slicing';
import { decodeChangeFile } from './change-file';
import { assertSyncEnabled, type SyncSession } from './sync-session';

/** A file that the cloud refuses counts as not downloaded, so that it blocks no other file. */
async function readFile({ services }: SyncSession, name: string): Promise<Uint8Array | null> {
    try {
        return await services.syncStore.pullChanges(name);
    } catch (error) {
        if (error instanceof SyncStoreError && error.reason === 'refused') return null;
        throw error;
    }
}

/** Applies what can be applied of a file, and returns whether that was all of it. */
async function applyFile(
    { store }: SyncSession,
    name: string,
    bytes: Uint8Array
): Promise<boolean> {
    const file = await decodeChangeFile(bytes);
    if (!file) return false;
    await store.write((transaction) => advanceSyncTime(transaction, file.time));
    let { isComplete } = file;
    for (const batch of file.batches) {
        try {
            await store.write((transaction) => applyRecords(transaction, batch));
        } catch (error) {
            if (isStorageFullError(error)) throw error;
            logError(`Applying the change file ${name}`, error);
            isComplete = false;
        }
        await yieldWhenDue();
    }
    if (isComplete) await store.write((transaction) => recordAppliedFile(transaction, name));
    return isComplete;
}

export interface PullResult {
    appliedCount: number;
    /** Files that are listed but have not downloaded. */
    delayedCount: number;
    /** Files that are truncated or invalid. They stay outside the cursor, so they are read again. */
    unreadableNames: string[];
}

export async function pullChanges(
    session: SyncSession,
    names: readonly string[]
): Promise<PullResult> {
    const result: PullResult = { appliedCount: 0, delayedCount: 0, unreadableNames: [] };
    for (const [completedCount, name] of names.entries()) {
        await assertSyncEnabled(session);
        session.reportProgress?.({
            direction: 'download',
            completedCount,
            totalCount: names.length,
        });
        const bytes = await readFile(session, name);
        if (!bytes) result.delayedCount += 1;
        else if (await applyFile(session, name, bytes)) result.appliedCount += 1;
        else result.unreadableNames.push(name);
    }
    return result;
}
