import { deleteSearchRows } from './search-index';
import { type RowReader, selectValues, type Transaction } from './transaction';

/** Keys are `time * KEYS_PER_MILLISECOND + sequence`, which is a safe integer until the year 2248. */
const KEYS_PER_MILLISECOND = 1024;
const MAX_TIME = Math.floor(Number.MAX_SAFE_INTEGER / KEYS_PER_MILLISECOND) - 1_000_000;

function getUsedKeyCounts(reader: RowReader, times: readonly number[]): Promise<number[]> {
    return selectValues<number>(
        reader,
        `SELECT coalesce((
            SELECT max(sort_key) - times.value * ${KEYS_PER_MILLISECOND} + 1 FROM items
            WHERE sort_key >= times.value * ${KEYS_PER_MILLISECOND}
              AND sort_key < (times.value + 1) * ${KEYS_PER_MILLISECOND}), 0) AS value
         FROM json_each(?) AS times`,
        [JSON.stringify(times)]
    );
}

/**
 * Returns a free sort key for each of `savedTimes`. Among equal times, a later element gets a higher
 * key; a millisecond that is full overflows into the next.
 */
export async function allocateSortKeys(
    reader: RowReader,
    savedTimes: readonly number[]
): Promise<number[]> {
    const times = savedTimes.map((time) => Math.min(Math.max(time, 0), MAX_TIME));
    const initialCounts = await getUsedKeyCounts(reader, times);
    const usedCounts = new Map(times.map((time, index) => [time, initialCounts[index]]));

    const sortKeys: number[] = [];
    for (const savedTime of times) {
        for (let time = savedTime; ; time += 1) {
            const count = usedCounts.get(time) ?? (await getUsedKeyCounts(reader, [time]))[0] ?? 0;
            usedCounts.set(time, Math.min(count + 1, KEYS_PER_MILLISECOND));
            if (count < KEYS_PER_MILLISECOND) {
                sortKeys.push(time * KEYS_PER_MILLISECOND + count);
                break;
            }
        }
    }
    return sortKeys;
}

/** Moves an item to the list position of `savedTime`. */
export async function updateSortKey(
    transaction: Transaction,
    itemId: string,
    savedTime: number
): Promise<void> {
    const [sortKey = null] = await allocateSortKeys(transaction, [savedTime]);
    await deleteSearchRows(transaction, [itemId]);
    await transaction.runStatement('UPDATE items SET sort_key = ? WHERE id = ?', [sortKey, itemId]);
    transaction.reportChange(['membership', 'search'], [itemId]);
}
