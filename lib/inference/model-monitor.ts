import type { ModelStatus } from '@/services/local-model';
import type { Services } from '@/services/services';
import { createObservableState, type ObservableState } from '@/utils/observable-state';
import { createSerialTask } from '@/utils/serial-task';

/** Neither platform announces the end of a download that the system started. */
const DOWNLOAD_POLL_INTERVAL_MS = 10_000;

/** The state is `null` until the first check has ended. */
export interface ModelMonitor extends ObservableState<ModelStatus | null> {
    refreshStatus(): Promise<void>;
    /** Rejects when the download fails. */
    downloadModel(): Promise<void>;
    stop(): Promise<void>;
}

/** Follows the model's status, which the user can change in the system's settings. */
export function startModelMonitor({
    appLifecycle,
    clock,
    localModel,
}: Pick<Services, 'appLifecycle' | 'clock' | 'localModel'>): ModelMonitor {
    const [state, setStatus] = createObservableState<ModelStatus | null>(null);
    let cancelTimer: (() => void) | undefined;

    const checker = createSerialTask('Checking the model status', async () => {
        cancelTimer?.();
        const status = await localModel.getStatus();
        setStatus(status);
        if (status === 'downloading' && appLifecycle.isForeground()) {
            cancelTimer = clock.startTimer(DOWNLOAD_POLL_INTERVAL_MS, checker.requestRun);
        }
    });
    const unsubscribe = appLifecycle.subscribe((isForeground) => {
        if (isForeground) checker.requestRun();
    });
    checker.requestRun();

    return {
        ...state,
        refreshStatus: checker.requestRun,
        async downloadModel() {
            setStatus('downloading');
            await localModel.downloadModel().finally(checker.requestRun);
        },
        async stop() {
            unsubscribe();
            await checker.stop();
            cancelTimer?.();
        },
    };
}
