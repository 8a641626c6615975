import { getUrlHost } from '@/utils/url-host';
import { IN_JSON_ARRAY, insertRows, type RowReader, type Transaction } from './transaction';

export const JOB_TYPES = ['page', 'ocr', 'classification'] as const;
export type JobType = (typeof JOB_TYPES)[number];

/** A job with a higher priority runs first. */
export const JOB_PRIORITIES = { bulk: 0, visible: 1, newSave: 2, requested: 3 } as const;
export type JobPriority = (typeof JOB_PRIORITIES)[keyof typeof JOB_PRIORITIES];

export interface Job {
    id: number;
    itemId: string;
    type: JobType;
    priority: JobPriority;
    /** Two jobs with the same resource never run at once: a page job's host, or else the type. */
    resource: string;
    /** The number of earlier attempts. */
    attemptCount: number;
}

/** Queues a job for each item. It replaces the item's job of that type, and runs without delay. */
export async function enqueueJobs(
    transaction: Transaction,
    type: JobType,
    itemIds: readonly string[],
    priority: JobPriority
): Promise<void> {
    if (itemIds.length === 0) return;
    const items = await transaction.getRows<{ id: string; url: string | null }>(
        `SELECT id, url FROM items WHERE id ${IN_JSON_ARRAY} ORDER BY +sort_key DESC`,
        [JSON.stringify(itemIds)]
    );
    await insertRows(
        transaction,
        'INSERT OR REPLACE INTO jobs',
        items.map(({ id, url }) => ({
            item_id: id,
            type,
            priority,
            resource: type === 'page' ? getUrlHost(url) : type,
        }))
    );
    transaction.reportChange(['jobs']);
}

/** Moves the queued jobs of cards that are on screen ahead of the bulk. */
export async function prioritizeVisibleJobs(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    const rows = await transaction.getRows(
        `UPDATE jobs SET priority = ? WHERE priority < ? AND item_id ${IN_JSON_ARRAY} RETURNING id`,
        [JOB_PRIORITIES.visible, JOB_PRIORITIES.visible, JSON.stringify(itemIds)]
    );
    if (rows.length > 0) transaction.reportChange(['jobs']);
}

export interface JobSelection {
    type: JobType;
    minimumPriority: JobPriority;
    time: number;
    busyResources: readonly string[];
}

/**
 * Returns the first due job of a type. The jobs of a trashed item wait for its restore, and those
 * of an item from another device for its attachments.
 */
export async function findNextJob(
    reader: RowReader,
    { type, minimumPriority, time, busyResources }: JobSelection
): Promise<Job | null> {
    const [job] = await reader.getRows<Job>(
        `SELECT jobs.id, item_id AS itemId, type, priority, resource, attempt_count AS attemptCount
         FROM jobs CROSS JOIN items ON items.id = item_id
         WHERE type = ? AND priority >= ? AND run_after <= ? AND resource NOT ${IN_JSON_ARRAY}
            AND deleted_at IS NULL AND NOT EXISTS (
                SELECT 1 FROM media_files INDEXED BY media_files_by_item
                WHERE media_files.item_id = items.id AND state = 'toDownload' AND is_original)
         ORDER BY priority DESC, jobs.id LIMIT 1`,
        [type, minimumPriority, time, JSON.stringify(busyResources)]
    );
    return job ?? null;
}

/** Returns the first time after `time` at which a delayed job becomes due. */
export async function getNextJobTime(reader: RowReader, time: number): Promise<number | null> {
    const [row] = await reader.getRows<{ runAfter: number | null }>(
        'SELECT min(run_after) AS runAfter FROM jobs WHERE run_after > 0 AND run_after > ?',
        [time]
    );
    return row?.runAfter ?? null;
}

export async function rescheduleJob(
    transaction: Transaction,
    jobId: number,
    attemptCount: number,
    runAfter: number
): Promise<void> {
    await transaction.runStatement(
        'UPDATE jobs SET attempt_count = ?, run_after = ? WHERE id = ?',
        [attemptCount, runAfter, jobId]
    );
}

/** Makes every delayed job due. */
export async function clearJobDelays(transaction: Transaction): Promise<void> {
    await transaction.runStatement('UPDATE jobs SET run_after = 0 WHERE run_after > 0');
    transaction.reportChange(['jobs']);
}

export async function deleteJob(transaction: Transaction, jobId: number): Promise<void> {
    await transaction.runStatement('DELETE FROM jobs WHERE id = ?', [jobId]);
}
