/** `topic_records` is the synced state; `topics` and `items.topic_id` are derived from it. */

import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import { createVersionRow, selectVersion } from '@/stores/db/field-versions';
import {
    IN_JSON_ARRAY,
    insertRows,
    type RowReader,
    selectObjects,
    selectValues,
    type Transaction,
    upsertRows,
} from '@/stores/db/transaction';
import { mergeTopicRecords } from './merge-records';
import { resolveTopics, type TopicResolution } from './resolve-topics';
import type { TopicRecord } from './sync-records';

const SELECT_RECORDS = `
    SELECT json_object('type', 'topic', 'key', id, 'nameKeys', json(name_keys_json),
        'name', ${selectVersion('topic', 'id', 'name', `json_object('name', name, 'createdBy', created_by)`)},
        'successor', ${selectVersion('topic', 'id', 'successor', 'successor_id')}) AS json
    FROM topic_records`;

type TopicRow = { id: string; name: string; name_key: string; created_by: string };

export function readTopicRecords(
    reader: RowReader,
    keys: readonly string[]
): Promise<TopicRecord[]> {
    return selectObjects(reader, `${SELECT_RECORDS} WHERE id ${IN_JSON_ARRAY}`, [
        JSON.stringify(keys),
    ]);
}

/** Sets `topic_id` of the items to the topic that their assigned topic resolves to. */
export async function resolveItemTopics(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    await transaction.runStatement(
        `UPDATE items SET topic_id = (
            SELECT resolved_id FROM item_records JOIN topic_records ON topic_records.id = assigned_topic_id
            WHERE item_id = items.id)
         WHERE id ${IN_JSON_ARRAY}`,
        [JSON.stringify(itemIds)]
    );
}

/** Returns the keys of the records whose topic has changed. */
async function writeTargets(
    transaction: Transaction,
    targets: TopicResolution['targets']
): Promise<string[]> {
    const rows = await transaction.getRows<{ id: string }>(
        `UPDATE topic_records SET resolved_id = target.value ->> 1, is_live = target.value ->> 2
         FROM json_each(?) AS target
         WHERE topic_records.id = target.value ->> 0
            AND (resolved_id IS NOT target.value ->> 1 OR is_live <> target.value ->> 2)
         RETURNING id`,
        [JSON.stringify([...targets].map(([key, { topicId, isLive }]) => [key, topicId, isLive]))]
    );
    return rows.map((row) => row.id);
}

/** Derives `topics` and the items' topics again. Call it after a change to `topic_records`. */
export async function refreshTopics(transaction: Transaction): Promise<void> {
    const currentRows = await transaction.getRows<TopicRow>(
        'SELECT id, name, name_key, created_by FROM topics'
    );
    const { topics, targets } = resolveTopics(
        await selectObjects(transaction, SELECT_RECORDS),
        new Set(currentRows.map((row) => row.id))
    );
    const rows = topics.map<TopicRow>(({ id, nameKey, name: { value } }) => ({
        id,
        name: value.name,
        name_key: nameKey,
        created_by: value.createdBy,
    }));
    const getContent = (row: TopicRow): string => JSON.stringify(Object.values(row));
    const outdatedIdsJson = JSON.stringify(
        differenceBy(currentRows, rows, getContent).map((row) => row.id)
    );
    await transaction.runStatement(`DELETE FROM topics WHERE id ${IN_JSON_ARRAY}`, [
        outdatedIdsJson,
    ]);
    await insertRows(
        transaction,
        'INSERT INTO topics',
        differenceBy(rows, currentRows, getContent)
    );

    const itemIds = await selectValues(
        transaction,
        `SELECT id AS value FROM items WHERE topic_id ${IN_JSON_ARRAY}
         UNION SELECT item_id FROM item_records WHERE assigned_topic_id ${IN_JSON_ARRAY}`,
        [outdatedIdsJson, JSON.stringify(await writeTargets(transaction, targets))]
    );
    await resolveItemTopics(transaction, itemIds);
    transaction.reportChange(['topics', 'search'], itemIds);
}

export async function applyTopicRecords(
    transaction: Transaction,
    remoteRecords: readonly TopicRecord[]
): Promise<void> {
    if (remoteRecords.length === 0) return;
    const localRecords = await readTopicRecords(
        transaction,
        remoteRecords.map((record) => record.key)
    );
    const localRecordsByKey = new Map(localRecords.map((record) => [record.key, record]));
    const changedRecords = remoteRecords.flatMap((remote) => {
        const local = localRecordsByKey.get(remote.key);
        const merged = local ? mergeTopicRecords(local, remote) : remote;
        return isEqual(merged, local) ? [] : merged;
    });
    if (changedRecords.length === 0) return;

    await upsertRows(
        transaction,
        'topic_records',
        'id',
        changedRecords.map(({ key, name, nameKeys, successor }) => ({
            id: key,
            name: name.value.name,
            created_by: name.value.createdBy,
            name_keys_json: JSON.stringify(nameKeys),
            successor_id: successor?.value ?? null,
        }))
    );
    await insertRows(
        transaction,
        'INSERT OR REPLACE INTO field_versions',
        changedRecords.flatMap(({ key, name, successor }) => [
            createVersionRow('topic', key, 'name', name),
            ...(successor ? [createVersionRow('topic', key, 'successor', successor)] : []),
        ])
    );
    await refreshTopics(transaction);
}
