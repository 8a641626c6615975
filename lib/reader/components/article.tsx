import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import type { TextLoadStatus } from '@/lib/reader/hooks/use-full-text';
import { useReadingPosition } from '@/lib/reader/hooks/use-reading-position';
import type { ReaderTypography } from '@/lib/reader/reader-appearance';
import type { ReaderRow } from '@/lib/reader/reader-rows';
import type { Item } from '@/stores/db/item-types';
import { ArticleFooter } from './article-footer';
import { ArticleHeader } from './article-header';
import { BlockRow } from './block-row';

/** Rows and their images are prepared about one screen ahead. */
const DRAW_DISTANCE = 800;

interface ArticleProps {
    item: Item;
    rows: ReaderRow[];
    status: TextLoadStatus;
    typography: ReaderTypography;
    onProgressChange(progress: number): void;
}

export function Article({
    item,
    rows,
    status,
    typography,
    onProgressChange,
}: ArticleProps): ReactElement {
    const position = useReadingPosition(item, typography, onProgressChange);
    const renderRow = useCallback(
        ({ item: row }: { item: ReaderRow }) => (
            <BlockRow itemId={item.id} row={row} typography={typography} />
        ),
        [item.id, typography]
    );

    return (
        <View className="flex-1" style={{ opacity: position.isResumed ? 1 : 0 }}>
            <FlashList
                ref={position.listRef}
                testID="article"
                data={rows}
                renderItem={renderRow}
                keyExtractor={(_, index) => String(index)}
                getItemType={(row) => row.block.type}
                drawDistance={DRAW_DISTANCE}
                ListHeaderComponent={<ArticleHeader item={item} typography={typography} />}
                ListFooterComponent={
                    <ArticleFooter item={item} status={status} typography={typography} />
                }
                onLoad={position.handleLoad}
                onScroll={position.handleScroll}
            />
        </View>
    );
}
