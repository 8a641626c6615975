import { getTransferCounts } from '@/stores/db/sync/media-queue';
import { createSerialTask } from '@/utils/serial-task';
import { deleteOrphanedMedia, isMediaTransferAllowed, transferMedia } from './sync-media';
import type { SyncSession } from './sync-session';
import { getSyncProblem, type SyncProblem, type SyncState } from './sync-state';

const REPORT_INTERVAL_MS = 2000;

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
    const { clock } = services;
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
        let lastReportTime = Number.NEGATIVE_INFINITY;
        let mediaProblem: SyncProblem | null = null;
        cancelRetryTimer?.();
        try {
            if (isDeletionDue) {
                isDeletionDue = false;
                await deleteOrphanedMedia(session);
            }
            await transferMedia(session, async () => {
                if (Math.abs(clock.getTime() - lastReportTime) < REPORT_INTERVAL_MS) return;
                lastReportTime = clock.getTime();
                await reportQueue(session);
            });
        } catch (error) {
            mediaProblem = getSyncProblem(error);
        }
        updateState({ mediaProblem });
        const retryDelayMs = await reportQueue(session);
        // After a failure, the next run over the change files requests the next media run.
        if (mediaProblem || retryDelayMs === null) return;
        cancelRetryTimer = clock.startTimer(retryDelayMs, () => requestRun());
    }

    /** Publishes the size of the queue, and returns the delay until its next retry. */
    async function reportQueue(session: SyncSession): Promise<number | null> {
        const time = clock.getTime();
        const { itemCount, nextRetryTime } = await getTransferCounts(store, time);
        const isAllowed = await isMediaTransferAllowed(session);
        updateState({ mediaItemCount: itemCount, isWaitingForWifi: !isAllowed });
        return isAllowed && nextRetryTime !== null ? nextRetryTime - time : null;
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
