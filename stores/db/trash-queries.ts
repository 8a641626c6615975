import { PAGE_SIZE } from './item-lists';
import { CARD_JSON } from './item-queries';
import type { ItemCard } from './item-types';
import { type RowReader, selectObjects, selectValues } from './transaction';

export interface TrashCursor {
    deletedAt: number;
    /** Orders the items that one action deleted. */
    rowId: number;
}

export interface TrashEntry extends TrashCursor {
    card: ItemCard;
}

export const TRASH_START: TrashCursor = { deletedAt: Number.MAX_SAFE_INTEGER, rowId: 0 };

/** Returns up to `PAGE_SIZE` entries after `cursor`, the most recently deleted first. */
export function getTrashPage(reader: RowReader, cursor: TrashCursor): Promise<TrashEntry[]> {
    return selectObjects(
        reader,
        `SELECT json_object('deletedAt', deleted_at, 'rowId', items.rowid, 'card', ${CARD_JSON}) AS json
         FROM items WHERE deleted_at IS NOT NULL AND (deleted_at, items.rowid) < (?, ?)
         ORDER BY deleted_at DESC, items.rowid DESC LIMIT ?`,
        [cursor.deletedAt, cursor.rowId, PAGE_SIZE]
    );
}

/** Returns up to `limit` ids of items that were deleted at or before `maxDeletedAt`. */
export function getTrashedIds(
    reader: RowReader,
    maxDeletedAt: number,
    limit: number
): Promise<string[]> {
    return selectValues(reader, 'SELECT id AS value FROM items WHERE deleted_at <= ? LIMIT ?', [
        maxDeletedAt,
        limit,
    ]);
}

/** Returns the time of the latest deletion, or `null` for an empty trash. */
export async function getLatestDeletedAt(reader: RowReader): Promise<number | null> {
    const [deletedAt = null] = await selectValues<number | null>(
        reader,
        'SELECT max(deleted_at) AS value FROM items WHERE deleted_at IS NOT NULL'
    );
    return deletedAt;
}
