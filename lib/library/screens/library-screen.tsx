import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ItemGrid, type ItemGridHandle } from '@/components/item-grid';
import { Screen } from '@/components/ui/screen';
import { useIsTyping } from '@/hooks/use-is-typing';
import { useIsWideWindow, useScreenMargin } from '@/hooks/use-window-size';
import { AddSheet } from '@/lib/capture/components/add-sheet';
import { LibraryCard } from '@/lib/library/components/library-card';
import { LibraryEmptyState } from '@/lib/library/components/library-empty-state';
import { LibraryHeader } from '@/lib/library/components/library-header';
import { LibraryNotices } from '@/lib/library/components/library-notices';
import { SelectionActions } from '@/lib/library/components/selection-actions';
import { SelectionHeader } from '@/lib/library/components/selection-header';
import { useHasItems } from '@/lib/library/hooks/use-has-items';
import { useLibraryBackHandler } from '@/lib/library/hooks/use-library-back-handler';
import { isFiltered, useLibraryView } from '@/lib/library/hooks/use-library-view';
import { useResetFilters } from '@/lib/library/hooks/use-reset-filters';
import { useSelectionPruning } from '@/lib/library/hooks/use-selection-pruning';
import { useSlidingHeader } from '@/lib/library/hooks/use-sliding-header';
import { isArchiveShownAtom } from '@/lib/library/stores/filter-atoms';
import { isSelectingAtom } from '@/lib/library/stores/selection-atoms';
import { SearchSummary } from '@/lib/search/components/search-summary';
import { SearchWordsContext } from '@/lib/search/hooks/use-card-matches';

const styles = StyleSheet.create({
    header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 10 },
});

export function LibraryScreen(): ReactElement {
    const { view, shownView } = useLibraryView();
    useLibraryBackHandler(view);
    useSelectionPruning();
    const gridRef = useRef<ItemGridHandle>(null);
    const isWideWindow = useIsWideWindow();
    const isTyping = useIsTyping();
    const header = useSlidingHeader(!isWideWindow && !isTyping, view.filter);
    const paddingHorizontal = useScreenMargin();
    const resetFilters = useResetFilters();
    const isSelecting = useAtomValue(isSelectingAtom);
    const setIsArchiveShown = useSetAtom(isArchiveShownAtom);
    const hasItems = useHasItems();
    const { search, baseFilter, filter } = shownView;

    function showNewSave(): void {
        resetFilters();
        gridRef.current?.scrollToStart();
    }

    const gridHeader = (
        <View style={{ paddingHorizontal, pointerEvents: isSelecting ? 'none' : 'auto' }}>
            {search ? (
                <SearchSummary
                    search={search}
                    baseFilter={baseFilter}
                    filter={filter}
                    onToggleArchive={() => setIsArchiveShown(!filter.isArchived)}
                />
            ) : (
                <LibraryNotices />
            )}
        </View>
    );

    return (
        <Screen>
            <View className="flex-1 overflow-hidden">
                {isSelecting && <SelectionHeader filter={view.filter} />}
                <Animated.View style={[styles.header, header.style]} onLayout={header.onLayout}>
                    <View className="bg-background">
                        <LibraryHeader
                            hasFilters={
                                hasItems || view.search !== null || isFiltered(view.baseFilter)
                            }
                        />
                    </View>
                </Animated.View>
                <SearchWordsContext value={search?.words}>
                    <ItemGrid
                        ref={gridRef}
                        filter={view.filter}
                        CardComponent={LibraryCard}
                        topInset={header.height}
                        header={gridHeader}
                        emptyState={<LibraryEmptyState view={shownView} />}
                        onScroll={header.onScroll}
                    />
                </SearchWordsContext>
            </View>
            <SelectionActions />
            <AddSheet onSaved={showNewSave} />
        </Screen>
    );
}
