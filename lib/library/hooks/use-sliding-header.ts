import { useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { ItemFilter } from '@/stores/db/item-lists';

/** The header's height on a phone at the default text size, used until it is measured. */
const ESTIMATED_HEIGHT = 156;
/** How far the list has to move against the header's state before the header follows. */
const SCROLL_THRESHOLD = 16;
const SLIDE_DURATION_MS = 200;

interface SlidingHeader {
    height: number;
    style: ReturnType<typeof useAnimatedStyle<{ transform: { translateY: number }[] }>>;
    onLayout(event: LayoutChangeEvent): void;
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/**
 * Slides a header away on scrolling down and back on scrolling up, without a re-render. The header
 * also returns when `filter` changes, because the list does not report every jump to its start.
 */
export function useSlidingHeader(isEnabled: boolean, filter: ItemFilter): SlidingHeader {
    const [height, setHeight] = useState(ESTIMATED_HEIGHT);
    const hiddenFraction = useSharedValue(0);
    const isHiddenRef = useRef(false);
    /** The offset at which the list last moved in the direction that keeps the header as it is. */
    const reversalOffsetRef = useRef(0);

    useEffect(() => {
        isHiddenRef.current = false;
        hiddenFraction.set(0);
    }, [filter, hiddenFraction]);

    const onScroll = useCallback(
        ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
            const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
            // The bounce at the end of the list is not a scroll up.
            const offset = Math.min(contentOffset.y, contentSize.height - layoutMeasurement.height);
            const wasHidden = isHiddenRef.current;
            const distance = (offset - reversalOffsetRef.current) * (wasHidden ? -1 : 1);
            const hasReversed = distance > SCROLL_THRESHOLD;
            if (distance < 0 || hasReversed) reversalOffsetRef.current = offset;

            const isHidden = offset > height && (hasReversed ? !wasHidden : wasHidden);
            if (isHidden === wasHidden) return;
            isHiddenRef.current = isHidden;
            hiddenFraction.set(withTiming(Number(isHidden), { duration: SLIDE_DURATION_MS }));
        },
        [height, hiddenFraction]
    );

    const slideDistance = isEnabled ? height : 0;
    const style = useAnimatedStyle(() => ({
        transform: [{ translateY: -slideDistance * hiddenFraction.get() }],
    }));

    function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        // A hidden screen has no size, and the grid has to keep its position.
        if (layout.height > 0) setHeight(layout.height);
    }

    return { height, style, onLayout, onScroll };
}
