import type { SqlValue } from '@/services/database';
import type { ItemColor } from '@/utils/item-colors';
import type { ItemKind } from '@/utils/item-kinds';
import { CARD_JSON } from './item-queries';
import type { ItemCard } from './item-types';
import { createMatchExpression } from './match-expression';
import { getHeadingToken } from './search-index';
import { TAGGED_ITEMS } from './tag-summaries';
import { type RowReader, selectObjects, selectValues } from './transaction';

export const PAGE_SIZE = 60;

/** `web` includes posts. */
export type KindFilter = Exclude<ItemKind, 'post'>;

/** Selects items outside the trash. An absent property does not restrict the list. */
export interface ItemFilter {
    isArchived?: boolean;
    kind?: KindFilter;
    /** The item has one of these colors. */
    colors?: readonly ItemColor[];
    topicId?: string;
    tagKey?: string;
    /** `createdAt` is at least `start` and less than `end`. */
    createdRange?: { start: number; end: number };
    /** Index tokens that all have to match as prefixes. An empty array matches nothing. */
    searchTokens?: readonly string[];
}

/** A list is one or more sections, each newest first. A search has heading and text matches. */
export interface ListCursor {
    sectionIndex: number;
    sortKey: number;
}

export interface ItemPage {
    cards: ItemCard[];
    nextCursor: ListCursor | null;
}

interface ListSection {
    /** The FROM and WHERE clauses. */
    source: string;
    parameters: SqlValue[];
    sortColumn: string;
}

export const LIST_START: ListCursor = { sectionIndex: 0, sortKey: Number.MAX_SAFE_INTEGER };

function createConditions(filter: ItemFilter): { sql: string; parameters: SqlValue[] } {
    const conditions = ['deleted_at IS NULL'];
    const parameters: SqlValue[] = [];
    function addCondition(sql: string, ...values: SqlValue[]): void {
        conditions.push(sql);
        parameters.push(...values);
    }
    const { isArchived, kind, colors, topicId, tagKey, createdRange } = filter;
    if (isArchived !== undefined) addCondition('is_archived = ?', Number(isArchived));
    if (kind) addCondition('kind_filter = ?', kind);
    if (colors) addCondition(`color IN (${colors.map(() => '?').join(', ')})`, ...colors);
    if (topicId) addCondition('topic_id = ?', topicId);
    if (tagKey) {
        addCondition(
            `EXISTS (SELECT 1 FROM tags INDEXED BY tags_by_label
                     WHERE label_key = ? AND item_sort_key = sort_key AND is_removed = 0)`,
            tagKey
        );
    }
    if (createdRange) {
        addCondition('created_at >= ? AND created_at < ?', createdRange.start, createdRange.end);
    }
    return { sql: conditions.join(' AND '), parameters };
}

function createTagSection(tagKey: string, filter: ItemFilter): ListSection {
    const { sql, parameters } = createConditions(filter);
    return {
        source: `FROM ${TAGGED_ITEMS} AND label_key = ? AND ${sql}`,
        parameters: [tagKey, ...parameters],
        sortColumn: 'item_sort_key',
    };
}

function createBrowseSection(filter: ItemFilter): ListSection {
    if (filter.tagKey) return createTagSection(filter.tagKey, { ...filter, tagKey: undefined });
    const { sql, parameters } = createConditions(filter);
    // The unary plus makes SQLite find a day's few items by date and then sort them.
    const sortColumn = filter.createdRange ? '+sort_key' : 'sort_key';
    return { source: `FROM items WHERE ${sql}`, parameters, sortColumn };
}

function createSearchSection(filter: ItemFilter, matchExpression: string): ListSection {
    const { sql, parameters } = createConditions(filter);
    return {
        source: `FROM item_search
                 CROSS JOIN items INDEXED BY items_for_search ON sort_key = item_search.rowid
                 WHERE item_search MATCH ? AND ${sql}`,
        parameters: [matchExpression, ...parameters],
        sortColumn: 'item_search.rowid',
    };
}

async function createSections(reader: RowReader, filter: ItemFilter): Promise<ListSection[]> {
    if (!filter.searchTokens) return [createBrowseSection(filter)];
    const anywhere = await createMatchExpression(reader, filter.searchTokens);
    const inHeading = await createMatchExpression(reader, filter.searchTokens.map(getHeadingToken));
    return [
        createSearchSection(filter, inHeading),
        createSearchSection(filter, `${anywhere} NOT ${inHeading}`),
    ];
}

/** Returns the page of cards after `cursor`. Its cost does not grow with the depth of `cursor`. */
export async function getItemPage(
    reader: RowReader,
    filter: ItemFilter,
    cursor: ListCursor = LIST_START
): Promise<ItemPage> {
    const cards: ItemCard[] = [];
    for (const [sectionIndex, section] of (await createSections(reader, filter)).entries()) {
        if (sectionIndex < cursor.sectionIndex) continue;
        const { sortKey } = sectionIndex === cursor.sectionIndex ? cursor : LIST_START;
        // Numbers are bound as floats, and FTS5 uses a rowid bound only when it is an integer.
        const sectionCards = await selectObjects<ItemCard>(
            reader,
            `SELECT ${CARD_JSON} AS json ${section.source}
             AND ${section.sortColumn} < CAST(? AS INTEGER)
             ORDER BY ${section.sortColumn} DESC LIMIT ?`,
            [...section.parameters, sortKey, PAGE_SIZE - cards.length]
        );
        cards.push(...sectionCards);
        const lastCard = cards[PAGE_SIZE - 1];
        if (lastCard) return { cards, nextCursor: { sectionIndex, sortKey: lastCard.sortKey } };
    }
    return { cards, nextCursor: null };
}

/** Returns the id of every item in the list, in its order. */
export async function getItemIds(reader: RowReader, filter: ItemFilter): Promise<string[]> {
    let itemIds: string[] = [];
    for (const { source, parameters, sortColumn } of await createSections(reader, filter)) {
        const sql = `SELECT items.id AS value ${source} ORDER BY ${sortColumn} DESC`;
        itemIds = itemIds.concat(await selectValues(reader, sql, parameters));
    }
    return itemIds;
}

/** Returns those of `itemIds` that are deleted, or whose archived state is not `isArchived`. */
export function findUnlistedIds(
    reader: RowReader,
    itemIds: string[],
    isArchived: boolean
): Promise<string[]> {
    const { sql, parameters } = createConditions({ isArchived });
    return selectValues(
        reader,
        `SELECT value FROM json_each(?) AS ids
         WHERE NOT EXISTS (SELECT 1 FROM items WHERE items.id = ids.value AND ${sql})`,
        [JSON.stringify(itemIds), ...parameters]
    );
}

export interface NeighborIds {
    previousIds: string[];
    nextIds: string[];
}

/**
 * Returns up to `limit` ids on each side of `itemId`, in list order. An item that is not in the list
 * is positioned by its sort key in the first section. The cost does not depend on the position.
 */
export async function getNeighborIds(
    reader: RowReader,
    filter: ItemFilter,
    itemId: string,
    limit: number
): Promise<NeighborIds> {
    const keySql = 'SELECT sort_key AS value FROM items WHERE id = ?';
    const [itemKey] = await selectValues<number>(reader, keySql, [itemId]);
    if (itemKey === undefined) return { previousIds: [], nextIds: [] };

    function selectIds(
        section: ListSection,
        operator: '<' | '=' | '>',
        key: number
    ): Promise<string[]> {
        const { source, parameters, sortColumn } = section;
        return selectValues(
            reader,
            `SELECT items.id AS value ${source} AND ${sortColumn} ${operator} CAST(? AS INTEGER)
             ORDER BY ${sortColumn} ${operator === '>' ? 'ASC' : 'DESC'} LIMIT ?`,
            [...parameters, key, limit]
        );
    }

    const sections = await createSections(reader, filter);
    const matches = await Promise.all(sections.map((section) => selectIds(section, '=', itemKey)));
    const itemSectionIndex = Math.max(
        0,
        matches.findIndex((ids) => ids.length > 0)
    );
    const previousIds: string[] = [];
    const nextIds: string[] = [];
    for (const [index, section] of sections.entries()) {
        const isItemSection = index === itemSectionIndex;
        if (index <= itemSectionIndex) {
            const ids = await selectIds(section, '>', isItemSection ? itemKey : -1);
            previousIds.push(...ids.reverse());
        }
        if (index >= itemSectionIndex) {
            const ids = await selectIds(section, '<', isItemSection ? itemKey : LIST_START.sortKey);
            nextIds.push(...ids);
        }
    }
    return { previousIds: previousIds.slice(-limit), nextIds: nextIds.slice(0, limit) };
}

export interface MatchCounts {
    unarchivedCount: number;
    archivedCount: number;
}

/** Counts the matches of `filter` in and outside the archive, whatever its `isArchived`. */
export async function countItems(reader: RowReader, filter: ItemFilter): Promise<MatchCounts> {
    const unrestrictedFilter = { ...filter, isArchived: undefined };
    const { source, parameters } = filter.searchTokens
        ? createSearchSection(
              unrestrictedFilter,
              await createMatchExpression(reader, filter.searchTokens)
          )
        : createBrowseSection(unrestrictedFilter);
    const [counts] = await reader.getRows<MatchCounts>(
        `SELECT total(NOT is_archived) AS unarchivedCount, total(is_archived) AS archivedCount
         ${source}`,
        parameters
    );
    return counts ?? { unarchivedCount: 0, archivedCount: 0 };
}
