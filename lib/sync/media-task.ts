import { getTransferCounts } from '@/stores/db/sync/media-queue';
import { createSerialTask } from '@/utils/serial-task';
import { deleteOrphanedMedia, isMediaTransferAllowed, transferMedia } from './sync-media';
import type { SyncSession } from './sync-session';
import { getSyncProblem, type SyncState } from './sync-state';

export interface MediaTask {
    /** `hasPulled` allows deletions: the pull has shown which purged items came back. */
    requestRun(options: { hasPulled: boolean }): void;
    waitUntilIdle(): Promise<void>;
    stop(): Promise<void>;
}

/** Media runs apart from the change files, so that a long video delays no edit. */
export function createMediaTask(
    { services, store }: SyncSession,
    updateState: (update: Partial<SyncState>) => void
): MediaTask {
    const task = createSerialTask('Media sync', runMediaSync);
    let currentRun = Promise.resolve();
    let isDeletionDue = false;
    let cancelRetryTimer: (() => void) | undefined;

    function requestRun({ hasPulled } = { hasPulled: false }): void {
        isDeletionDue ||= hasPulled;
        currentRun = task.requestRun();
    }

    async function runMediaSync(signal: AbortSignal): Promise<void> {
        const session = { services, store, signal };
        cancelRetryTimer?.();
        try {
            if (isDeletionDue) {
                isDeletionDue = false;
                await deleteOrphanedMedia(session);
            }
            let { queuedCount } = await getTransferCounts(store, services.clock.getTime());
            await transferMedia(session, () => {
                queuedCount = Math.max(queuedCount - 1, 0);
                updateState({ queuedMediaCount: queuedCount, isWaitingForWifi: false });
            });
            updateState({ mediaProblem: null });
        } catch (error) {
            updateState({ mediaProblem: getSyncProblem(error) });
            return reportQueue(session, { canRetry: false });
        }
        await reportQueue(session, { canRetry: true });
    }

    /** After a failure, the next run over the change files requests the next media run. */
    async function reportQueue(
        session: SyncSession,
        { canRetry }: { canRetry: boolean }
    ): Promise<void> {
        const time = services.clock.getTime();
        const { queuedCount, nextRetryTime } = await getTransferCounts(store, time);
        const isAllowed = await isMediaTransferAllowed(session);
        updateState({ queuedMediaCount: queuedCount, isWaitingForWifi: !isAllowed });
        if (!canRetry || !isAllowed || nextRetryTime === null) return;
        cancelRetryTimer = services.clock.startTimer(nextRetryTime - time, () => requestRun());
    }

    return {
        requestRun,
        waitUntilIdle: () => currentRun,
        async stop() {
            await task.stop();
            cancelRetryTimer?.();
        },
    };
}
