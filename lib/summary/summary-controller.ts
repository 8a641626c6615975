import {
    clearSummaryRequest,
    failRunningSummaries,
    setSummaryContent,
    setSummaryState,
} from '@/stores/db/summaries';
import type { Transaction } from '@/stores/db/transaction';
import { LIMITS } from '@/utils/limits';
import { logError } from '@/utils/log-error';
import { getModelErrorReason } from '@/utils/model-error';
import { createObservableState, type ObservableState } from '@/utils/observable-state';
import { rejectOnAbort } from '@/utils/reject-on-abort';
import { runWithTimeout } from '@/utils/run-with-timeout';
import {
    createSummary,
    type SummaryContext,
    type SummaryProgress,
    type SummaryResult,
} from './create-summary';

/** The state holds the progress of each running summary, by item id. */
export interface SummaryController extends ObservableState<ReadonlyMap<string, SummaryProgress>> {
    /** Resolves when the outcome is stored. A request for a running summary joins it. */
    requestSummary(itemId: string): Promise<void>;
    cancelSummary(itemId: string): Promise<void>;
    stop(): Promise<void>;
}

/** A `null` result is a cancelled request. */
function saveResult(
    transaction: Transaction,
    itemId: string,
    result: SummaryResult | null
): Promise<void> {
    if (result === null) return clearSummaryRequest(transaction, itemId);
    if (result.state === 'ready') return setSummaryContent(transaction, itemId, result.content);
    return setSummaryState(transaction, itemId, result.state);
}

/** Summaries belong to the process, so one goes on when its screen or window is closed. */
export function startSummaryController(context: SummaryContext): SummaryController {
    const { services, store } = context;
    const requests = new Map<string, { controller: AbortController; completion: Promise<void> }>();
    const [state, setState] = createObservableState<ReadonlyMap<string, SummaryProgress>>(
        new Map()
    );
    const recovery = store
        .write(failRunningSummaries)
        .catch((error) => logError('Ending interrupted summaries', error));

    function setProgress(itemId: string, progress: SummaryProgress | null): void {
        const progresses = new Map(state.getState());
        const fraction = Math.max(progress?.fraction ?? 0, progresses.get(itemId)?.fraction ?? 0);
        if (progress) progresses.set(itemId, { ...progress, fraction });
        else progresses.delete(itemId);
        setState(progresses);
    }

    async function computeResult(itemId: string, signal: AbortSignal): Promise<SummaryResult> {
        const summary = createSummary(context, itemId, signal, (progress) => {
            if (!signal.aborted) setProgress(itemId, progress);
        });
        return rejectOnAbort(summary, signal).catch((error) => {
            const isExpected = signal.aborted || getModelErrorReason(error) !== null;
            if (!isExpected) logError(`Summarizing item ${itemId}`, error);
            return { state: 'failed' };
        });
    }

    async function runRequest(itemId: string, cancelSignal: AbortSignal): Promise<void> {
        setProgress(itemId, { step: 'loading', fraction: 0 });
        await recovery;
        await store.write((transaction) => setSummaryState(transaction, itemId, 'running'));
        const result = await runWithTimeout(
            services.clock,
            LIMITS.inferenceTimeoutMs,
            cancelSignal,
            (signal) => computeResult(itemId, signal)
        );
        await store.write((transaction) =>
            saveResult(transaction, itemId, cancelSignal.aborted ? null : result)
        );
    }

    return {
        ...state,
        requestSummary(itemId) {
            const runningRequest = requests.get(itemId);
            if (runningRequest) return runningRequest.completion;
            const controller = new AbortController();
            const completion = runRequest(itemId, controller.signal).finally(() => {
                requests.delete(itemId);
                setProgress(itemId, null);
            });
            requests.set(itemId, { controller, completion });
            return completion;
        },
        async cancelSummary(itemId) {
            const request = requests.get(itemId);
            if (request) request.controller.abort();
            // The state is still `running` after a failed write of the outcome.
            else await store.write((transaction) => clearSummaryRequest(transaction, itemId));
        },
        async stop() {
            const running = [...requests.values()];
            for (const { controller } of running) controller.abort();
            await Promise.allSettled([recovery, ...running.map(({ completion }) => completion)]);
        },
    };
}
