import union from 'lodash/union';
import { cleanLabel, getLabelKey } from '@/utils/label-key';
import { yieldWhenDue } from '@/utils/time-slicing';
import type { CompleteTopic } from './export-queries';
import { createClockValue } from './hybrid-clock';
import { enqueueRecords } from './sync/pending-records';
import type { TopicRecord } from './sync/sync-records';
import { applyTopicRecords, readTopicRecords } from './sync/topic-records';
import { findTopicByName, findTopicIdByFormerName } from './topics';
import type { RowReader, Transaction } from './transaction';

/** A topic is not restored when it is known here, or when the user has given up its name here. */
async function canRestoreTopic(reader: RowReader, { id, name }: CompleteTopic): Promise<boolean> {
    if (getLabelKey(name) === '') return false;
    if ((await readTopicRecords(reader, [id])).length > 0) return false;
    if (await findTopicByName(reader, name)) return true;
    return (await findTopicIdByFormerName(reader, name)) === undefined;
}

function createTopicRecord(topic: CompleteTopic, replicaId: string): TopicRecord {
    const { id, name, createdBy, nameKeys, isDeleted } = topic;
    const lowestVersion = { rank: 0, clock: createClockValue(0, replicaId, null) };
    return {
        type: 'topic',
        key: id,
        name: { ...lowestVersion, value: { name: cleanLabel(name), createdBy } },
        nameKeys: union(nameKeys, [getLabelKey(name)]),
        successor: isDeleted ? { ...lowestVersion, value: null } : null,
    };
}

/**
 * Adds a backup's topics under their own ids and with the lowest version. A rename, merge or
 * deletion on another device therefore applies to them when it arrives.
 */
export async function restoreTopics(
    transaction: Transaction,
    topics: readonly CompleteTopic[]
): Promise<void> {
    const records: TopicRecord[] = [];
    for (const topic of topics) {
        if (await canRestoreTopic(transaction, topic)) {
            records.push(createTopicRecord(topic, transaction.replicaId));
        }
        await yieldWhenDue();
    }
    await applyTopicRecords(transaction, records);
    const topicIds = records.map((record) => record.key);
    await enqueueRecords(transaction, 'topic', topicIds);
}
