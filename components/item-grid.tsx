import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
    type ComponentType,
    memo,
    type ReactElement,
    type Ref,
    useCallback,
    useEffect,
    useImperativeHandle,
    useMemo,
    useRef,
    useState,
} from 'react';
import { type LayoutChangeEvent, PixelRatio, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGridPosition } from '@/hooks/use-grid-position';
import { useItemList } from '@/hooks/use-item-list';
import { useVisibleJobPriority } from '@/hooks/use-visible-job-priority';
import { useDrawerScreenWidth, useScreenMargin } from '@/hooks/use-window-size';
import type { ItemFilter } from '@/stores/db/item-lists';
import type { ItemCard } from '@/stores/db/item-types';
import { COLUMN_GAP, ROW_GAP } from '@/theme/layout';
import { getColumnCount } from './grid-columns';
import { ItemCardView } from './item-card/item-card-view';

/**
 * FlashList keeps the first visible row in place when rows are inserted. With this empty row first,
 * a list at its start shows a new save, and a scrolled list does not move.
 */
const START_ROW = { id: 'start', kind: 'start' } as const;
type GridRow = ItemCard | typeof START_ROW;

const CELL_PADDING = COLUMN_GAP / 2;
const styles = StyleSheet.create({
    // Leaves room for the ring around a selected card.
    startRow: { height: 4 },
    cell: { paddingHorizontal: CELL_PADDING, paddingBottom: ROW_GAP },
});

export interface GridCardProps {
    card: ItemCard;
    onOpen(itemId: string): void;
}

const PlainCard = memo(function PlainCard({ card, onOpen }: GridCardProps): ReactElement {
    return <ItemCardView card={card} onPress={() => onOpen(card.id)} />;
});

export interface ItemGridHandle {
    scrollToStart(): void;
}

interface ItemGridProps extends Pick<FlashListProps<GridRow>, 'onScroll'> {
    ref?: Ref<ItemGridHandle>;
    filter: ItemFilter;
    /** Scrolls with the cards. It spans the whole width and brings its own margins. */
    header?: ReactElement;
    /** Shown under `header` when `filter` selects no item. */
    emptyState?: ReactElement;
    /** The height of a bar that floats over the top of the grid. */
    topInset?: number;
    /** Replaces the plain card. It has to be memoized. */
    CardComponent?: ComponentType<GridCardProps>;
}

function isCard(row: GridRow): row is ItemCard {
    return row !== START_ROW;
}

/** The items of `filter` as a masonry grid, read a page at a time. A tap opens the item. */
export function ItemGrid({
    ref,
    filter,
    header,
    emptyState,
    topInset = 0,
    CardComponent = PlainCard,
    onScroll,
}: ItemGridProps): ReactElement {
    const navigation = useAppNavigation();
    const listRef = useRef<FlashListRef<GridRow>>(null);
    const { cards, loadNextPage } = useItemList(filter);
    const rows = useMemo(() => (cards?.length ? [START_ROW, ...cards] : []), [cards]);
    const reportVisibleCards = useVisibleJobPriority();

    const screenWidth = useDrawerScreenWidth();
    const [measuredWidth, setMeasuredWidth] = useState<number>();
    const margin = useScreenMargin();
    const bottomInset = useSafeAreaInsets().bottom;
    const contentWidth = (measuredWidth ?? screenWidth) - 2 * margin;
    const columnCount = getColumnCount(contentWidth, PixelRatio.getFontScale());

    const { scrollToStart, setVisibleIndexes } = useGridPosition(listRef, {
        listKey: JSON.stringify(filter),
        columnCount,
    });
    useImperativeHandle(ref, () => ({ scrollToStart }), [scrollToStart]);

    // Cards read the filter through a ref, so that a keystroke in search does not re-render them.
    const filterRef = useRef(filter);
    useEffect(() => {
        filterRef.current = filter;
    }, [filter]);

    const openItem = useCallback(
        (itemId: string) =>
            navigation.navigate('ItemDetail', { itemId, filter: filterRef.current }),
        [navigation]
    );
    const renderRow = useCallback(
        ({ item: row }: { item: GridRow }) =>
            isCard(row) ? (
                <View style={styles.cell}>
                    <CardComponent card={row} onOpen={openItem} />
                </View>
            ) : (
                <View style={styles.startRow} />
            ),
        [CardComponent, openItem]
    );

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A hidden screen has no size, and its grid has to keep its columns.
        if (layout.width > 0) setMeasuredWidth(layout.width);
    }

    return (
        <View className="flex-1" onLayout={handleLayout}>
            <FlashList
                ref={listRef}
                testID="item-grid"
                masonry
                numColumns={columnCount}
                data={rows}
                renderItem={renderRow}
                keyExtractor={(row) => row.id}
                getItemType={(row) => row.kind}
                overrideItemLayout={(layout, row) => {
                    layout.span = isCard(row) ? 1 : columnCount;
                }}
                ListHeaderComponent={header}
                ListHeaderComponentStyle={{ marginHorizontal: CELL_PADDING - margin }}
                ListEmptyComponent={cards ? emptyState : null}
                contentContainerStyle={{
                    flexGrow: 1,
                    paddingTop: topInset,
                    paddingBottom: bottomInset,
                    paddingHorizontal: margin - CELL_PADDING,
                }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                onScroll={onScroll}
                onEndReached={loadNextPage}
                onEndReachedThreshold={3}
                onViewableItemsChanged={({ viewableItems }) => {
                    setVisibleIndexes(viewableItems.flatMap(({ index }) => index ?? []));
                    reportVisibleCards(viewableItems.map(({ item }) => item).filter(isCard));
                }}
            />
        </View>
    );
}
