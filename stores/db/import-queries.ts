import { createClockValue } from './hybrid-clock';
import { IN_JSON_ARRAY, type RowReader, type Transaction } from './transaction';

export interface SavedText {
    id: string;
    sortKey: number;
    text: string;
}

/** Returns the next text items after `afterSortKey`, trashed ones included. */
export function getSavedTexts(
    reader: RowReader,
    afterSortKey: number,
    limit: number
): Promise<SavedText[]> {
    return reader.getRows(
        `SELECT id, sort_key AS sortKey, coalesce(body_text, '') AS text
         FROM items CROSS JOIN item_texts ON item_id = id
         WHERE sort_key > ? AND kind = 'text' ORDER BY sort_key LIMIT ?`,
        [afterSortKey, limit]
    );
}

/** Maps each of `itemIds` that this library knows to itself, or to `null` after a purge. */
export async function resolveItemIds(
    reader: RowReader,
    itemIds: readonly string[]
): Promise<Map<string, string | null>> {
    const itemIdsJson = JSON.stringify(itemIds);
    const rows = await reader.getRows<{ itemId: string; currentId: string | null }>(
        `SELECT sync_key AS itemId, NULL AS currentId FROM item_records
         WHERE sync_key ${IN_JSON_ARRAY} AND +item_id IS NULL
         UNION ALL SELECT id, id FROM items WHERE id ${IN_JSON_ARRAY}`,
        [itemIdsJson, itemIdsJson]
    );
    return new Map(rows.map(({ itemId, currentId }) => [itemId, currentId]));
}

/**
 * Dates imported items and their field versions at `updatedAt`. A later edit that another device
 * made to the same item then still wins when it arrives.
 */
export async function backdateItems(
    transaction: Transaction,
    items: readonly { id: string; updatedAt: number }[]
): Promise<void> {
    const rowsJson = JSON.stringify(
        items.map(({ id, updatedAt }) => {
            const time = Math.min(updatedAt, transaction.time);
            return [id, updatedAt, createClockValue(time, transaction.replicaId, null)];
        })
    );
    await transaction.runStatement(
        `UPDATE items SET updated_at = restored.value ->> 1 FROM json_each(?) AS restored
         WHERE items.id = restored.value ->> 0`,
        [rowsJson]
    );
    await transaction.runStatement(
        `INSERT INTO field_versions (record_type, record_id, field_group, rank, clock)
         SELECT record_type, record_id, field_group, rank, restored.value ->> 2
         FROM json_each(?) AS restored CROSS JOIN field_versions
         WHERE record_type = 'item' AND record_id = restored.value ->> 0
         ON CONFLICT DO UPDATE SET clock = excluded.clock`,
        [rowsJson]
    );
}
