import { selectObjects } from './item-queries';
import type { RowReader } from './transaction';

export const MOSAIC_COVER_COUNT = 3;

export interface TopicSummary {
    id: string;
    name: string;
    /** Items outside the archive and the trash. */
    itemCount: number;
    archivedCount: number;
    /** The newest covers, up to three. */
    coverPaths: string[];
}

export interface TagCount {
    key: string;
    label: string;
    /** Items that have the tag, archived and trashed ones included. */
    useCount: number;
}

/** Returns every topic, the largest first. */
export function getTopicSummaries(reader: RowReader): Promise<TopicSummary[]> {
    const untrashedItems = 'items WHERE topic_id = topics.id AND deleted_at IS NULL';
    const topicItems = `${untrashedItems} AND is_archived = 0`;
    return selectObjects(
        reader,
        `WITH counted AS MATERIALIZED (
            SELECT id, name, name_key, (SELECT count(*) FROM ${topicItems}) AS item_count FROM topics)
         SELECT json_object('id', id, 'name', name, 'itemCount', item_count,
            'archivedCount', (SELECT count(*) FROM ${untrashedItems} AND is_archived = 1),
            'coverPaths', (
            SELECT json_group_array(cover_path) FROM (
                SELECT cover_path FROM ${topicItems} AND cover_path IS NOT NULL
                ORDER BY sort_key DESC LIMIT ${MOSAIC_COVER_COUNT}))) AS json
         FROM counted AS topics ORDER BY item_count DESC, name_key`
    );
}

/** Returns up to `limit` tags whose key contains `keyPart`: prefix matches first, then by use. */
export function getTagCounts(
    reader: RowReader,
    keyPart: string,
    limit: number
): Promise<TagCount[]> {
    return reader.getRows(
        `SELECT label_key AS key, min(label) AS label, count(*) AS useCount FROM tags
         WHERE is_removed = 0 AND instr(label_key, ?) > 0 GROUP BY label_key
         ORDER BY instr(label_key, ?) > 1, useCount DESC, label_key LIMIT ?`,
        [keyPart, keyPart, limit]
    );
}
