import { NavigationContainerRefContext } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { use } from 'react';
import { useOpenLibrary } from '@/hooks/use-app-navigation';
import { useShortcut } from '@/hooks/use-shortcut';
import { useAddSheet } from '@/lib/capture/hooks/use-add-sheet';
import { useHasItems } from '@/lib/library/hooks/use-has-items';
import { selectedIdsAtom } from '@/lib/library/stores/selection-atoms';
import { isSearchFocusRequestedAtom } from '@/lib/search/stores/search-atoms';
import { useNewWindowAction } from '@/lib/windows/hooks/use-new-window-action';

/** Handles the shortcuts that work on every screen. */
export function WindowShortcuts(): null {
    const openLibrary = useOpenLibrary();
    const { openAddSheet } = useAddSheet();
    const newWindowAction = useNewWindowAction();
    const setSelectedIds = useSetAtom(selectedIdsAtom);
    const setIsSearchFocusRequested = useSetAtom(isSearchFocusRequestedAtom);
    const hasItems = useHasItems();
    const navigationContainer = use(NavigationContainerRefContext);

    /** A library that is already shown keeps its filters. */
    function showLibrary(): void {
        setSelectedIds(null);
        if (navigationContainer?.getCurrentRoute()?.name !== 'Library') openLibrary();
    }

    useShortcut('search', hasItems, () => {
        showLibrary();
        setIsSearchFocusRequested(true);
    });
    useShortcut('add', true, () => {
        showLibrary();
        void openAddSheet();
    });
    useShortcut('newWindow', newWindowAction !== null, () => newWindowAction?.onPress());
    return null;
}
