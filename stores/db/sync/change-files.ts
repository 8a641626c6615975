/**
 * The change files that this device has applied or uploaded, and the records in its uploads. A
 * record in a file is current until this device uploads the same record again.
 */
import {
    IN_JSON_ARRAY,
    insertRows,
    type RowReader,
    selectValues,
    type Transaction,
} from '@/stores/db/transaction';
import { dequeueRecords, enqueueSelectedRecords, type PendingRecord } from './pending-records';

const SMALL_FILE_BYTE_COUNT = 256 * 1024;

export function getKnownFileNames(reader: RowReader): Promise<string[]> {
    return selectValues(reader, 'SELECT name AS value FROM change_files');
}

/** Returns the files that no listing has shown as uploaded yet. */
export function getUnconfirmedFileNames(reader: RowReader): Promise<string[]> {
    return selectValues(reader, 'SELECT name AS value FROM change_files WHERE is_confirmed = 0');
}

const FILE_CONDITIONS = {
    /** Holds a record that no later upload has superseded. */
    current: 'current_count > 0',
    replaced: 'current_count = 0',
    small: `current_count > 0 AND byte_count < ${SMALL_FILE_BYTE_COUNT}`,
    /** Holds purged content, or more superseded records than current ones. */
    outdated: 'current_count > 0 AND (has_purged_content OR current_count * 2 < record_count)',
};

export type FileCondition = keyof typeof FILE_CONDITIONS;

/** Returns the known files that meet `condition` and whose name starts with `namePrefix`. */
export function findFileNames(
    reader: RowReader,
    namePrefix: string,
    condition: FileCondition
): Promise<string[]> {
    return selectValues(
        reader,
        `SELECT name AS value FROM change_files
         WHERE ${FILE_CONDITIONS[condition]} AND instr(name, ?) = 1`,
        [namePrefix]
    );
}

export function recordAppliedFile(transaction: Transaction, name: string): Promise<void> {
    return transaction.runStatement('INSERT OR IGNORE INTO change_files (name) VALUES (?)', [name]);
}

export function confirmFiles(transaction: Transaction, names: readonly string[]): Promise<void> {
    return transaction.runStatement(
        `UPDATE change_files SET is_confirmed = 1 WHERE name ${IN_JSON_ARRAY}`,
        [JSON.stringify(names)]
    );
}

export function deleteChangeFileRows(
    transaction: Transaction,
    names: readonly string[]
): Promise<void> {
    return transaction.runStatement(`DELETE FROM change_files WHERE name ${IN_JSON_ARRAY}`, [
        JSON.stringify(names),
    ]);
}

/** Queues the current records of the files `names`, so that the next upload replaces the files. */
export function enqueueFileRecords(
    transaction: Transaction,
    names: readonly string[]
): Promise<void> {
    return enqueueSelectedRecords(
        transaction,
        `SELECT record_type, record_key, includes_texts FROM uploaded_records
         WHERE is_current AND file_id IN (SELECT id FROM change_files WHERE name ${IN_JSON_ARRAY})`,
        [JSON.stringify(names)]
    );
}

/** Call it before the items lose their rows in `item_records`. */
export function markFilesWithPurgedContent(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    return transaction.runStatement(
        `UPDATE change_files SET has_purged_content = 1 WHERE id IN (
            SELECT file_id FROM item_records CROSS JOIN uploaded_records
            WHERE item_id ${IN_JSON_ARRAY} AND record_type = 'item' AND record_key = sync_key)`,
        [JSON.stringify(itemIds)]
    );
}

export interface Upload {
    name: string;
    byteCount: number;
    records: readonly PendingRecord[];
    /** The keys of the items in the file that were not purged when they were read. */
    liveItemKeys: readonly string[];
}

/** An earlier upload with the item's long texts stays current when the new one lacks them. */
async function supersedeEarlierUploads(transaction: Transaction, fileId: number): Promise<void> {
    const rows = await transaction.getRows<{ fileId: number }>(
        `UPDATE uploaded_records SET is_current = 0
         WHERE (record_type, record_key, file_id) IN (
            SELECT record_type, record_key, earlier.file_id
            FROM uploaded_records AS latest
            CROSS JOIN uploaded_records AS earlier USING (record_type, record_key)
            WHERE latest.file_id = ? AND earlier.file_id <> latest.file_id AND earlier.is_current
                AND earlier.includes_texts <= latest.includes_texts)
         RETURNING file_id AS fileId`,
        [fileId]
    );
    await transaction.runStatement(
        `UPDATE change_files SET current_count = current_count - superseded.record_count
         FROM (SELECT value AS file_id, count(*) AS record_count FROM json_each(?) GROUP BY value)
            AS superseded
         WHERE id = superseded.file_id`,
        [JSON.stringify(rows.map((row) => row.fileId))]
    );
}

export async function recordUpload(transaction: Transaction, upload: Upload): Promise<void> {
    const { name, byteCount, records, liveItemKeys } = upload;
    // The subquery finds an item that was purged during the upload.
    const [file] = await transaction.getRows<{ id: number }>(
        `INSERT INTO change_files
            (name, byte_count, record_count, current_count, is_confirmed, has_purged_content)
         VALUES (?, ?, ?, ?, 0,
            EXISTS (SELECT 1 FROM item_records WHERE sync_key ${IN_JSON_ARRAY} AND +item_id IS NULL))
         RETURNING id`,
        [name, byteCount, records.length, records.length, JSON.stringify(liveItemKeys)]
    );
    if (!file) throw new Error(`Inserting the change file ${name} returned no row`);
    const rows = records.map(({ type, key, includesTexts }) => ({
        record_type: type,
        record_key: key,
        file_id: file.id,
        includes_texts: includesTexts,
    }));
    await insertRows(transaction, 'INSERT INTO uploaded_records', rows);
    await supersedeEarlierUploads(transaction, file.id);
    await dequeueRecords(transaction, records);
}
