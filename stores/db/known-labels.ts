/** What classification reads of the library's topics and tags. No query scans all tags. */
import type { WriteSource } from './field-versions';
import { selectTagLabel } from './tag-label';
import { IN_JSON_ARRAY, type RowReader, selectValues } from './transaction';

const RECENT_ITEM_COUNT = 200;

export interface ItemTag {
    key: string;
    label: string;
    source: WriteSource;
    isRemoved: 0 | 1;
}

/** Returns the item's tags, removed ones included. */
export function getItemTags(reader: RowReader, itemId: string): Promise<ItemTag[]> {
    return reader.getRows(
        `SELECT label_key AS key, label, source, is_removed AS isRemoved FROM tags WHERE item_id = ?`,
        [itemId]
    );
}

/** Returns up to `limit` topic names: those with one of `preferredKeys`, then the largest. */
export function getTopicNames(
    reader: RowReader,
    preferredKeys: readonly string[],
    limit: number
): Promise<string[]> {
    return selectValues(
        reader,
        `SELECT name AS value FROM topics
         ORDER BY name_key ${IN_JSON_ARRAY} DESC,
            (SELECT total(item_count) FROM item_counts WHERE topic_id = topics.id) DESC, name_key
         LIMIT ?`,
        [JSON.stringify(preferredKeys), limit]
    );
}

/** Returns up to `limit` labels of the tags with one of `keys`, the most used first. */
export function getTagLabels(
    reader: RowReader,
    keys: readonly string[],
    limit: number
): Promise<string[]> {
    return selectValues(
        reader,
        `SELECT ${selectTagLabel('tag_counts.label_key')} AS value FROM tag_counts
         WHERE label_key ${IN_JSON_ARRAY} ORDER BY use_count DESC, label_key LIMIT ?`,
        [JSON.stringify(keys), limit]
    );
}

/** Returns up to `limit` labels of the tags that the newest tagged items use most. */
export function getRecentTagLabels(reader: RowReader, limit: number): Promise<string[]> {
    return selectValues(
        reader,
        `SELECT min(label) AS value FROM tags WHERE +is_removed = 0 AND item_id IN (
            SELECT id FROM items WHERE EXISTS (SELECT 1 FROM tags WHERE item_id = items.id)
            ORDER BY sort_key DESC LIMIT ${RECENT_ITEM_COUNT})
         GROUP BY label_key ORDER BY count(*) DESC, label_key LIMIT ?`,
        [limit]
    );
}

/**
 * Returns what the user renamed the tag `key` to across the library, '' after its deletion, and
 * `null` when neither happened or the user has added the tag again.
 */
export async function getTagReplacement(reader: RowReader, key: string): Promise<string | null> {
    const [replacement = null] = await selectValues(
        reader,
        `SELECT iif(
            EXISTS (SELECT 1 FROM tags WHERE label_key = ? AND is_removed = 0 AND source = 'user'),
            NULL, replaced_by) AS value
         FROM tags CROSS JOIN field_versions
            ON record_type = 'item' AND record_id = item_id AND field_group = 'tag:' || label_key
         WHERE label_key = ? AND replaced_by IS NOT NULL
         ORDER BY clock DESC LIMIT 1`,
        [key, key]
    );
    return replacement;
}
