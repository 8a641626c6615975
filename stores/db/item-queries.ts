import compact from 'lodash/compact';
import { BLOCK_BATCH_SIZE, type ContentBlock, contentBlockSchema } from '@/utils/content-blocks';
import { yieldWhenDue } from '@/utils/time-slicing';
import { getUrlHost } from '@/utils/url-host';
import { ATTACHMENTS_JSON, COVER_JSON } from './item-json';
import type { Item, ItemCard } from './item-types';
import { IN_JSON_ARRAY, type RowReader, selectObjects, toJsonBoolean } from './transaction';

const EXCERPT_LENGTH = 400;

/** The arguments of `json_object` that build an `ItemCard` from a row of `items`. */
const CARD_PROPERTIES = `
    'id', items.id, 'sortKey', sort_key, 'kind', kind, 'title', title, 'titleSource', title_source,
    'url', url, 'siteName', site_name, 'developer', developer, 'community', community,
    'color', color, 'isArchived', ${toJsonBoolean('is_archived')},
    'createdAt', created_at, 'deletedAt', deleted_at, 'pageStatus', page_status,
    'cover', ${COVER_JSON},
    'excerpt', iif(kind = 'text',
        (SELECT substr(body_text, 1, ${EXCERPT_LENGTH}) FROM item_texts WHERE item_id = items.id),
        NULL),
    'attachmentCount', (SELECT count(*) FROM attachments WHERE item_id = items.id),
    'tags', (SELECT json_group_array(label ORDER BY position, label_key) FROM tags
             WHERE item_id = items.id AND is_removed = 0)`;

const DETAIL_PROPERTIES = `
    'note', note, 'ocrText', ocr_text, 'topicId', topic_id, 'topicSource', topic_source,
    'topicName', (SELECT name FROM topics WHERE topics.id = topic_id),
    'language', language, 'lastSavedAt', last_saved_at, 'updatedAt', updated_at,
    'fetchedAt', fetched_at, 'wordCount', word_count, 'readingPosition', reading_position,
    'ocrStatus', ocr_status, 'sortStatus', sort_status,
    'attachments', ${ATTACHMENTS_JSON}`;

/** An SQL expression for the JSON of the current `items` row's `ItemCard`. */
export const CARD_JSON = `json_object(${CARD_PROPERTIES})`;

/** Returns the cards of the existing items among `itemIds`, in the order of `itemIds`. */
export function getItemCards(reader: RowReader, itemIds: readonly string[]): Promise<ItemCard[]> {
    return selectObjects(
        reader,
        `SELECT ${CARD_JSON} AS json
         FROM json_each(?) AS ids CROSS JOIN items ON items.id = ids.value`,
        [JSON.stringify(itemIds)]
    );
}

/** Returns the existing items among `itemIds`, trashed ones included, in the order of `itemIds`. */
export function getItems(reader: RowReader, itemIds: readonly string[]): Promise<Item[]> {
    return selectObjects(
        reader,
        `SELECT json_object(${CARD_PROPERTIES}, ${DETAIL_PROPERTIES}) AS json
         FROM json_each(?) AS ids
         CROSS JOIN items ON items.id = ids.value
         CROSS JOIN item_texts ON item_texts.item_id = items.id`,
        [JSON.stringify(itemIds)]
    );
}

export async function getItem(reader: RowReader, itemId: string): Promise<Item | null> {
    const [item] = await getItems(reader, [itemId]);
    return item ?? null;
}

/** Returns a page's plain text or a text item's text. */
export async function getItemText(reader: RowReader, itemId: string): Promise<string | null> {
    const [row] = await reader.getRows<{ bodyText: string | null }>(
        'SELECT body_text AS bodyText FROM item_texts WHERE item_id = ?',
        [itemId]
    );
    return row?.bodyText ?? null;
}

/** SQLite splits the blocks into batches, so that parsing a long page does not stall the UI. */
export async function getItemBlocks(reader: RowReader, itemId: string): Promise<ContentBlock[]> {
    const rows = await reader.getRows<{ json: string }>(
        `SELECT json_group_array(json(value) ORDER BY key) AS json
         FROM item_texts, json_each(blocks_json) WHERE item_id = ? AND type = 'object'
         GROUP BY key / ${BLOCK_BATCH_SIZE} ORDER BY key / ${BLOCK_BATCH_SIZE}`,
        [itemId]
    );
    const blocks: ContentBlock[] = [];
    for (const row of rows) {
        // Sync stores blocks unchecked, and a newer version may add types.
        const values: unknown[] = JSON.parse(row.json);
        blocks.push(...values.flatMap((value) => contentBlockSchema.safeParse(value).data ?? []));
        await yieldWhenDue();
    }
    return blocks;
}

/** Maps each of `linkKeys` that is already saved, in the trash too, to its item's id. */
export async function findItemIdsByLinkKey(
    reader: RowReader,
    linkKeys: readonly string[]
): Promise<Map<string, string>> {
    const rows = await reader.getRows<{ linkKey: string; id: string }>(
        `SELECT link_key AS linkKey, id FROM items WHERE link_key ${IN_JSON_ARRAY}`,
        [JSON.stringify(linkKeys)]
    );
    return new Map(rows.map(({ linkKey, id }) => [linkKey, id]));
}

export interface LibraryCounts {
    libraryCount: number;
    archiveCount: number;
    trashCount: number;
}

export async function getLibraryCounts(reader: RowReader): Promise<LibraryCounts> {
    const [counts] = await reader.getRows<LibraryCounts>(
        `SELECT total(item_count) FILTER (WHERE list = 'library') AS libraryCount,
            total(item_count) FILTER (WHERE list = 'archive') AS archiveCount,
            total(item_count) FILTER (WHERE list = 'trash') AS trashCount
         FROM item_counts`
    );
    return counts ?? { libraryCount: 0, archiveCount: 0, trashCount: 0 };
}

/** Returns the searched texts that a card may not show, in the order that snippets prefer. */
export async function getSearchedTexts(reader: RowReader, itemId: string): Promise<string[]> {
    const [row] = await reader.getRows<Record<string, string | null>>(
        `SELECT note, ocr_text, body_text, site_name, url,
            (SELECT name FROM topics WHERE id = topic_id) AS topic
         FROM items JOIN item_texts ON item_id = items.id WHERE items.id = ?`,
        [itemId]
    );
    if (!row) return [];
    const host = getUrlHost(row.url ?? null);
    return compact([row.note, row.ocr_text, row.body_text, row.topic, row.site_name, host]);
}
