import type { FileStore } from '@/services/file-store';
import { indexStaleItems } from '@/stores/db/search-index';
import type { Store } from '@/stores/db/store';
import { claimFiles, getReleasedFiles, releaseReservedFiles } from '@/stores/db/unreferenced-files';
import { logError } from '@/utils/log-error';
import { createSerialTask } from '@/utils/serial-task';
import { yieldWhenDue } from '@/utils/time-slicing';

const FILE_BATCH_SIZE = 100;

export interface StoreMaintenance {
    /** Resolves when the search index is current and every released file is deleted. */
    waitUntilIdle(): Promise<void>;
    stop(): Promise<void>;
}

/** Returns the deleted paths. One that cannot be deleted does not block those after it. */
async function deletePaths(fileStore: FileStore, paths: readonly string[]): Promise<string[]> {
    const deletedPaths: string[] = [];
    for (const path of paths) {
        try {
            await fileStore.deletePath(path);
            deletedPaths.push(path);
        } catch (error) {
            logError(`Deleting the released path ${path}`, error);
        }
        await yieldWhenDue();
    }
    return deletedPaths;
}

/**
 * Finishes what a transaction leaves for later: the search rows of a large write and the deletion of
 * files. Call it right after `openStore`, because it releases every earlier file reservation.
 */
export function startStoreMaintenance(fileStore: FileStore, store: Store): StoreMaintenance {
    const indexer = createSerialTask('Search indexing', async (signal) => {
        while (!signal.aborted && (await store.write(indexStaleItems)) > 0) await yieldWhenDue();
    });

    const fileCleaner = createSerialTask('Deleting released files', async (signal) => {
        while (!signal.aborted) {
            const paths = await deletePaths(
                fileStore,
                await getReleasedFiles(store, FILE_BATCH_SIZE)
            );
            if (paths.length === 0) return;
            await store.write((transaction) => claimFiles(transaction, paths));
        }
    });

    const unsubscribe = store.subscribe(({ scopes }) => {
        if (scopes.has('staleSearchRows')) indexer.requestRun();
        if (scopes.has('unreferencedFiles')) fileCleaner.requestRun();
    });
    const firstRun = store
        .write(releaseReservedFiles)
        .catch((error) => logError('Releasing file reservations', error))
        .then(() => Promise.all([indexer.requestRun(), fileCleaner.requestRun()]));

    return {
        async waitUntilIdle() {
            await firstRun;
            await Promise.all([indexer.requestRun(), fileCleaner.requestRun()]);
        },
        async stop() {
            unsubscribe();
            await Promise.all([indexer.stop(), fileCleaner.stop()]);
        },
    };
}
