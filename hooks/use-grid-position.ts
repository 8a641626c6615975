import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';

interface GridLayout {
    /** Changes when the grid shows another list. */
    listKey: string;
    columnCount: number;
}

interface GridPosition {
    scrollToStart(): void;
    /** Names the row that stays in view when the number of columns changes. */
    setAnchorIndex(rowIndex: number): void;
}

/** Starts a new list at its top, and keeps the user's position when the columns change. */
export function useGridPosition<Row>(
    listRef: RefObject<FlashListRef<Row> | null>,
    { listKey, columnCount }: GridLayout
): GridPosition {
    const anchorIndexRef = useRef(0);
    const previousLayoutRef = useRef({ listKey, columnCount });

    const scrollToStart = useCallback(() => {
        const list = listRef.current;
        anchorIndexRef.current = 0;
        // Unlike scrollToOffset, this call suspends the list's own position keeping.
        list?.scrollToIndex({ index: 0, animated: false, viewOffset: -list.getFirstItemOffset() });
    }, [listRef]);

    useEffect(() => {
        const previousLayout = previousLayoutRef.current;
        previousLayoutRef.current = { listKey, columnCount };
        if (listKey !== previousLayout.listKey) {
            scrollToStart();
        } else if (columnCount !== previousLayout.columnCount && anchorIndexRef.current > 0) {
            listRef.current?.scrollToIndex({ index: anchorIndexRef.current, animated: false });
        }
    }, [columnCount, listKey, listRef, scrollToStart]);

    function setAnchorIndex(rowIndex: number): void {
        anchorIndexRef.current = rowIndex;
    }

    return { scrollToStart, setAnchorIndex };
}
