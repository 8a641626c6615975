import { type RowReader, selectValues } from './transaction';

/** From `start` up to but not including `end`. */
export interface TimeRange {
    start: number;
    end: number;
}

/** Counts the items outside the trash that were created in each of `ranges`. It reads only an index. */
export function countItemsByRange(
    reader: RowReader,
    ranges: readonly TimeRange[]
): Promise<number[]> {
    return selectValues<number>(
        reader,
        `SELECT (SELECT count(*) FROM items WHERE deleted_at IS NULL
                 AND created_at >= ranges.value ->> 'start' AND created_at < ranges.value ->> 'end'
                ) AS value
         FROM json_each(?) AS ranges ORDER BY ranges.key`,
        [JSON.stringify(ranges)]
    );
}

/** Returns the `createdAt` of the oldest item outside the trash, or `null` without one. */
export async function getFirstCreatedAt(reader: RowReader): Promise<number | null> {
    const [createdAt = null] = await selectValues<number | null>(
        reader,
        'SELECT min(created_at) AS value FROM items WHERE deleted_at IS NULL'
    );
    return createdAt;
}

/** Returns the latest `createdAt` before `time` outside the trash, or `null` without one. */
export async function getPreviousCreatedAt(
    reader: RowReader,
    time: number
): Promise<number | null> {
    const [createdAt = null] = await selectValues<number | null>(
        reader,
        'SELECT max(created_at) AS value FROM items WHERE deleted_at IS NULL AND created_at < ?',
        [time]
    );
    return createdAt;
}
