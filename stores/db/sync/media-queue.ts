/** The transfer queue over `media_files`. */
import {
    IN_JSON_ARRAY,
    type RowReader,
    selectValues,
    type Transaction,
} from '@/stores/db/transaction';
import { releaseFiles } from '@/stores/db/unreferenced-files';
import { ITEMS_DIRECTORY } from '@/utils/media-paths';

export type MediaDirection = 'toUpload' | 'toDownload';

export interface MediaTransfer {
    name: string;
    path: string;
    state: MediaDirection;
    attemptCount: number;
}

const IS_QUEUED = `state <> 'synced' AND item_id IS NOT NULL`;

export interface TransferSelection {
    direction: MediaDirection;
    isOriginal: boolean;
    time: number;
    limit: number;
}

/**
 * Returns due transfers: first attempts before retries, and newer items first. A file waits while
 * an earlier file at its path is still to be deleted.
 */
export function getDueTransfers(
    reader: RowReader,
    { direction, isOriginal, time, limit }: TransferSelection
): Promise<MediaTransfer[]> {
    return reader.getRows(
        `SELECT name, path, state, attempt_count AS attemptCount FROM media_files
         WHERE ${IS_QUEUED} AND state = ? AND is_original = ? AND retry_time <= ?
            AND NOT EXISTS (
                SELECT 1 FROM unreferenced_files
                WHERE path IN (media_files.path, '${ITEMS_DIRECTORY}/' || item_id))
         ORDER BY retry_time, saved_at DESC LIMIT ?`,
        [direction, Number(isOriginal), time, limit]
    );
}

export interface TransferCounts {
    /** Items with a file that is still to be transferred. */
    itemCount: number;
    /** The first time after the given one at which a postponed transfer becomes due. */
    nextRetryTime: number | null;
}

export async function getTransferCounts(reader: RowReader, time: number): Promise<TransferCounts> {
    const [counts] = await reader.getRows<TransferCounts>(
        `SELECT count(DISTINCT item_id) AS itemCount, min(retry_time) FILTER (WHERE retry_time > ?) AS nextRetryTime
         FROM media_files INDEXED BY queued_media_files WHERE ${IS_QUEUED}`,
        [time]
    );
    return counts ?? { itemCount: 0, nextRetryTime: null };
}

export async function finishTransfer(
    transaction: Transaction,
    { name, path, state }: MediaTransfer
): Promise<void> {
    const [row] = await transaction.getRows<{ itemId: string | null }>(
        `UPDATE media_files SET state = 'synced', attempt_count = 0, retry_time = 0
         WHERE name = ? AND path = ? AND state = ? RETURNING item_id AS itemId`,
        [name, path, state]
    );
    if (state === 'toUpload' || !row) return;
    // Without an item, the file was purged or replaced during its download.
    if (row.itemId === null) await releaseFiles(transaction, [path]);
    else transaction.reportChange(['files', 'jobs'], [row.itemId]);
}

/** For a file that arrived from a backup. It is uploaded instead, because the cloud may lack it. */
export async function cancelDownload(
    transaction: Transaction,
    itemId: string,
    path: string
): Promise<void> {
    await transaction.runStatement(
        `UPDATE media_files SET state = 'toUpload', attempt_count = 0, retry_time = 0
         WHERE item_id = ? AND path = ? AND state = 'toDownload'`,
        [itemId, path]
    );
    transaction.reportChange(['files', 'jobs', 'pendingChanges'], [itemId]);
}

export function rescheduleTransfer(
    transaction: Transaction,
    { name, state, attemptCount }: MediaTransfer,
    retryTime: number
): Promise<void> {
    return transaction.runStatement(
        'UPDATE media_files SET state = ?, attempt_count = ?, retry_time = ? WHERE name = ?',
        [state, attemptCount, retryTime, name]
    );
}

export function clearTransferDelays(transaction: Transaction): Promise<void> {
    return transaction.runStatement(
        `UPDATE media_files INDEXED BY queued_media_files SET attempt_count = 0, retry_time = 0
         WHERE ${IS_QUEUED} AND retry_time > 0`
    );
}

/** Returns the next names after `afterName` of the files that are taken to be in the cloud. */
export function getSyncedMediaNames(
    reader: RowReader,
    afterName: string,
    limit: number
): Promise<string[]> {
    return selectValues(
        reader,
        `SELECT name AS value FROM media_files WHERE name > ? AND state = 'synced'
         ORDER BY name LIMIT ?`,
        [afterName, limit]
    );
}

export function requeueUploads(transaction: Transaction, names: readonly string[]): Promise<void> {
    return transaction.runStatement(
        `UPDATE media_files SET state = 'toUpload' WHERE name ${IN_JSON_ARRAY} AND state = 'synced'`,
        [JSON.stringify(names)]
    );
}

/** Returns the name of a file that no item refers to any more. */
export async function findOrphanedMediaName(reader: RowReader): Promise<string | null> {
    const [name = null] = await selectValues(
        reader,
        'SELECT name AS value FROM media_files WHERE item_id IS NULL LIMIT 1'
    );
    return name;
}

export function deleteOrphanedMediaRow(transaction: Transaction, name: string): Promise<void> {
    return transaction.runStatement('DELETE FROM media_files WHERE name = ? AND item_id IS NULL', [
        name,
    ]);
}
