import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getItemPage, type ItemFilter, LIST_START } from '@/stores/db/item-lists';
import type { ItemCard } from '@/stores/db/item-types';
import type { ChangeScope } from '@/stores/db/transaction';
import { yieldWhenDue } from '@/utils/time-slicing';
import { ITEM_LIST_KEY } from './query-cache';
import { useNextPageLoader } from './use-next-page-loader';
import { useStore } from './use-store';

/** Long enough to go back to a list, short enough that typing does not fill the cache. */
const UNUSED_LIST_LIFETIME_MS = 30_000;

interface ItemList {
    /** `undefined` until the first page has been read. An unchanged card keeps its identity. */
    cards: ItemCard[] | undefined;
    /** `cards` still belongs to the previous filter. */
    isPreviousFilter: boolean;
    loadNextPage(): void;
}

/** Returns the scopes of the writes that can change which items `filter` selects. */
export function getFilterScopes(filter: ItemFilter): ChangeScope[] {
    const scopes: ChangeScope[] = ['membership'];
    if (filter.kind) scopes.push('pages');
    if (filter.colors) scopes.push('colors');
    if (filter.topicId) scopes.push('topics');
    if (filter.tagKey) scopes.push('tags');
    if (filter.searchTokens) scopes.push('search');
    return scopes;
}

/**
 * Reads a list a page at a time. Each filter has its own cache entry, so the result of an earlier,
 * slower filter never replaces that of a later one.
 */
export function useItemList(filter: ItemFilter): ItemList {
    const store = useStore();
    const query = useInfiniteQuery({
        queryKey: [ITEM_LIST_KEY, filter],
        queryFn: async ({ pageParam }) => {
            if (pageParam !== LIST_START) await yieldWhenDue();
            return getItemPage(store, filter, pageParam);
        },
        initialPageParam: LIST_START,
        getNextPageParam: (page) => page.nextCursor,
        meta: { scopes: getFilterScopes(filter) },
        placeholderData: keepPreviousData,
        // Comparing thousands of cards deeply would take longer than rendering the visible ones.
        structuralSharing: false,
        gcTime: UNUSED_LIST_LIFETIME_MS,
    });
    const { data, isPlaceholderData } = query;
    const cards = useMemo(() => data?.pages.flatMap((page) => page.cards), [data]);
    return { cards, isPreviousFilter: isPlaceholderData, loadNextPage: useNextPageLoader(query) };
}
