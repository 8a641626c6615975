import { cleanLabel, getLabelKey } from '@/utils/label-key';
import { recordFieldWrite, SOURCE_RANKS, type WriteSource } from './field-versions';
import { type RowReader, selectValues, type Transaction } from './transaction';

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
        `SELECT id AS value FROM topics WHERE id = ?
         UNION ALL SELECT successor_id FROM topic_aliases WHERE topic_id = ?`,
        [topicId, topicId]
    );
    return resolvedId;
}

async function recordTopicWrite(
    transaction: Transaction,
    topicId: string,
    fieldGroup: 'name' | 'successor',
    source: WriteSource
): Promise<void> {
    await recordFieldWrite(transaction, {
        recordType: 'topic',
        recordIds: [topicId],
        fieldGroup,
        rank: SOURCE_RANKS[source],
    });
    const itemIds = await selectValues(
        transaction,
        'SELECT id AS value FROM items WHERE topic_id = ?',
        [topicId]
    );
    transaction.reportChange(['topics', 'search'], itemIds);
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
        const [successorId] = await selectValues<string | null>(
            transaction,
            'SELECT successor_id AS value FROM topic_aliases WHERE name_key = ?',
            [nameKey]
        );
        if (successorId !== undefined) return successorId;
    }

    const topicId = transaction.createUuid();
    await transaction.runStatement(
        'INSERT INTO topics (id, name, name_key, created_by) VALUES (?, ?, ?, ?)',
        [topicId, cleanLabel(name), nameKey, source]
    );
    await recordTopicWrite(transaction, topicId, 'name', source);
    return topicId;
}

async function addAliasForCurrentName(transaction: Transaction, topicId: string): Promise<void> {
    await transaction.runStatement(
        `INSERT OR IGNORE INTO topic_aliases (topic_id, name_key, successor_id)
         SELECT id, name_key, id FROM topics WHERE id = ?`,
        [topicId]
    );
}

/** Rejects when another topic has `name`; `findTopicByName` tells, so that a merge can be offered. */
export async function renameTopic(
    transaction: Transaction,
    topicId: string,
    name: string
): Promise<void> {
    if (getLabelKey(name) === '') throw new RangeError('name is empty');
    await addAliasForCurrentName(transaction, topicId);
    await transaction.runStatement('UPDATE topics SET name = ?, name_key = ? WHERE id = ?', [
        cleanLabel(name),
        getLabelKey(name),
        topicId,
    ]);
    await recordTopicWrite(transaction, topicId, 'name', 'user');
}

/** Merges a topic into `successorId` or, with `null`, deletes it so that its items have no topic. */
export async function removeTopic(
    transaction: Transaction,
    topicId: string,
    successorId: string | null
): Promise<void> {
    if (successorId === topicId) throw new RangeError(`successorId equals topicId ${topicId}`);
    await addAliasForCurrentName(transaction, topicId);
    await recordTopicWrite(transaction, topicId, 'successor', 'user');
    await transaction.runStatement(
        'UPDATE topic_aliases SET successor_id = ? WHERE successor_id = ?',
        [successorId, topicId]
    );
    // The items get no new versions: every device derives their topic from the alias.
    await transaction.runStatement('UPDATE items SET topic_id = ? WHERE topic_id = ?', [
        successorId,
        topicId,
    ]);
    await transaction.runStatement('DELETE FROM topics WHERE id = ?', [topicId]);
}
