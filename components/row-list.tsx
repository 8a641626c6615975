import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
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

    const listRef = useRef<FlashListRef<Row>>(null);
    useEffect(() => {
        if (scrollKey !== undefined) listRef.current?.scrollToTop({ animated: false });
    }, [scrollKey]);

    return (
        <FlashList
            ref={listRef}
            data={rows}
            numColumns={columnCount}
            keyExtractor={getRowKey}
            renderItem={({ item }) => (
                <View className="grow" style={{ paddingHorizontal: margin }}>
                    {renderRow(item)}
                    <View className="mt-auto h-px bg-border" />
                </View>
            )}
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
