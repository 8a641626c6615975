import { Mutex } from 'async-mutex';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/subscription';
import { createEmitter } from '@/utils/emitter';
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
}

export function createInboxImporter(context: CaptureContext): InboxImporter {
    const { store, services } = context;
    const mutex = new Mutex();
    const problemChanges = createEmitter();
    let waitReasons: WaitReason[] = [];
    let queuedImport: Promise<void> | null = null;

    async function runExclusive<Result>(run: () => Promise<Result>): Promise<Result> {
        try {
            return await mutex.runExclusive(run);
        } finally {
            problemChanges.emit();
        }
    }

    /** Calls made before a queued import starts share that import. */
    function requestImport(): Promise<void> {
        queuedImport ??= runExclusive(async () => {
            queuedImport = null;
            waitReasons = await importInbox(context);
        });
        return queuedImport;
    }

    async function restoreFailedEntries(): Promise<void> {
        const { files } = services.shareInbox;
        for (const { reason, entryId, quarantinePath } of await getStoredProblems(store)) {
            if (reason !== 'failed' || !quarantinePath) continue;
            const isQuarantined = (await files.listDirectory(quarantinePath)).length > 0;
            if (isQuarantined) await files.movePath(quarantinePath, getEntryDirectory(entryId));
        }
        await store.write((transaction) => deleteStoredProblems(transaction, 'failed'));
    }

    return {
        importInbox: requestImport,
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
            await requestImport();
        },
    };
}

/** Imports now, whenever the app comes to the foreground, and whenever the inbox changes. */
export function watchInbox(
    importer: InboxImporter,
    { appLifecycle, shareInbox }: Pick<Services, 'appLifecycle' | 'shareInbox'>
): Unsubscribe {
    function startImport(): void {
        importer.importInbox().catch((error) => console.warn('Cannot list the inbox', error));
    }

    const unsubscribeFromInbox = shareInbox.subscribe(startImport);
    const unsubscribeFromLifecycle = appLifecycle.subscribe((isForeground) => {
        if (isForeground) startImport();
    });
    startImport();
    return () => {
        unsubscribeFromInbox();
        unsubscribeFromLifecycle();
    };
}
