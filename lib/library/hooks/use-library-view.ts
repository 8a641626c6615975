import { useAtomValue, useSetAtom } from 'jotai';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useRouteParams } from '@/hooks/use-app-navigation';
import { useItemList } from '@/hooks/use-item-list';
import { isArchiveShownAtom, kindFilterAtom } from '@/lib/library/stores/filter-atoms';
import { selectedIdsAtom } from '@/lib/library/stores/selection-atoms';
import { type ActiveSearch, useActiveSearch } from '@/lib/search/hooks/use-active-search';
import { searchForAtom } from '@/lib/search/stores/search-atoms';
import type { ItemFilter } from '@/stores/db/item-lists';

export interface LibraryView {
    /** The route's topic, tag or color, the kind chip and the archive toggle. */
    baseFilter: ItemFilter;
    search: ActiveSearch | null;
    /** `baseFilter` narrowed by `search`. */
    filter: ItemFilter;
}

/** Whether `baseFilter` selects anything other than the whole library. */
export function isFiltered(baseFilter: ItemFilter): boolean {
    return Object.values(baseFilter).some(Boolean);
}

function applySearch(baseFilter: ItemFilter, search: ActiveSearch | null): ItemFilter {
    const filter = { ...baseFilter, ...search?.filter };
    const typedColors = search?.filter.colors;
    if (baseFilter.colors && typedColors) {
        filter.colors = baseFilter.colors.filter((color) => typedColors.includes(color));
    }
    return filter;
}

/** Every navigation to the library has new params, and starts from what they say. */
function useResetOnNavigation(): void {
    const params = useRouteParams<'Library'>();
    const searchFor = useSetAtom(searchForAtom);
    const setKind = useSetAtom(kindFilterAtom);
    const setIsArchiveShown = useSetAtom(isArchiveShownAtom);
    const setSelectedIds = useSetAtom(selectedIdsAtom);
    useLayoutEffect(() => {
        searchFor(params?.query ?? '');
        setKind(undefined);
        setIsArchiveShown(params?.isArchived ?? false);
        setSelectedIds(null);
    }, [params, searchFor, setIsArchiveShown, setKind, setSelectedIds]);
}

/**
 * Returns the view that the user asked for, and the one whose items are on screen. They differ
 * while a list is read; highlights, counts and empty states follow `shownView`.
 */
export function useLibraryView(): { view: LibraryView; shownView: LibraryView } {
    useResetOnNavigation();
    const { topicId, tagKey, color } = useRouteParams<'Library'>() ?? {};
    const kind = useAtomValue(kindFilterAtom);
    const isArchived = useAtomValue(isArchiveShownAtom);
    const search = useActiveSearch();

    const view = useMemo(() => {
        const baseFilter = { isArchived, kind, topicId, tagKey, colors: color && [color] };
        return { baseFilter, search, filter: applySearch(baseFilter, search) };
    }, [color, isArchived, kind, search, tagKey, topicId]);

    const { isPreviousFilter } = useItemList(view.filter);
    const [shownView, setShownView] = useState(view);
    if (!isPreviousFilter && shownView !== view) setShownView(view);
    return { view, shownView };
}
