import chunk from 'lodash/chunk';
import { splitText } from '@/utils/split-text';
import { createIndexText, splitIntoTokens } from '@/utils/text-folding';
import { yieldWhenDue } from '@/utils/time-slicing';
import { getUrlHost } from '@/utils/url-host';
import {
    IN_JSON_ARRAY,
    insertRows,
    type RowReader,
    selectValues,
    type Transaction,
} from './transaction';

/** A write of several items that exceeds one of these leaves their rows to `indexStaleItems`. */
const IMMEDIATE_LIMITS = { itemCount: 250, textByteCount: 512 * 1024 };
const BATCH_ITEM_COUNT = 50;
/** Reads wait for a batch, and SQLite indexes about one article a millisecond. */
const STALE_BATCH_ITEM_COUNT = 25;
const FOLDED_CHUNK_LENGTH = 8192;

interface SearchDocument {
    sortKey: number;
    url: string | null;
    heading: string;
    body: string;
}

/**
 * Returns the second form in which a token of a title, tag or topic is indexed. Folding removes `§`
 * from all other text. A column filter would instead read every body match of a common word.
 */
export function getHeadingToken(token: string): string {
    return `§${token}`;
}

function createHeadingIndexText(text: string): string {
    const tokens = splitIntoTokens(createIndexText(text));
    return [...tokens, ...tokens.map(getHeadingToken)].join(' ');
}

async function convertInSlices(text: string, convert: (part: string) => string): Promise<string> {
    const parts: string[] = [];
    for (const part of splitText(text, FOLDED_CHUNK_LENGTH)) {
        parts.push(convert(part));
        await yieldWhenDue();
    }
    return parts.join(' ');
}

async function indexItems(transaction: Transaction, itemIds: readonly string[]): Promise<void> {
    // FTS5 flushes a segment whenever a rowid is lower than the previous one.
    const documents = await transaction.getRows<SearchDocument>(
        `SELECT sort_key AS sortKey, url,
            concat_ws(' ', title,
                (SELECT name FROM topics WHERE topics.id = topic_id),
                (SELECT group_concat(label, ' ') FROM tags
                 WHERE tags.item_id = items.id AND is_removed = 0)) AS heading,
            concat_ws(' ', site_name, developer, community, note, ocr_text, body_text) AS body
         FROM items JOIN item_texts ON item_texts.item_id = items.id
         WHERE items.id ${IN_JSON_ARRAY} ORDER BY +sort_key`,
        [JSON.stringify(itemIds)]
    );
    const rows = [];
    for (const { sortKey, url, heading, body } of documents) {
        const headingText = await convertInSlices(heading, createHeadingIndexText);
        const bodyText = await convertInSlices(`${getUrlHost(url)} ${body}`, createIndexText);
        rows.push({ rowid: sortKey, tokens: `${headingText} ${bodyText}` });
    }
    await insertRows(transaction, 'INSERT OR REPLACE INTO item_search', rows);
}

async function canIndexImmediately(
    reader: RowReader,
    itemIds: readonly string[]
): Promise<boolean> {
    if (itemIds.length <= 1) return true;
    if (itemIds.length > IMMEDIATE_LIMITS.itemCount) return false;
    const [textByteCount = 0] = await selectValues<number>(
        reader,
        `SELECT total(octet_length(body_text)) AS value FROM item_texts WHERE item_id ${IN_JSON_ARRAY}`,
        [JSON.stringify(itemIds)]
    );
    return textByteCount <= IMMEDIATE_LIMITS.textByteCount;
}

/** Rewrites the search rows of `itemIds`, or marks them as stale when that would take long. */
export async function updateSearchIndex(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    if (await canIndexImmediately(transaction, itemIds)) {
        for (const batch of chunk(itemIds, BATCH_ITEM_COUNT)) await indexItems(transaction, batch);
        return;
    }
    await transaction.runStatement(
        `INSERT OR IGNORE INTO stale_search_rows SELECT id FROM items WHERE id ${IN_JSON_ARRAY}`,
        [JSON.stringify(itemIds)]
    );
    transaction.reportChange(['staleSearchRows']);
}

/** Rewrites one batch of stale search rows and returns its size; 0 means that none is left. */
export async function indexStaleItems(transaction: Transaction): Promise<number> {
    const rows = await transaction.getRows<{ itemId: string }>(
        `DELETE FROM stale_search_rows
         WHERE item_id IN (SELECT item_id FROM stale_search_rows LIMIT ${STALE_BATCH_ITEM_COUNT})
         RETURNING item_id AS itemId`
    );
    if (rows.length === 0) return 0;
    await indexItems(
        transaction,
        rows.map((row) => row.itemId)
    );
    transaction.reportChange(['search']);
    return rows.length;
}

/** Call before the items are deleted or their sort keys change. */
export async function deleteSearchRows(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    await transaction.runStatement(
        `DELETE FROM item_search
         WHERE rowid IN (SELECT sort_key FROM items WHERE id ${IN_JSON_ARRAY})`,
        [JSON.stringify(itemIds)]
    );
}
