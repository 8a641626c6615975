import type { InferenceQueue } from '@/lib/inference/inference-queue';
import { estimateTokenCount, truncateToTokenCount } from '@/lib/inference/token-count';
import type { JobAttempt, JobHandler, JobOutcome } from '@/lib/jobs/job-handler';
import type { Classification } from '@/services/local-model';
import type { Services } from '@/services/services';
import { getItem } from '@/stores/db/item-queries';
import { setItemStatuses } from '@/stores/db/item-statuses';
import type { Item, SortStatus } from '@/stores/db/item-types';
import { JOB_PRIORITIES } from '@/stores/db/jobs';
import { skipClassification } from '@/stores/db/organizing-jobs';
import { getSettings } from '@/stores/db/settings';
import type { Store } from '@/stores/db/store';
import { logError } from '@/utils/log-error';
import { getModelErrorReason, type ModelErrorReason } from '@/utils/model-error';
import { describeItem } from './describe-item';
import { saveClassification } from './save-classification';
import { selectKnownLabels } from './select-known-labels';

/** Shorter than the runner's delay for a postponed job, whose timer restarts the queue. */
const BUSY_PAUSE_MS = 25_000;

const STATUSES_AFTER_ERROR: Record<ModelErrorReason, SortStatus> = {
    busy: 'pending',
    unavailable: 'skipped',
    inputTooLong: 'failed',
    refused: 'failed',
    invalidReply: 'failed',
    timeout: 'failed',
};

export interface ClassificationContext {
    services: Pick<
        Services,
        'appLifecycle' | 'clock' | 'fileStore' | 'imageLabeler' | 'localModel'
    >;
    store: Store;
    inferenceQueue: InferenceQueue;
}

/** Returns `null` for an item about which nothing is known, such as a photo without labels. */
async function classifyItem(
    { services, store, inferenceQueue }: ClassificationContext,
    item: Item,
    signal: AbortSignal
): Promise<Classification | null> {
    const text = await describeItem(services, store, item);
    if (text === '') return null;
    const knownLabels = await selectKnownLabels(store, text);
    const classifyText = (input: string): Promise<Classification> =>
        services.localModel.classifyText(input, item.language, knownLabels);
    return inferenceQueue.runTask('classification', signal, () =>
        classifyText(text).catch((error) => {
            if (getModelErrorReason(error) !== 'inputTooLong') throw error;
            return classifyText(truncateToTokenCount(text, estimateTokenCount(text) / 2));
        })
    );
}

function getStatusAfterError(
    { services }: ClassificationContext,
    { itemId, signal }: JobAttempt,
    error: unknown
): SortStatus {
    // A suspended app loses its inference, which says nothing about the item.
    if (signal.aborted || !services.appLifecycle.isForeground()) return 'pending';
    const reason = getModelErrorReason(error);
    if (reason === null) logError(`Classifying item ${itemId}`, error);
    return reason === null ? 'failed' : STATUSES_AFTER_ERROR[reason];
}

/** Returns the item, or `null` when classification is off or there is no model. */
async function beginClassification(
    { services, store }: ClassificationContext,
    { itemId, priority }: JobAttempt
): Promise<Item | null> {
    const isAvailable = await services.localModel.isAvailable();
    return store.write(async (transaction) => {
        const { autoOrganize } = await getSettings(transaction);
        if (isAvailable && (autoOrganize || priority === JOB_PRIORITIES.requested)) {
            await setItemStatuses(transaction, [itemId], { sortStatus: 'processing' });
            return getItem(transaction, itemId);
        }
        await setItemStatuses(transaction, [itemId], { sortStatus: 'skipped' });
        await skipClassification(transaction);
        return null;
    });
}

/**
 * Drops the result when the status has changed during the inference: the switch was turned off, a
 * newer job was queued, or another device's result arrived.
 */
function finishClassification(
    store: Store,
    itemId: string,
    sortStatus: SortStatus,
    classification: Classification | null = null
): Promise<void> {
    return store.write(async (transaction) => {
        const item = await getItem(transaction, itemId);
        if (item?.sortStatus !== 'processing') return;
        if (classification) await saveClassification(transaction, item, classification);
        await setItemStatuses(transaction, [itemId], { sortStatus });
    });
}

/** Runs in the foreground only, because both platforms limit or block the model elsewhere. */
export function createClassificationJobHandler(context: ClassificationContext): JobHandler {
    const { appLifecycle, clock } = context.services;
    let lastBusyTime = Number.NEGATIVE_INFINITY;

    return {
        async getMinimumPriority() {
            if (!appLifecycle.isForeground()) return null;
            const isPaused = Math.abs(clock.getTime() - lastBusyTime) < BUSY_PAUSE_MS;
            return isPaused ? JOB_PRIORITIES.requested : JOB_PRIORITIES.bulk;
        },
        async runJob(attempt): Promise<JobOutcome> {
            const item = await beginClassification(context, attempt);
            if (!item) return 'done';
            try {
                const classification = await classifyItem(context, item, attempt.signal);
                await finishClassification(context.store, item.id, 'done', classification);
                return 'done';
            } catch (error) {
                const sortStatus = getStatusAfterError(context, attempt, error);
                await finishClassification(context.store, item.id, sortStatus);
                if (sortStatus !== 'pending') return 'done';
                lastBusyTime = clock.getTime();
                return 'postpone';
            }
        },
    };
}
