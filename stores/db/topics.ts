import { cleanLabel, getLabelKey } from '@/utils/label-key';
import { recordFieldWrite, SOURCE_RANKS, type WriteSource } from './field-versions';
import { refreshTopics } from './sync/topic-records';
import { IN_JSON_ARRAY, type RowReader, selectValues, type Transaction } from './transaction';

export interface Topic {
    id: string;
    name: string;
}

export async function getTopic(reader: RowReader, topicId: string): Promise<Topic | null> {
    const [topic] = await reader.getRows<Topic>('SELECT id, name FROM topics WHERE id = ?', [
        topicId,
    ]);
    return topic ?? null;
}

/** Returns the topic whose name has the same label key as `name`. */
export async function findTopicByName(reader: RowReader, name: string): Promise<Topic | null> {
    const [topic] = await reader.getRows<Topic>('SELECT id, name FROM topics WHERE name_key = ?', [
        getLabelKey(name),
    ]);
    return topic ?? null;
}

/** Returns `topicId`, the topic that it was merged into, or `null` after its deletion. */
export async function resolveTopicId(reader: RowReader, topicId: string): Promise<string | null> {
    const [resolvedId = null] = await selectValues<string | null>(
        reader,
        'SELECT resolved_id AS value FROM topic_records WHERE id = ?',
        [topicId]
    );
    return resolvedId;
}

/**
 * Returns the topic that took over from one called `name`: `null` after a deletion, and `undefined`
 * when no topic has had that name.
 */
export async function findTopicIdByFormerName(
    reader: RowReader,
    name: string
): Promise<string | null | undefined> {
    const [topicId] = await selectValues<string | null>(
        reader,
        `SELECT resolved_id AS value FROM topic_records, json_each(name_keys_json) AS name_key
         WHERE name_key.value = ? ORDER BY resolved_id IS NULL, topic_records.id LIMIT 1`,
        [getLabelKey(name)]
    );
    return topicId;
}

/**
 * Returns the id of the topic called `name`, creating it if needed, or `null` for an empty name.
 * With `source` `auto`, a name that the user renamed, merged or deleted is not created again: the
 * result is its successor, or `null`.
 */
export async function findOrCreateTopic(
    transaction: Transaction,
    name: string,
    source: WriteSource
): Promise<string | null> {
    const nameKey = getLabelKey(name);
    if (nameKey === '') return null;
    const existingTopic = await findTopicByName(transaction, name);
    if (existingTopic) return existingTopic.id;

    if (source === 'auto') {
        const successorId = await findTopicIdByFormerName(transaction, name);
        if (successorId !== undefined) return successorId;
    }

    const topicId = transaction.createUuid();
    await transaction.runStatement(
        'INSERT INTO topics (id, name, name_key, created_by) VALUES (?, ?, ?, ?)',
        [topicId, cleanLabel(name), nameKey, source]
    );
    await transaction.runStatement(
        `INSERT INTO topic_records (id, name, created_by, name_keys_json, resolved_id, is_live)
         SELECT id, name, created_by, json_array(name_key), id, 1 FROM topics WHERE id = ?`,
        [topicId]
    );
    await recordFieldWrite(transaction, {
        recordType: 'topic',
        recordIds: [topicId],
        fieldGroup: 'name',
        rank: SOURCE_RANKS[source],
    });
    transaction.reportChange(['topics']);
    return topicId;
}

/**
 * Versions a user's write to a topic, and returns the JSON array of the records to update. A topic
 * has several when devices created the same name independently.
 */
async function recordTopicWrite(
    transaction: Transaction,
    topicId: string,
    fieldGroup: 'name' | 'successor'
): Promise<string> {
    const recordIds = await selectValues(
        transaction,
        'SELECT id AS value FROM topic_records WHERE resolved_id = ? AND is_live',
        [topicId]
    );
    const rank = SOURCE_RANKS.user;
    await recordFieldWrite(transaction, { recordType: 'topic', recordIds, fieldGroup, rank });
    return JSON.stringify(recordIds);
}

/** Rejects when another topic has `name`; `findTopicByName` tells, so that a merge can be offered. */
export async function renameTopic(
    transaction: Transaction,
    topicId: string,
    name: string
): Promise<void> {
    const nameKey = getLabelKey(name);
    if (nameKey === '') throw new RangeError('name is empty');
    const sameNameTopic = await findTopicByName(transaction, name);
    if (sameNameTopic && sameNameTopic.id !== topicId) {
        throw new RangeError(`name belongs to the topic ${sameNameTopic.id}`);
    }
    await transaction.runStatement(
        `UPDATE topic_records SET name = ?, name_keys_json = (
            SELECT json_group_array(value)
            FROM (SELECT value FROM json_each(name_keys_json) UNION SELECT ?))
         WHERE id ${IN_JSON_ARRAY}`,
        [cleanLabel(name), nameKey, await recordTopicWrite(transaction, topicId, 'name')]
    );
    await refreshTopics(transaction);
}

/**
 * Merges a topic into `successorId` or, with `null`, deletes it so that its items have no topic.
 * The items get no new versions: every device derives their topic from the successor.
 */
export async function removeTopic(
    transaction: Transaction,
    topicId: string,
    successorId: string | null
): Promise<void> {
    if (successorId === topicId) throw new RangeError(`successorId equals topicId ${topicId}`);
    await transaction.runStatement(
        `UPDATE topic_records SET successor_id = ? WHERE id ${IN_JSON_ARRAY}`,
        [successorId, await recordTopicWrite(transaction, topicId, 'successor')]
    );
    await refreshTopics(transaction);
}
