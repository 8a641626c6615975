import { getItem } from '@/stores/db/item-queries';
import type { Item } from '@/stores/db/item-types';
import { useStoreQuery } from './use-store-query';

/** Returns `undefined` while loading and `null` for an item that no longer exists. */
export function useItem(itemId: string): Item | null | undefined {
    return useStoreQuery({
        key: ['item', itemId],
        read: (reader) => getItem(reader, itemId),
        itemId,
    }).data;
}
