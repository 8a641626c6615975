import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowWidth } from '@/hooks/use-window-size';
import {
    measureViewport,
    OFFSET_TOLERANCE,
    type ReaderList,
    scrollToPosition,
} from '@/lib/reader/list-position';
import type { ReaderTypography } from '@/lib/reader/reader-appearance';
import type { Item } from '@/stores/db/item-types';
import { usePositionSaver } from './use-position-saver';

interface ReadingPosition {
    listRef: RefObject<ReaderList | null>;
    /** `false` until the list has scrolled to the stored position. */
    isResumed: boolean;
    handleLoad(): void;
    handleScroll(): void;
}

/** Resumes at the item's position, keeps it when the text reflows, and stores it after a scroll. */
export function useReadingPosition(
    item: Item,
    typography: ReaderTypography,
    onProgressChange: (progress: number) => void
): ReadingPosition {
    const listRef = useRef<ReaderList>(null);
    const anchorRef = useRef({ position: item.readingPosition, offset: 0 });
    const restoreCountRef = useRef(0);
    const [isLoaded, setIsLoaded] = useState(false);
    const [isResumed, setIsResumed] = useState(item.readingPosition === 0);
    const savePosition = usePositionSaver(item.id);
    const windowWidth = useWindowWidth();

    const restorePosition = useEffectEvent(async () => {
        const list = listRef.current;
        const { position } = anchorRef.current;
        if (!list || position === 0) return;
        restoreCountRef.current += 1;
        await scrollToPosition(list, position);
        restoreCountRef.current -= 1;
        anchorRef.current = { position, offset: list.getAbsoluteLastScrollOffset() };
        onProgressChange(measureViewport(list).progress);
        setIsResumed(true);
    });

    // A change of `typography` or `windowWidth` reflows the text.
    useEffect(() => {
        if (isLoaded) void restorePosition();
    }, [isLoaded, typography, windowWidth]);

    function handleScroll(): void {
        const list = listRef.current;
        if (!list || !isLoaded) return;
        const { position, progress } = measureViewport(list);
        onProgressChange(progress);

        const offset = list.getAbsoluteLastScrollOffset();
        // Opening the reader alone must not overwrite another device's newer position.
        const hasMoved = Math.abs(offset - anchorRef.current.offset) >= OFFSET_TOLERANCE;
        if (!hasMoved || !isResumed || restoreCountRef.current > 0) return;
        anchorRef.current = { position, offset };
        savePosition(position);
    }

    return { listRef, isResumed, handleLoad: () => setIsLoaded(true), handleScroll };
}
