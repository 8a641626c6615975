import snakeCase from 'lodash/snakeCase';
import type { SqlValue } from '@/services/database';
import {
    FIELD_GROUP_RULES,
    FIELD_GROUP_SCHEMAS,
    type FieldGroup,
    type FieldValues,
} from './field-groups';
import { recordFieldWrite } from './field-versions';
import { recordAssignedTopics } from './sync/item-records';
import { resolveItemTopics } from './sync/topic-records';
import { IN_JSON_ARRAY, type RowReader, selectValues, type Transaction } from './transaction';

const ID_COLUMNS = { items: 'id', item_texts: 'item_id' } as const;

/** Returns those of `itemIds` that exist. A purge can remove an item while a job or screen holds it. */
export function filterExistingItemIds(
    reader: RowReader,
    itemIds: readonly string[]
): Promise<string[]> {
    return selectValues(reader, `SELECT id AS value FROM items WHERE id ${IN_JSON_ARRAY}`, [
        JSON.stringify(itemIds),
    ]);
}

/** Reads one field group of each existing item in `itemIds`. */
export function readItemFields<Group extends FieldGroup>(
    reader: RowReader,
    itemIds: readonly string[],
    group: Group
): Promise<(FieldValues<Group> & { itemId: string })[]> {
    const { table } = FIELD_GROUP_RULES[group];
    const names = Object.keys(FIELD_GROUP_SCHEMAS[group].shape);
    const columns = names.map((name) => `${snakeCase(name)} AS ${name}`);
    return reader.getRows(
        `SELECT ${ID_COLUMNS[table]} AS itemId, ${columns.join(', ')} FROM ${table}
         WHERE ${ID_COLUMNS[table]} ${IN_JSON_ARRAY}`,
        [JSON.stringify(itemIds)]
    );
}

/** Sets the columns of one field group and reports the change. The caller records its version. */
async function updateItemColumns<Group extends FieldGroup>(
    transaction: Transaction,
    itemIds: readonly string[],
    group: Group,
    values: FieldValues<Group>
): Promise<void> {
    if (itemIds.length === 0) return;
    const { table, scopes } = FIELD_GROUP_RULES[group];
    const fields = Object.entries<SqlValue>(FIELD_GROUP_SCHEMAS[group].parse(values));
    if (table === 'items') fields.push(['updatedAt', transaction.time]);
    const assignments = fields.map(([name]) => `${snakeCase(name)} = ?`);
    const itemIdsJson = JSON.stringify(itemIds);
    await transaction.runStatement(
        `UPDATE ${table} SET ${assignments.join(', ')} WHERE ${ID_COLUMNS[table]} ${IN_JSON_ARRAY}`,
        [...fields.map(([, value]) => value), itemIdsJson]
    );
    if (table !== 'items') {
        await transaction.runStatement(
            `UPDATE items SET updated_at = ? WHERE id ${IN_JSON_ARRAY}`,
            [transaction.time, itemIdsJson]
        );
    }
    transaction.reportChange(scopes, itemIds);
}

/**
 * Writes `values` to one field group of any number of items, as a change made on this device. An
 * item whose current value has a higher rank, such as the user's title or topic, keeps it.
 */
export async function writeItemFields<Group extends FieldGroup>(
    transaction: Transaction,
    itemIds: readonly string[],
    group: Group,
    values: FieldValues<Group>
): Promise<void> {
    const acceptedIds = await recordFieldWrite(transaction, {
        recordType: 'item',
        recordIds: await filterExistingItemIds(transaction, itemIds),
        fieldGroup: group,
        rank: FIELD_GROUP_RULES[group].getRank?.(values) ?? 0,
        isUserEdit: FIELD_GROUP_RULES[group].isUserEdit?.(values),
    });
    await updateItemColumns(transaction, acceptedIds, group, values);
    if (group !== 'topic') return;
    await recordAssignedTopics(transaction, acceptedIds);
    await resolveItemTopics(transaction, acceptedIds);
}
