import { useStoreQuery } from '@/hooks/use-store-query';
import { getItemCards } from '@/stores/db/item-queries';

/** Whether the item is in the trash or purged. */
export function useIsItemDeleted(itemId: string): boolean {
    const { data, isFetching } = useStoreQuery({
        key: ['isItemDeleted', itemId],
        async read(reader) {
            const [card] = await getItemCards(reader, [itemId]);
            return card?.deletedAt !== null;
        },
        itemId,
    });
    // While it is read again, the cached result may predate a restore.
    return data === true && !isFetching;
}
