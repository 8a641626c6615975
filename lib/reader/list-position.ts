/** Converts between a list's scroll offsets and reading positions. */
import type { FlashListRef } from '@shopify/flash-list';
import type { ReaderRow } from './reader-rows';
import { findRowLocation, getReadingPosition, getReadingProgress } from './reading-position';

/** A smaller difference between two scroll offsets is rounding. */
export const OFFSET_TOLERANCE = 4;
const MAX_SCROLL_ATTEMPT_COUNT = 3;

export type ReaderList = FlashListRef<ReaderRow>;

/** `offset` is a scroll offset in or beyond the row at `index`. */
function getPositionAt(list: ReaderList, index: number, offset: number): number {
    const layout = list.getLayout(index);
    if (!layout?.height) return 0;
    const fraction = (offset - list.getFirstItemOffset() - layout.y) / layout.height;
    return getReadingPosition(list.props.data ?? [], { index, fraction });
}

export function measureViewport(list: ReaderList): { position: number; progress: number } {
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const topOffset = list.getAbsoluteLastScrollOffset();
    const bottomOffset = topOffset + list.getWindowSize().height;
    // With only the footer in view, no row is visible.
    const isPastRows = startIndex < 0 && topOffset > list.getFirstItemOffset();
    if (isPastRows) return { position: 1, progress: 1 };
    const position = getPositionAt(list, startIndex, topOffset);
    const progress = getReadingProgress(position, getPositionAt(list, endIndex, bottomOffset));
    return { position, progress };
}

/** Layouts are estimates until their rows have rendered, so a long jump can need a correction. */
export async function scrollToPosition(list: ReaderList, position: number): Promise<void> {
    const { index, fraction } = findRowLocation(list.props.data ?? [], position);
    const getOffsetInRow = (): number => fraction * (list.getLayout(index)?.height ?? 0);
    for (let attempt = 0; attempt < MAX_SCROLL_ATTEMPT_COUNT; attempt++) {
        await list.scrollToIndex({ index, viewOffset: getOffsetInRow(), animated: false });
        const rowOffset = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
        const distance = rowOffset + getOffsetInRow() - list.getAbsoluteLastScrollOffset();
        const isAtEnd = distance > 0 && measureViewport(list).progress === 1;
        if (Math.abs(distance) < OFFSET_TOLERANCE || isAtEnd) return;
    }
}
