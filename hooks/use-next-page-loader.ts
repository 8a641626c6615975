import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Returns a function that appends one page to an infinite query, without cancelling a refetch. */
export function useNextPageLoader<Page>({
    data,
    fetchNextPage,
    hasNextPage,
}: UseInfiniteQueryResult<InfiniteData<Page>>): () => Promise<void> {
    return useCallback(async () => {
        if (!hasNextPage) return;
        // During a refetch, the first call only joins it and adds no page.
        const result = await fetchNextPage({ cancelRefetch: false });
        const hasGrown = result.data?.pages.length !== data?.pages.length;
        if (!hasGrown && result.hasNextPage) await fetchNextPage({ cancelRefetch: false });
    }, [data, fetchNextPage, hasNextPage]);
}
