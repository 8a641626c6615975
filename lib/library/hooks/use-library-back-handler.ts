import { useIsFocused } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useBackHandler } from '@/hooks/use-back-handler';
import { isSelectingAtom, selectedIdsAtom } from '@/lib/library/stores/selection-atoms';
import { searchForAtom } from '@/lib/search/stores/search-atoms';
import { isFiltered, type LibraryView } from './use-library-view';
import { useResetFilters } from './use-reset-filters';

/** Android's back button ends the selection, then the search, then the filters. Sheets go first. */
export function useLibraryBackHandler({ baseFilter, search }: LibraryView): void {
    const isFocused = useIsFocused();
    const isSelecting = useAtomValue(isSelectingAtom);
    const setSelectedIds = useSetAtom(selectedIdsAtom);
    const searchFor = useSetAtom(searchForAtom);
    const resetFilters = useResetFilters();

    useBackHandler(isFocused && (isSelecting || search !== null || isFiltered(baseFilter)), () => {
        if (isSelecting) setSelectedIds(null);
        else if (search) searchFor('');
        else resetFilters();
    });
}
