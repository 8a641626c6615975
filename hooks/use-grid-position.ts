import type { FlashListRef } from '@shopify/flash-list';
import { Mutex } from 'async-mutex';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';

interface GridLayout {
    /** Changes when the grid shows another list. */
    listKey: string;
    columnCount: number;
}

interface GridPosition {
    scrollToStart(): void;
    /** Reports the rows in view. One of them stays in view when the number of columns changes. */
    setVisibleIndexes(rowIndexes: readonly number[]): void;
}

/** Starts a new list at its top, and keeps the user's position when the columns change. */
export function useGridPosition<Row>(
    listRef: RefObject<FlashListRef<Row> | null>,
    { listKey, columnCount }: GridLayout
): GridPosition {
    const anchorIndexRef = useRef(0);
    const previousLayoutRef = useRef({ listKey, columnCount });
    // A resize can change the columns several times, and `scrollToIndex` takes several frames.
    const [restoreMutex] = useState(() => new Mutex());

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
            restoreMutex.runExclusive(() =>
                listRef.current?.scrollToIndex({ index: anchorIndexRef.current, animated: false })
            );
        }
    }, [columnCount, listKey, listRef, restoreMutex, scrollToStart]);

    function setVisibleIndexes(rowIndexes: readonly number[]): void {
        const [firstIndex] = rowIndexes;
        if (firstIndex === undefined || restoreMutex.isLocked()) return;
        // An anchor that is still in view stays, so that repeated resizing does not drift upward.
        if (firstIndex === 0 || !rowIndexes.includes(anchorIndexRef.current)) {
            anchorIndexRef.current = firstIndex;
        }
    }

    return { scrollToStart, setVisibleIndexes };
}
