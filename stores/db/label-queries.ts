import { selectTagLabel } from './tag-label';
import type { RowReader } from './transaction';
import { selectObjects } from './transaction';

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
    const selectCount = (list: 'library' | 'archive'): string =>
        `(SELECT coalesce(sum(item_count), 0) FROM item_counts
          WHERE topic_id = topics.id AND list = '${list}')`;
    return selectObjects(
        reader,
        `SELECT json_object('id', id, 'name', name,
            'itemCount', ${selectCount('library')}, 'archivedCount', ${selectCount('archive')},
            'coverPaths', (SELECT json_group_array(cover_path) FROM (
                SELECT cover_path FROM items
                WHERE topic_id = topics.id AND deleted_at IS NULL AND is_archived = 0
                    AND cover_path IS NOT NULL
                ORDER BY sort_key DESC LIMIT ${MOSAIC_COVER_COUNT}))) AS json
         FROM topics ORDER BY ${selectCount('library')} DESC, name_key`
    );
}

/** Returns up to `limit` tags whose key contains `keyPart`: prefix matches first, then by use. */
export function getTagCounts(
    reader: RowReader,
    keyPart: string,
    limit: number
): Promise<TagCount[]> {
    return reader.getRows(
        `SELECT label_key AS key, ${selectTagLabel('counts.label_key')} AS label, use_count AS useCount
         FROM (SELECT *, instr(label_key, ?) AS match_position FROM tag_counts WHERE match_position > 0
               ORDER BY match_position > 1, use_count DESC, label_key LIMIT ?) AS counts
         ORDER BY match_position > 1, use_count DESC, label_key`,
        [keyPart, limit]
    );
}
