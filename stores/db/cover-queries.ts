import { type RowReader, selectValues } from './transaction';

/** Bounds the scan in a large library that has few covers. */
const SCANNED_ITEM_COUNT = 500;

/** Returns up to `limit` covers of the newest items, without screenshots and app icons. */
export function getNewestCoverPaths(reader: RowReader, limit: number): Promise<string[]> {
    return selectValues(
        reader,
        `SELECT cover_path AS value FROM (
            SELECT cover_path, kind, sort_key FROM items
            WHERE deleted_at IS NULL AND is_archived = 0
            ORDER BY sort_key DESC LIMIT ${SCANNED_ITEM_COUNT})
         WHERE cover_path IS NOT NULL AND kind NOT IN ('screenshot', 'app')
         ORDER BY sort_key DESC LIMIT ?`,
        [limit]
    );
}
