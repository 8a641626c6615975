import { yieldWhenDue } from '@/utils/time-slicing';

/** Awaiting after every item would cost more than the work on it. */
const BATCH_SIZE = 256;

/** Calls `visitItem` for each of `items` in order, and yields to the UI between batches. */
export async function forEachSliced<Item>(
    items: readonly Item[],
    visitItem: (item: Item) => void
): Promise<void> {
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
        items.slice(startIndex, startIndex + BATCH_SIZE).forEach(visitItem);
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
