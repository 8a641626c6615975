import { MOSAIC_COVER_COUNT } from './label-queries';
import { selectTagLabel } from './tag-label';
import { type RowReader, selectObjects, selectValues } from './transaction';

export const TAG_PAGE_SIZE = 200;

/** Joins tags with their items outside the trash, in the order of label key and sort key. */
export const TAGGED_ITEMS = `tags INDEXED BY tags_by_label
    CROSS JOIN items INDEXED BY items_for_search ON sort_key = item_sort_key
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
        `SELECT json_object('key', label_key, 'label', ${selectTagLabel('tags.label_key')},
            'itemCount', sum(NOT is_archived), 'archivedCount', sum(is_archived)) AS json
         FROM ${TAGGED_ITEMS} AND label_key > ? GROUP BY label_key ORDER BY label_key LIMIT ?`,
        [afterKey, TAG_PAGE_SIZE]
    );
}

/** Returns the newest covers of a tag's items, those of archived items last. */
export async function getTagCoverPaths(reader: RowReader, tagKey: string): Promise<string[]> {
    const selectCoverPaths = (isArchived: 0 | 1, limit: number): Promise<string[]> =>
        selectValues(
            reader,
            `SELECT cover_path AS value FROM ${TAGGED_ITEMS}
             AND label_key = ? AND is_archived = ? AND cover_path IS NOT NULL
             ORDER BY item_sort_key DESC LIMIT ?`,
            [tagKey, isArchived, limit]
        );
    const paths = await selectCoverPaths(0, MOSAIC_COVER_COUNT);
    return [...paths, ...(await selectCoverPaths(1, MOSAIC_COVER_COUNT - paths.length))];
}
