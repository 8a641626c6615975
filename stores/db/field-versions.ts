import { createClockValue } from './hybrid-clock';
import { IN_JSON_ARRAY, selectValues, type Transaction } from './transaction';

export type RecordType = 'item' | 'itemTombstone' | 'topic' | 'setting' | 'entitlement';

export type WriteSource = 'auto' | 'user';

/** A version with a higher rank beats any version with a lower one, whatever their clocks. */
export const SOURCE_RANKS: Record<WriteSource, number> = { auto: 0, user: 1 };

export interface FieldWrite {
    recordType: RecordType;
    recordIds: readonly string[];
    fieldGroup: string;
    rank: number;
}

/**
 * Gives a field group of each record a new version that is pending for sync. Returns the ids that
 * accept the write: all but those whose current version has a higher rank.
 */
export async function recordFieldWrite(
    transaction: Transaction,
    { recordType, recordIds, fieldGroup, rank }: FieldWrite
): Promise<string[]> {
    if (recordIds.length === 0) return [];
    const recordIdsJson = JSON.stringify(recordIds);
    const [previous] = await transaction.getRows<{ clock: string | null }>(
        `SELECT max(clock) AS clock FROM field_versions
         WHERE record_type = ? AND field_group = ? AND record_id ${IN_JSON_ARRAY}`,
        [recordType, fieldGroup, recordIdsJson]
    );
    const clock = createClockValue(transaction.time, transaction.deviceId, previous?.clock ?? null);
    await transaction.runStatement(
        `INSERT INTO field_versions (record_type, record_id, field_group, rank, clock, is_pending)
         SELECT ?, value, ?, ?, ?, 1 FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET rank = excluded.rank, clock = excluded.clock, is_pending = 1
         WHERE excluded.rank >= rank`,
        [recordType, fieldGroup, rank, clock, recordIdsJson]
    );
    transaction.reportChange(['pendingChanges']);
    return selectValues(
        transaction,
        `SELECT record_id AS value FROM field_versions
         WHERE record_type = ? AND field_group = ? AND clock = ? AND record_id ${IN_JSON_ARRAY}`,
        [recordType, fieldGroup, clock, recordIdsJson]
    );
}
