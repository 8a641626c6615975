import { getFilterScopes } from '@/hooks/use-item-list';
import { useStoreQuery } from '@/hooks/use-store-query';
import { countItems, type ItemFilter } from '@/stores/db/item-lists';

interface SearchCounts {
    /** The matches in the list that `filter` selects. */
    shownCount: number;
    /** The matches in the archive while the library shows, and the reverse. */
    hiddenCount: number;
}

/** Keeps the previous counts while the next ones are read, so that no row flickers. */
export function useMatchCounts(filter: ItemFilter): SearchCounts | undefined {
    return useStoreQuery({
        key: ['matchCounts', filter],
        async read(reader) {
            const { archivedCount, unarchivedCount } = await countItems(reader, filter);
            return filter.isArchived
                ? { shownCount: archivedCount, hiddenCount: unarchivedCount }
                : { shownCount: unarchivedCount, hiddenCount: archivedCount };
        },
        scopes: getFilterScopes(filter),
        keepsPreviousData: true,
    }).data;
}
