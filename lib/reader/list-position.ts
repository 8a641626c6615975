/** Converts between a list's scroll offsets and reading positions. */
import type { FlashListRef } from '@shopify/flash-list';
import type { ReaderRow } from './reader-rows';
import { findRowLocation, getReadingPosition, getReadingProgress } from './reading-position';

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

/** Returns the scroll offset of `position`. */
export async function scrollToPosition(list: ReaderList, position: number): Promise<number> {
    const { index, fraction } = findRowLocation(list.props.data ?? [], position);
    // A row's layout is an estimate until this call has rendered it.
    await list.scrollToIndex({ index });
    const { y = 0, height = 0 } = list.getLayout(index) ?? {};
    const offset = list.getFirstItemOffset() + y + fraction * height;
    list.scrollToOffset({ offset, animated: false, skipFirstItemOffset: true });
    return offset;
}
