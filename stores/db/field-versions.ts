import { createClockValue } from './hybrid-clock';
import { recordUserEdit } from './sync/item-records';
import { enqueueRecords, type RecordType } from './sync/pending-records';
import { getSyncTime } from './sync/replica';
import { IN_JSON_ARRAY, selectValues, type Transaction } from './transaction';

export type WriteSource = 'auto' | 'user';

/** A version with a higher rank beats any version with a lower one, whatever their clocks. */
export const SOURCE_RANKS: Record<WriteSource, number> = { auto: 0, user: 1 };

export interface FieldVersion {
    rank: number;
    clock: string;
}

export interface FieldWrite {
    recordType: RecordType;
    recordIds: readonly string[];
    fieldGroup: string;
    rank: number;
    /** The write brings an item back if another device purges it without seeing the write. */
    isUserEdit?: boolean;
}

/** These groups of an item are in `item_texts`, and are uploaded only when one of them changes. */
export function isLongTextGroup(fieldGroup: string): boolean {
    return fieldGroup === 'text' || fieldGroup === 'ocr';
}

export function createVersionRow(
    recordType: RecordType,
    recordId: string,
    fieldGroup: string,
    { rank, clock }: FieldVersion
): Record<string, string | number> {
    return { record_type: recordType, record_id: recordId, field_group: fieldGroup, rank, clock };
}

/** Returns an SQL expression for the JSON of a group's version and value, or NULL without a version. */
export function selectVersion(
    recordType: RecordType,
    idSql: string,
    fieldGroup: string,
    valueSql: string
): string {
    return `(SELECT json_object('rank', rank, 'clock', clock, 'value', ${valueSql})
        FROM field_versions
        WHERE record_type = '${recordType}' AND record_id = ${idSql} AND field_group = '${fieldGroup}')`;
}

/**
 * Gives a field group of each record a new version and queues the record for sync. Returns the ids
 * that accept the write: all but those whose current version has a higher rank.
 */
export async function recordFieldWrite(
    transaction: Transaction,
    { recordType, recordIds, fieldGroup, rank, isUserEdit }: FieldWrite
): Promise<string[]> {
    if (recordIds.length === 0) return [];
    const recordIdsJson = JSON.stringify(recordIds);
    const [previous] = await transaction.getRows<{ clock: string | null }>(
        `SELECT max(clock) AS clock FROM field_versions
         WHERE record_type = ? AND field_group = ? AND record_id ${IN_JSON_ARRAY}`,
        [recordType, fieldGroup, recordIdsJson]
    );
    const clock = createClockValue(
        await getSyncTime(transaction),
        transaction.replicaId,
        previous?.clock ?? null
    );
    await transaction.runStatement(
        `INSERT INTO field_versions (record_type, record_id, field_group, rank, clock)
         SELECT ?, value, ?, ?, ? FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET rank = excluded.rank, clock = excluded.clock
         WHERE excluded.rank >= rank`,
        [recordType, fieldGroup, rank, clock, recordIdsJson]
    );
    const acceptedIds = await selectValues(
        transaction,
        `SELECT record_id AS value FROM field_versions
         WHERE record_type = ? AND field_group = ? AND clock = ? AND record_id ${IN_JSON_ARRAY}`,
        [recordType, fieldGroup, clock, recordIdsJson]
    );
    await enqueueRecords(transaction, recordType, acceptedIds, {
        includesTexts: isLongTextGroup(fieldGroup),
    });
    if (isUserEdit) await recordUserEdit(transaction, acceptedIds);
    return acceptedIds;
}
