/** Keeps this device's jobs and statuses in step with the results that other devices send. */
import { type ItemStatuses, setItemStatuses } from '@/stores/db/item-statuses';
import { enqueueJobs, JOB_PRIORITIES, JOB_TYPES, type JobType } from '@/stores/db/jobs';
import { IN_JSON_ARRAY, type Transaction } from '@/stores/db/transaction';
import type { ItemState } from './sync-records';
import type { ItemChange } from './write-items';

/** The time that the device which saved an item has to send a result before this one starts. */
export const REMOTE_JOB_DELAY_MS = 3 * 60 * 1000;

const STATUS_NAMES = {
    page: 'pageStatus',
    ocr: 'ocrStatus',
    classification: 'sortStatus',
} as const satisfies Record<JobType, keyof ItemStatuses>;

function hasResult({ fields, tags }: ItemState, type: JobType): boolean {
    switch (type) {
        case 'page':
            return fields.page.value.fetchedAt !== null;
        case 'ocr':
            return fields.ocr !== undefined;
        case 'classification':
            return (
                fields.topic?.value.topicSource === 'auto' ||
                tags.some((tag) => tag.value.source === 'auto') ||
                (fields.topic !== undefined && tags.length > 0)
            );
    }
}

/** Page and OCR jobs queue the classification job when they finish. */
function getNextJobType(item: ItemState): JobType | null {
    if (item.fields.origin.value.linkKey && !hasResult(item, 'page')) return 'page';
    if (item.fields.page.value.kind === 'screenshot' && !hasResult(item, 'ocr')) return 'ocr';
    return hasResult(item, 'classification') ? null : 'classification';
}

async function finishJobs(
    transaction: Transaction,
    type: JobType,
    itemIds: string[]
): Promise<void> {
    if (itemIds.length === 0) return;
    await transaction.runStatement(
        `DELETE FROM jobs WHERE item_id ${IN_JSON_ARRAY} AND +type = ? AND priority < ?`,
        [JSON.stringify(itemIds), type, JOB_PRIORITIES.requested]
    );
    await setItemStatuses(transaction, itemIds, { [STATUS_NAMES[type]]: 'done' });
}

async function enqueueDelayedJobs(
    transaction: Transaction,
    type: JobType,
    itemIds: string[]
): Promise<void> {
    if (itemIds.length === 0) return;
    await enqueueJobs(transaction, type, itemIds, JOB_PRIORITIES.bulk);
    await transaction.runStatement(
        `UPDATE jobs SET run_after = ? WHERE item_id ${IN_JSON_ARRAY} AND +type = ?`,
        [transaction.time + REMOTE_JOB_DELAY_MS, JSON.stringify(itemIds), type]
    );
    await setItemStatuses(transaction, itemIds, { [STATUS_NAMES[type]]: 'pending' });
}

/** Drops the jobs whose result has arrived, and queues the work that no device has done. */
export async function updateJobs(
    transaction: Transaction,
    changes: readonly ItemChange[]
): Promise<void> {
    for (const type of JOB_TYPES) {
        const finishedIds: string[] = [];
        const neededIds: string[] = [];
        for (const { before, after } of changes) {
            const wasFinished = before !== null && hasResult(before, type);
            const wasNeeded = before !== null && getNextJobType(before) === type;
            if (!wasFinished && hasResult(after, type)) finishedIds.push(after.id);
            if (!wasNeeded && getNextJobType(after) === type) neededIds.push(after.id);
        }
        await finishJobs(transaction, type, finishedIds);
        await enqueueDelayedJobs(transaction, type, neededIds);
    }
}
