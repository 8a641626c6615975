import isEqual from 'lodash/isEqual';
import type { Services } from '@/services/services';
import type { Store } from '@/stores/db/store';
import { clearTransferDelays } from '@/stores/db/sync/media-queue';
import { createObservableState, type ObservableState } from '@/utils/observable-state';
import { createSerialTask } from '@/utils/serial-task';
import { createFileBackoff } from './file-backoff';
import { createMediaTask } from './media-task';
import { pushChanges } from './push-changes';
import { syncChanges } from './sync-changes';
import { requestMediaCheck } from './sync-library';
import { type SyncServices, type SyncSession, switchAccount } from './sync-session';
import { getSyncProblem, INITIAL_SYNC_STATE, type SyncState } from './sync-state';

export const PUSH_DELAY_MS = 3000;
export const SYNC_INTERVAL_MS = 60_000;
/** Replaces the interval while listed files are still downloading. */
const DELAYED_FILE_INTERVAL_MS = 15_000;

/** Each kind of run includes the kinds before it. */
const RUN_KINDS = {
    /** Uploads the queued records without listing the cloud, whatever the library's size. */
    push: 0,
    periodic: 1,
    /** After a launch, a return to the foreground or a network change: ends every backoff. */
    resumed: 2,
    /** Also compares the cloud's media files with this device's. */
    requested: 3,
} as const;
type RunKind = (typeof RUN_KINDS)[keyof typeof RUN_KINDS];

export interface SyncController extends ObservableState<SyncState> {
    /** Resolves when the change files and the due media files are done, or a problem is set. */
    syncNow(): Promise<void>;
    /** Like `syncNow`, but keeps the retry delays and lists no media files. */
    runPeriodicSync(): Promise<void>;
    /** Asks for access to the cloud drive where the platform needs consent, then syncs. */
    connectAccount(): Promise<void>;
    /** Answers the `otherAccount` problem with yes. */
    acceptAccount(accountId: string): Promise<void>;
    waitUntilIdle(): Promise<void>;
    stop(): Promise<void>;
}

/** Syncs at launch, on foreground, after a change, when the network changes, and periodically. */
export function startSyncController(
    services: SyncServices & Pick<Services, 'appLifecycle'>,
    store: Store
): SyncController {
    const { appLifecycle, clock, networkMonitor, syncStore } = services;
    const [state, setState] = createObservableState(INITIAL_SYNC_STATE);
    const fileBackoff = createFileBackoff(clock);
    const changesTask = createSerialTask('Sync', runRequestedKind);
    const mediaTask = createMediaTask({ services, store }, updateState);
    let requestedKind: RunKind = RUN_KINDS.push;
    let currentRun = Promise.resolve();
    let cancelPushTimer: (() => void) | undefined;
    let cancelPeriodicTimer: (() => void) | undefined;

    function updateState(update: Partial<SyncState>): void {
        const nextState = { ...state.getState(), ...update };
        if (!isEqual(nextState, state.getState())) setState(nextState);
    }

    function requestRun(kind: RunKind): void {
        if (kind > requestedKind) requestedKind = kind;
        currentRun = changesTask.requestRun();
    }

    function schedulePush(): void {
        cancelPushTimer ??= clock.startTimer(PUSH_DELAY_MS, () => {
            cancelPushTimer = undefined;
            requestRun(RUN_KINDS.push);
        });
    }

    function schedulePeriodicRun(delayMs: number): void {
        cancelPeriodicTimer?.();
        cancelPeriodicTimer = clock.startTimer(delayMs, () => {
            if (appLifecycle.isForeground()) requestRun(RUN_KINDS.periodic);
        });
    }

    async function runFullSync(session: SyncSession, kind: RunKind): Promise<void> {
        let intervalMs = SYNC_INTERVAL_MS;
        try {
            if (kind >= RUN_KINDS.resumed) {
                updateState({ isSyncing: true });
                fileBackoff.clearDelays();
                await store.write(
                    kind === RUN_KINDS.requested ? requestMediaCheck : clearTransferDelays
                );
            }
            const result = await syncChanges(session, fileBackoff.getDelayedNames());
            fileBackoff.recordFailures(result.unreadableNames);
            if (result.delayedCount > 0) intervalMs = DELAYED_FILE_INTERVAL_MS;
            updateState({ changesProblem: result.hasNewerFormat ? { type: 'newerFormat' } : null });
        } finally {
            schedulePeriodicRun(intervalMs);
        }
    }

    async function runRequestedKind(signal: AbortSignal): Promise<void> {
        const kind = requestedKind;
        requestedKind = RUN_KINDS.push;
        const session: SyncSession = {
            services,
            store,
            signal,
            reportProgress: (progress) => updateState({ isSyncing: true, progress }),
        };
        const hasPulled = kind !== RUN_KINDS.push;
        try {
            await (hasPulled ? runFullSync(session, kind) : pushChanges(session));
            mediaTask.requestRun({ hasPulled });
        } catch (error) {
            const changesProblem = getSyncProblem(error);
            updateState({ changesProblem });
            // Deleting purged files frees space, and downloads need none.
            if (changesProblem?.type === 'cloudFull') mediaTask.requestRun({ hasPulled });
        } finally {
            updateState({ isSyncing: false, progress: null });
        }
    }

    async function waitUntilIdle(): Promise<void> {
        await currentRun;
        await mediaTask.waitUntilIdle();
    }

    function syncNow(): Promise<void> {
        requestRun(RUN_KINDS.requested);
        return waitUntilIdle();
    }

    const subscriptions = [
        store.subscribe(({ scopes }) => {
            if (scopes.has('pendingChanges')) schedulePush();
        }),
        networkMonitor.subscribe(() => requestRun(RUN_KINDS.resumed)),
        // The system may suspend the app before the push timer fires.
        appLifecycle.subscribe((isForeground) =>
            requestRun(isForeground ? RUN_KINDS.resumed : RUN_KINDS.push)
        ),
    ];
    requestRun(RUN_KINDS.resumed);

    return {
        ...state,
        syncNow,
        runPeriodicSync() {
            requestRun(RUN_KINDS.periodic);
            return waitUntilIdle();
        },
        async connectAccount() {
            await syncStore.connectAccount();
            await syncNow();
        },
        async acceptAccount(accountId) {
            await currentRun;
            await store.write((transaction) => switchAccount(transaction, accountId));
            updateState({ changesProblem: null, mediaProblem: null });
            await syncNow();
        },
        waitUntilIdle,
        async stop() {
            for (const unsubscribe of subscriptions) unsubscribe();
            await Promise.all([changesTask.stop(), mediaTask.stop()]);
            cancelPushTimer?.();
            cancelPeriodicTimer?.();
        },
    };
}
