import { Mutex } from 'async-mutex';
import type { Clock } from '@/services/clock';
import { LIMITS } from '@/utils/limits';
import { ModelError } from '@/utils/model-error';
import { rejectOnAbort } from '@/utils/reject-on-abort';

const PRIORITIES = { classification: 0, summary: 1 };

export interface InferenceQueue {
    /**
     * Gives `task` sole use of the model; a waiting summary goes before a waiting classification.
     * An aborted `signal` rejects at once, but a started inference cannot be stopped, so the next
     * task waits until it has ended or timed out.
     */
    runTask<Result>(
        type: keyof typeof PRIORITIES,
        signal: AbortSignal,
        task: () => Promise<Result>
    ): Promise<Result>;
}

export function createInferenceQueue(clock: Clock): InferenceQueue {
    const mutex = new Mutex();

    function applyTimeout<Result>(result: Promise<Result>): Promise<Result> {
        const controller = new AbortController();
        const cancelTimer = clock.startTimer(LIMITS.inferenceTimeoutMs, () =>
            controller.abort(new ModelError('timeout'))
        );
        return rejectOnAbort(result, controller.signal).finally(cancelTimer);
    }

    return {
        runTask(type, signal, task) {
            const result = mutex.runExclusive(() => {
                signal.throwIfAborted();
                return applyTimeout(task());
            }, PRIORITIES[type]);
            return rejectOnAbort(result, signal);
        },
    };
}
