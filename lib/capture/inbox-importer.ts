import { Mutex } from 'async-mutex';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/subscription';
import type { Store } from '@/stores/db/store';
import { createEmitter } from '@/utils/emitter';
import { createSerialTask } from '@/utils/serial-task';
import type { CaptureContext } from './capture-context';
import {
    type CaptureProblem,
    deleteStoredProblems,
    getStoredProblems,
    groupProblems,
    type WaitReason,
} from './capture-problems';
import { importInbox } from './import-inbox';
import { getEntryDirectory } from './inbox-paths';
import { type ShareResult, saveShare } from './save-share';
import type { Share } from './write-inbox-entry';

/** The only way into the library for a share. A process has one, which runs one call at a time. */
export interface InboxImporter {
    /** Resolves when every entry that was in the inbox at the call has been handled. */
    importInbox(): Promise<void>;
    /** Saves what the add sheet or the command line was given. */
    saveShare(share: Share): Promise<ShareResult>;
    getProblems(): Promise<CaptureProblem[]>;
    /** Calls `listener` when `getProblems` may return something else. */
    subscribeToProblems(listener: () => void): Unsubscribe;
    dismissProblem(reason: CaptureProblem['reason']): Promise<void>;
    /** Returns the entries that were quarantined as `failed` to the inbox, and imports them. */
    retryFailedEntries(): Promise<void>;
    stop(): Promise<void>;
}

/**
 * Imports now, whenever the app comes to the foreground, and whenever the inbox changes. Call it
 * after `startStoreMaintenance`, which releases the file reservations of an earlier process.
 */
export function startInboxImporter(
    services: CaptureContext['services'] & Pick<Services, 'appLifecycle'>,
    store: Store
): InboxImporter {
    const context = { services, store };
    const mutex = new Mutex();
    const problemChanges = createEmitter();
    let waitReasons: WaitReason[] = [];

    async function runExclusive<Result>(run: () => Promise<Result>): Promise<Result> {
        try {
            return await mutex.runExclusive(run);
        } finally {
            problemChanges.emit();
        }
    }

    const importTask = createSerialTask('Importing the inbox', (signal) =>
        runExclusive(async () => {
            waitReasons = await importInbox(context, signal);
        })
    );

    async function restoreFailedEntries(): Promise<void> {
        const { files } = services.shareInbox;
        for (const { reason, entryId, quarantinePath } of await getStoredProblems(store)) {
            if (reason !== 'failed' || !quarantinePath) continue;
            const isQuarantined = (await files.listDirectory(quarantinePath)).length > 0;
            if (isQuarantined) await files.movePath(quarantinePath, getEntryDirectory(entryId));
        }
        await store.write((transaction) => deleteStoredProblems(transaction, 'failed'));
    }

    const unsubscribeFromInbox = services.shareInbox.subscribe(importTask.requestRun);
    const unsubscribeFromLifecycle = services.appLifecycle.subscribe((isForeground) => {
        if (isForeground) importTask.requestRun();
    });
    importTask.requestRun();

    return {
        importInbox: importTask.requestRun,
        saveShare: (share) => runExclusive(() => saveShare(context, share)),
        async getProblems() {
            const waitingProblems = waitReasons.map((reason) => ({ reason, count: 1 }));
            return groupProblems([...waitingProblems, ...(await getStoredProblems(store))]);
        },
        subscribeToProblems: problemChanges.subscribe,
        async dismissProblem(reason) {
            if (waitReasons.some((waitReason) => waitReason === reason)) {
                waitReasons = waitReasons.filter((waitReason) => waitReason !== reason);
            } else {
                await store.write((transaction) => deleteStoredProblems(transaction, reason));
            }
            problemChanges.emit();
        },
        async retryFailedEntries() {
            await runExclusive(restoreFailedEntries);
            await importTask.requestRun();
        },
        async stop() {
            unsubscribeFromInbox();
            unsubscribeFromLifecycle();
            await importTask.stop();
            await mutex.waitForUnlock();
        },
    };
}
