/**
 * A device replaces some of its own files by a snapshot of their records' current state. It never
 * rewrites the whole library, so the cost of compaction follows the size of the files it replaces.
 */
import type { CloudFile } from '@/services/sync-store';
import type { Store } from '@/stores/db/store';
import {
    enqueueFileRecords,
    forgetFiles,
    getUploadedFiles,
    type UploadedFile,
} from '@/stores/db/sync/change-files';
import { enqueueRecords } from '@/stores/db/sync/pending-records';
import { getReplicaId } from '@/stores/db/sync/replica';
import { getFileNamePrefix } from './change-file';
import { FULL_FILE_BYTE_COUNT } from './push-changes';
import { assertAccountAvailable, type SyncSession } from './sync-session';

export const MAX_SMALL_FILE_COUNT = 32;
const SMALL_FILE_BYTE_COUNT = FULL_FILE_BYTE_COUNT / 4;

async function getOwnFiles(store: Store): Promise<UploadedFile[]> {
    return getUploadedFiles(store, getFileNamePrefix(await getReplicaId(store)));
}

function isSmall(file: UploadedFile): boolean {
    return file.byteCount < SMALL_FILE_BYTE_COUNT;
}

/** Queues the records of own files that hold purged content, are mostly outdated, or are many and small. */
export async function enqueueSnapshot(store: Store): Promise<void> {
    const files = (await getOwnFiles(store)).filter((file) => file.currentCount > 0);
    if (files.length === 0) {
        // Every device keeps one file, so that only an emptied cloud lacks all the files it knows.
        return store.write((transaction) =>
            enqueueRecords(transaction, 'entitlement', ['entitlement'])
        );
    }
    const hasManySmallFiles = files.filter(isSmall).length > MAX_SMALL_FILE_COUNT;
    const replacedNames = files
        .filter(
            (file) =>
                file.hasPurgedContent ||
                file.currentCount < file.recordCount / 2 ||
                (hasManySmallFiles && isSmall(file))
        )
        .map((file) => file.name);
    if (replacedNames.length === 0) return;
    await store.write((transaction) => enqueueFileRecords(transaction, replacedNames));
}

/**
 * Deletes the own files whose records have all been uploaded again, once the cloud has confirmed
 * every own file that holds a current record. Call it after a complete push.
 */
export async function deleteReplacedFiles(
    session: SyncSession,
    listFiles: () => Promise<CloudFile[]>
): Promise<void> {
    const { services, store } = session;
    const files = await getOwnFiles(store);
    const replacedFiles = files.filter((file) => file.currentCount === 0);
    if (replacedFiles.length === 0) return;

    const listing = await listFiles();
    const uploadedNames = new Set(
        listing.filter((file) => file.isUploaded).map((file) => file.name)
    );
    if (files.some((file) => file.currentCount > 0 && !uploadedNames.has(file.name))) return;
    await assertAccountAvailable(session);
    for (const { name } of replacedFiles) {
        await services.syncStore.deleteChangeFile(name);
        await store.write((transaction) => forgetFiles(transaction, [name]));
    }
}
