/** Queues, skips and resumes classification and OCR, with a fixed number of statements. */
import { setItemStatuses } from './item-statuses';
import { enqueueJobs, JOB_PRIORITIES, type JobPriority, type JobType } from './jobs';
import { IN_JSON_ARRAY, type RowReader, selectValues, type Transaction } from './transaction';

/** The items with a job of one type that the user asked for, which runs whatever the settings. */
const REQUESTED_ITEM_IDS = `SELECT item_id FROM jobs WHERE type = ? AND priority = ${JOB_PRIORITIES.requested}`;

/** SQLite uses the partial index `items_to_classify` only for a query that repeats its condition. */
const UNCLASSIFIED_ITEMS = `items INDEXED BY items_to_classify WHERE sort_status <> 'done'`;

async function enqueueClassification(
    transaction: Transaction,
    itemIds: readonly string[],
    priority: JobPriority
): Promise<void> {
    if (itemIds.length === 0) return;
    await setItemStatuses(transaction, itemIds, { sortStatus: 'pending' });
    await enqueueJobs(transaction, 'classification', itemIds, priority);
}

/**
 * Queues the classification that follows a page or OCR job with `priority`. A skipped item stays
 * skipped and gets no job.
 */
export async function queueClassification(
    transaction: Transaction,
    itemIds: readonly string[],
    priority: JobPriority
): Promise<void> {
    const queuedIds = await selectValues(
        transaction,
        `SELECT id AS value FROM items
         WHERE id ${IN_JSON_ARRAY} AND sort_status <> 'skipped' AND id NOT IN (${REQUESTED_ITEM_IDS})`,
        [JSON.stringify(itemIds), 'classification']
    );
    const isRequested = priority === JOB_PRIORITIES.requested;
    await enqueueClassification(
        transaction,
        queuedIds,
        isRequested ? JOB_PRIORITIES.newSave : priority
    );
}

/** Classifies the item ahead of all others, also while `autoOrganize` is off. */
export function requestClassification(transaction: Transaction, itemId: string): Promise<void> {
    return enqueueClassification(transaction, [itemId], JOB_PRIORITIES.requested);
}

async function deleteAutomaticJobs(transaction: Transaction, type: JobType): Promise<void> {
    await transaction.runStatement('DELETE FROM jobs WHERE type = ? AND priority < ?', [
        type,
        JOB_PRIORITIES.requested,
    ]);
}

/** Skips every automatic classification, also of items that still wait for their page or OCR job. */
export async function skipClassification(transaction: Transaction): Promise<void> {
    const itemIds = await selectValues(
        transaction,
        `SELECT id AS value FROM ${UNCLASSIFIED_ITEMS}
         AND sort_status IN ('pending', 'processing') AND id NOT IN (${REQUESTED_ITEM_IDS})`,
        ['classification']
    );
    await deleteAutomaticJobs(transaction, 'classification');
    if (itemIds.length > 0) await setItemStatuses(transaction, itemIds, { sortStatus: 'skipped' });
}

export async function countSkippedItems(reader: RowReader): Promise<number> {
    const [itemCount = 0] = await selectValues<number>(
        reader,
        `SELECT count(*) AS value FROM ${UNCLASSIFIED_ITEMS}
         AND sort_status = 'skipped' AND deleted_at IS NULL`
    );
    return itemCount;
}

/** Queues the skipped items, except those whose page or OCR job will do that when it ends. */
export async function resumeClassification(transaction: Transaction): Promise<void> {
    const selectSkippedIds = (condition: string): Promise<string[]> =>
        selectValues(
            transaction,
            `SELECT id AS value FROM ${UNCLASSIFIED_ITEMS}
             AND sort_status = 'skipped' AND ${condition}`
        );
    const isWaiting = `((page_status = 'pending' AND fetched_at IS NULL) OR ocr_status = 'pending')`;
    await setItemStatuses(transaction, await selectSkippedIds(isWaiting), {
        sortStatus: 'pending',
    });
    const readyIds = await selectSkippedIds(`NOT ${isWaiting}`);
    await enqueueClassification(transaction, readyIds, JOB_PRIORITIES.bulk);
}

async function enqueueOcr(
    transaction: Transaction,
    itemIds: readonly string[],
    priority: JobPriority
): Promise<void> {
    if (itemIds.length === 0) return;
    await setItemStatuses(transaction, itemIds, { ocrStatus: 'pending' });
    await enqueueJobs(transaction, 'ocr', itemIds, priority);
}

/** Reads the item's images ahead of all others, also while `readScreenshots` is off. */
export function requestOcr(transaction: Transaction, itemId: string): Promise<void> {
    return enqueueOcr(transaction, [itemId], JOB_PRIORITIES.requested);
}

/** Skips every automatic OCR job. Its screenshot goes on to classification without text. */
export async function skipOcr(transaction: Transaction, priority: JobPriority): Promise<void> {
    const itemIds = await selectValues(
        transaction,
        `SELECT item_id AS value FROM jobs WHERE type = 'ocr' AND priority < ?`,
        [JOB_PRIORITIES.requested]
    );
    if (itemIds.length === 0) return;
    await deleteAutomaticJobs(transaction, 'ocr');
    await setItemStatuses(transaction, itemIds, { ocrStatus: 'none' });
    await queueClassification(transaction, itemIds, priority);
}

/** Queues the screenshots that were saved while `readScreenshots` was off. */
export async function resumeOcr(transaction: Transaction): Promise<void> {
    const itemIds = await selectValues(
        transaction,
        `SELECT id AS value FROM items INDEXED BY unread_screenshots
         WHERE kind = 'screenshot' AND deleted_at IS NULL AND ocr_status = 'none'`
    );
    await enqueueOcr(transaction, itemIds, JOB_PRIORITIES.bulk);
}
