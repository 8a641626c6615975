/** The queue of records whose current state this device has yet to upload. */
import type { SqlValue } from '@/services/database';
import {
    IN_JSON_ARRAY,
    type RowReader,
    selectValues,
    type Transaction,
} from '@/stores/db/transaction';

export type RecordType = 'item' | 'topic' | 'setting' | 'entitlement';

export interface PendingRecord {
    id: number;
    type: RecordType;
    key: string;
    /** 1 when an item's long texts are uploaded with it. */
    includesTexts: 0 | 1;
    /** Rises with each write, so that a write during an upload stays queued. */
    revision: number;
    textByteCount: number;
}

/** Queues the rows of `selectSql`: record type, record key and `includes_texts`. */
export async function enqueueSelectedRecords(
    transaction: Transaction,
    selectSql: string,
    parameters: readonly SqlValue[] = []
): Promise<void> {
    await transaction.runStatement(
        `INSERT INTO pending_records (record_type, record_key, includes_texts)
         SELECT * FROM (${selectSql}) WHERE true
         ON CONFLICT DO UPDATE SET revision = revision + 1,
            includes_texts = max(includes_texts, excluded.includes_texts)`,
        parameters
    );
    transaction.reportChange(['pendingChanges']);
}

/** `recordIds` are ids of this database; an item is queued under its sync key. */
export async function enqueueRecords(
    transaction: Transaction,
    type: RecordType,
    recordIds: readonly string[],
    { includesTexts } = { includesTexts: false }
): Promise<void> {
    if (recordIds.length === 0) return;
    await enqueueSelectedRecords(
        transaction,
        type === 'item'
            ? `SELECT ?, sync_key, ? FROM item_records WHERE item_id ${IN_JSON_ARRAY}`
            : 'SELECT ?, value, ? FROM json_each(?)',
        [type, Number(includesTexts), JSON.stringify(recordIds)]
    );
}

/** Queues the whole library: settings and topics first, then the items, newest first. */
export async function enqueueAllRecords(transaction: Transaction): Promise<void> {
    await enqueueSelectedRecords(
        transaction,
        `SELECT 'entitlement', 'entitlement', 0 FROM entitlement
         UNION ALL SELECT 'setting', name, 0 FROM settings
         UNION ALL SELECT 'topic', id, 0 FROM topic_records`
    );
    await enqueueSelectedRecords(
        transaction,
        `SELECT 'item', sync_key, 1 FROM item_records LEFT JOIN items ON items.id = item_id
         ORDER BY sort_key DESC`
    );
}

export async function countPendingRecords(reader: RowReader): Promise<number> {
    const [count = 0] = await selectValues<number>(
        reader,
        'SELECT count(*) AS value FROM pending_records'
    );
    return count;
}

export function getPendingRecords(
    reader: RowReader,
    afterId: number,
    limit: number
): Promise<PendingRecord[]> {
    return reader.getRows(
        `SELECT id, record_type AS type, record_key AS key, includes_texts AS includesTexts, revision,
            (SELECT total(octet_length(body_text)) + total(octet_length(blocks_json))
                + total(octet_length(ocr_text))
             FROM item_records JOIN item_texts USING (item_id)
             WHERE includes_texts AND sync_key = record_key) AS textByteCount
         FROM pending_records WHERE id > ? ORDER BY id LIMIT ?`,
        [afterId, limit]
    );
}

/** Removes those of `records` that have not been written since they were read. */
export async function dequeueRecords(
    transaction: Transaction,
    records: readonly PendingRecord[]
): Promise<void> {
    await transaction.runStatement(
        `DELETE FROM pending_records WHERE id IN (
            SELECT pending.id FROM json_each(?) AS uploaded CROSS JOIN pending_records AS pending
            WHERE pending.id = uploaded.value ->> 0 AND revision = uploaded.value ->> 1)`,
        [JSON.stringify(records.map(({ id, revision }) => [id, revision]))]
    );
}
