import { selectObjects } from './item-queries';
import { MOSAIC_COVER_COUNT } from './label-queries';
import { type RowReader, selectValues } from './transaction';

export const TAG_PAGE_SIZE = 200;

const TAGGED_ITEMS = `tags INDEXED BY tags_by_label CROSS JOIN items ON items.id = item_id
    WHERE is_removed = 0 AND deleted_at IS NULL`;

export interface TagSummary {
    key: string;
    label: string;
    /** Items outside the archive and the trash. */
    itemCount: number;
    archivedCount: number;
}

/** Returns the next `TAG_PAGE_SIZE` tags after `afterKey` that an item outside the trash has. */
export function getTagSummaryPage(reader: RowReader, afterKey: string): Promise<TagSummary[]> {
    return selectObjects(
        reader,
        `SELECT json_object('key', label_key, 'label', min(label),
            'itemCount', sum(NOT is_archived), 'archivedCount', sum(is_archived)) AS json
         FROM ${TAGGED_ITEMS} AND label_key > ? GROUP BY label_key ORDER BY label_key LIMIT ?`,
        [afterKey, TAG_PAGE_SIZE]
    );
}

/** Returns the newest covers of a tag's items, those of archived items last. */
export function getTagCoverPaths(reader: RowReader, tagKey: string): Promise<string[]> {
    return selectValues(
        reader,
        `SELECT cover_path AS value FROM ${TAGGED_ITEMS} AND label_key = ? AND cover_path IS NOT NULL
         ORDER BY is_archived, sort_key DESC LIMIT ?`,
        [tagKey, MOSAIC_COVER_COUNT]
    );
}
