import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useNextPageLoader } from '@/hooks/use-next-page-loader';
import { useStore } from '@/hooks/use-store';
import { PAGE_SIZE } from '@/stores/db/item-lists';
import { getTrashPage, TRASH_START, type TrashEntry } from '@/stores/db/trash-queries';
import { yieldWhenDue } from '@/utils/time-slicing';

interface TrashEntries {
    /** `undefined` until the first page has been read. */
    entries: TrashEntry[] | undefined;
    loadNextPage(): void;
}

/** Reads the trash a page at a time while the screen has the focus. */
export function useTrashEntries(): TrashEntries {
    const store = useStore();
    const query = useInfiniteQuery({
        queryKey: ['trash'],
        async queryFn({ pageParam }) {
            await yieldWhenDue();
            return getTrashPage(store, pageParam);
        },
        initialPageParam: TRASH_START,
        getNextPageParam: (page) => page[PAGE_SIZE - 1],
        meta: { scopes: ['membership', 'pages'] },
        enabled: useIsFocused(),
        structuralSharing: false,
    });
    const entries = useMemo(() => query.data?.pages.flat(), [query.data]);
    return { entries, loadNextPage: useNextPageLoader(query) };
}
