import { yieldWhenDue } from '@/utils/time-slicing';

/** Awaiting after every item would cost more than the work on it. */
const DEFAULT_BATCH_SIZE = 256;

/** Calls `visitItem` for each of `items` in order, and yields to the UI between batches. */
export async function forEachSliced<Item>(
    items: readonly Item[],
    visitItem: (item: Item) => void,
    batchSize = DEFAULT_BATCH_SIZE
): Promise<void> {
    for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
        items.slice(startIndex, startIndex + batchSize).forEach(visitItem);
        await yieldWhenDue();
    }
}

export async function filterSliced<Item>(
    items: readonly Item[],
    isMatch: (item: Item) => boolean
): Promise<Item[]> {
    const matches: Item[] = [];
    await forEachSliced(items, (item) => {
        if (isMatch(item)) matches.push(item);
    });
    return matches;
}

/** Returns the item with the highest score. Of equal elements, the last is the innermost. */
export async function findHighestScoring<Item>(
    items: readonly Item[],
    getScore: (item: Item) => number
): Promise<Item | undefined> {
    let bestItem: Item | undefined;
    let bestScore = Number.NEGATIVE_INFINITY;
    await forEachSliced(items, (item) => {
        const score = getScore(item);
        if (score < bestScore) return;
        bestItem = item;
        bestScore = score;
    });
    return bestItem;
}
