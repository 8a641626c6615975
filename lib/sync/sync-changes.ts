import type { CloudFile } from '@/services/sync-store';
import { setDeviceState } from '@/stores/db/device-state';
import type { Store } from '@/stores/db/store';
import {
    confirmFiles,
    deleteChangeFileRows,
    enqueueFileRecords,
    getKnownFileNames,
    getUnconfirmedFileNames,
} from '@/stores/db/sync/change-files';
import { FORMAT_VERSION, getFormatVersion } from './change-file';
import { deleteReplacedFiles, enqueueSnapshot } from './compaction';
import { type PullResult, pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';
import { assertAccountAvailable, resetCloudState, type SyncSession } from './sync-session';
import { LAST_SYNC_TIME } from './sync-settings';

export interface SyncResult extends PullResult {
    uploadedCount: number;
    /** Another device writes a format that this release cannot read. */
    hasNewerFormat: boolean;
}

/** Queues again whatever the cloud has lost, and returns the names of the files that are new. */
async function updateCursor(store: Store, listing: readonly CloudFile[]): Promise<string[]> {
    const listedNames = new Set(listing.map((file) => file.name));
    const knownNames = new Set(await getKnownFileNames(store));
    const unconfirmedNames = new Set(await getUnconfirmedFileNames(store));
    const confirmedNames = [...knownNames].filter((name) => !unconfirmedNames.has(name));
    if (confirmedNames.length > 0 && !confirmedNames.some((name) => listedNames.has(name))) {
        await store.write(resetCloudState);
        return [...listedNames];
    }

    const missingNames = [...knownNames].filter((name) => !listedNames.has(name));
    if (missingNames.length > 0) {
        await store.write(async (transaction) => {
            await enqueueFileRecords(transaction, missingNames);
            await deleteChangeFileRows(transaction, missingNames);
        });
    }
    const uploadedNames = listing
        .filter((file) => file.isUploaded && unconfirmedNames.has(file.name))
        .map((file) => file.name);
    if (uploadedNames.length > 0) {
        await store.write((transaction) => confirmFiles(transaction, uploadedNames));
    }
    return [...listedNames].filter((name) => !knownNames.has(name));
}

/** Pulls, pushes and compacts the change files. It does not read the files `skippedNames`. */
export async function syncChanges(
    session: SyncSession,
    skippedNames: ReadonlySet<string> = new Set()
): Promise<SyncResult> {
    const { services, store } = session;
    await assertAccountAvailable(session);
    const listing = await services.syncStore.listChangeFiles();
    const newNames = await updateCursor(store, listing);
    const pullResult = await pullChanges(
        session,
        newNames.filter(
            (name) => getFormatVersion(name) === FORMAT_VERSION && !skippedNames.has(name)
        )
    );

    await enqueueSnapshot(store);
    const uploadedCount = await pushChanges(session);
    await deleteReplacedFiles(session, async () =>
        uploadedCount > 0 ? services.syncStore.listChangeFiles() : listing
    );
    await store.write((transaction) =>
        setDeviceState(transaction, LAST_SYNC_TIME, transaction.time)
    );
    const hasNewerFormat = newNames.some((name) => (getFormatVersion(name) ?? 0) > FORMAT_VERSION);
    return { ...pullResult, uploadedCount, hasNewerFormat };
}
