import minBy from 'lodash/minBy';
import { getLabelKey } from '@/utils/label-key';
import { pickVersion } from './merge-records';
import type { TopicRecord } from './sync-records';

/** One topic as the user sees it: every live record that has its name. */
export interface ResolvedTopic {
    /** The key of one of those records. */
    id: string;
    nameKey: string;
    name: TopicRecord['name'];
}

/**
 * Follows the merges from `start` to a live record, or to `null` for a deletion. A merge into a
 * topic that has not arrived has no effect yet. In a cycle of merges, the earliest has none.
 */
function findLiveRecord(
    start: TopicRecord,
    recordsByKey: ReadonlyMap<string, TopicRecord>
): TopicRecord | null {
    const path: TopicRecord[] = [];
    let record = start;
    while (!path.includes(record)) {
        if (!record.successor) return record;
        if (record.successor.value === null) return null;
        const successor = recordsByKey.get(record.successor.value);
        if (!successor) return record;
        path.push(record);
        record = successor;
    }
    const cycle = path.slice(path.indexOf(record));
    return minBy(cycle, ({ successor, key }) => `${successor?.clock} ${key}`) ?? null;
}

export interface TopicResolution {
    topics: ResolvedTopic[];
    /** For each record key, the id of the topic that holds its items, and whether it is live. */
    targets: Map<string, { topicId: string | null; isLive: boolean }>;
}

/** Derives the visible topics from `records`. A topic keeps an id that is among `currentIds`. */
export function resolveTopics(
    records: readonly TopicRecord[],
    currentIds: ReadonlySet<string>
): TopicResolution {
    const recordsByKey = new Map(records.map((record) => [record.key, record]));
    const topicsByNameKey = new Map<string, ResolvedTopic>();
    const topicsByLiveRecord = new Map<TopicRecord | null, ResolvedTopic>();
    for (const record of records) {
        if (findLiveRecord(record, recordsByKey) !== record) continue;
        const nameKey = getLabelKey(record.name.value.name);
        const topic = topicsByNameKey.get(nameKey) ?? {
            id: record.key,
            nameKey,
            name: record.name,
        };
        if (currentIds.has(record.key)) topic.id = record.key;
        topic.name = pickVersion(topic.name, record.name);
        topicsByNameKey.set(nameKey, topic);
        topicsByLiveRecord.set(record, topic);
    }
    const targets: TopicResolution['targets'] = new Map();
    for (const record of records) {
        const topic = topicsByLiveRecord.get(findLiveRecord(record, recordsByKey));
        targets.set(record.key, {
            topicId: topic?.id ?? null,
            isLive: topicsByLiveRecord.has(record),
        });
    }
    return { topics: [...topicsByNameKey.values()], targets };
}
