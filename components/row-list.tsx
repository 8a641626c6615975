import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { PixelRatio, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDrawerScreenWidth, useScreenMargin } from '@/hooks/use-window-size';

const MIN_COLUMN_WIDTH = 380;

interface RowListProps<Row> extends Pick<FlashListProps<Row>, 'onEndReached' | 'testID'> {
    /** `undefined` while the rows load. */
    rows: readonly Row[] | undefined;
    getRowKey(row: Row): string;
    renderRow(row: Row): ReactElement;
    header?: ReactElement;
    emptyState: ReactElement;
    /** The list returns to its start when this value changes. */
    scrollKey?: string;
}

/** A virtualized list of separated rows that fills a drawer screen, in columns when it is wide. */
export function RowList<Row>({
    rows,
    getRowKey,
    renderRow,
    header,
    emptyState,
    scrollKey,
    ...listProps
}: RowListProps<Row>): ReactElement {
    const margin = useScreenMargin();
    const paddingBottom = useSafeAreaInsets().bottom + margin;
    const minColumnWidth = MIN_COLUMN_WIDTH * Math.max(1, PixelRatio.getFontScale());
    const columnCount = Math.max(1, Math.floor(useDrawerScreenWidth() / minColumnWidth));

    // With `numColumns`, FlashList keeps a line's old height after a change to one column.
    const lines = useMemo(() => rows && chunk(rows, columnCount), [columnCount, rows]);

    const listRef = useRef<FlashListRef<Row[]>>(null);
    const firstVisibleRowIndexRef = useRef(0);
    useEffect(() => {
        const index = Math.floor(firstVisibleRowIndexRef.current / columnCount);
        if (index > 0) listRef.current?.scrollToIndex({ index, animated: false });
    }, [columnCount]);
    useEffect(() => {
        if (scrollKey !== undefined) listRef.current?.scrollToTop({ animated: false });
    }, [scrollKey]);

    return (
        <FlashList
            ref={listRef}
            data={lines}
            keyExtractor={(line) => line.map(getRowKey).join()}
            renderItem={({ item: line }) => (
                <View className="flex-row">
                    {line.map((row, columnIndex) => (
                        <View
                            key={columnIndex}
                            style={{ width: `${100 / columnCount}%`, paddingHorizontal: margin }}
                        >
                            {renderRow(row)}
                            <View className="mt-auto h-px bg-border" />
                        </View>
                    ))}
                </View>
            )}
            onViewableItemsChanged={({ viewableItems }) => {
                firstVisibleRowIndexRef.current = (viewableItems[0]?.index ?? 0) * columnCount;
            }}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={{ paddingHorizontal: margin }}
            ListEmptyComponent={rows ? emptyState : null}
            // The default would scroll after the first visible row when an edit reorders it.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onEndReachedThreshold={2}
            {...listProps}
        />
    );
}
