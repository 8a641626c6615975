/**
 * A device replaces some of its own files by a snapshot of their records' current state. It never
 * rewrites the whole library, so the cost of compaction follows the size of the files it replaces.
 */
import type { CloudFile } from '@/services/sync-store';
import type { Store } from '@/stores/db/store';
import {
    deleteChangeFileRows,
    enqueueFileRecords,
    type FileCondition,
    findFileNames,
} from '@/stores/db/sync/change-files';
import { enqueueRecords } from '@/stores/db/sync/pending-records';
import { getReplicaId } from '@/stores/db/sync/replica';
import { getFileNamePrefix } from './change-file';
import { assertAccountAvailable, type SyncSession } from './sync-session';

export const MAX_SMALL_FILE_COUNT = 32;

async function findOwnFiles(store: Store, condition: FileCondition): Promise<string[]> {
    return findFileNames(store, getFileNamePrefix(await getReplicaId(store)), condition);
}

/** Queues the records of the own files that are outdated, or small and many. */
export async function enqueueSnapshot(store: Store): Promise<void> {
    if ((await findOwnFiles(store, 'current')).length === 0) {
        // Every device keeps one file, so that only an emptied cloud lacks all the files it knows.
        return store.write((transaction) =>
            enqueueRecords(transaction, 'entitlement', ['entitlement'])
        );
    }
    const smallNames = await findOwnFiles(store, 'small');
    const replacedNames = [
        ...(await findOwnFiles(store, 'outdated')),
        ...(smallNames.length > MAX_SMALL_FILE_COUNT ? smallNames : []),
    ];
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
    const replacedNames = await findOwnFiles(store, 'replaced');
    if (replacedNames.length === 0) return;

    const listing = await listFiles();
    const uploadedNames = new Set(
        listing.filter((file) => file.isUploaded).map((file) => file.name)
    );
    const currentNames = await findOwnFiles(store, 'current');
    if (!currentNames.every((name) => uploadedNames.has(name))) return;
    await assertAccountAvailable(session);
    for (const name of replacedNames) {
        await services.syncStore.deleteChangeFile(name);
        await store.write((transaction) => deleteChangeFileRows(transaction, [name]));
    }
}
