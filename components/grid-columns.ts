import { COLUMN_GAP, LARGE_FONT_SCALE } from '@/theme/layout';

const PREFERRED_COLUMN_WIDTH = 210;

/** Returns the number of columns for `contentWidth`, the width between the screen margins. */
export function getColumnCount(contentWidth: number, fontScale: number): number {
    const hasLargeText = fontScale >= LARGE_FONT_SCALE;
    const columnWidth = PREFERRED_COLUMN_WIDTH * (hasLargeText ? 1.5 : 1);
    const columnCount = Math.round((contentWidth + COLUMN_GAP) / (columnWidth + COLUMN_GAP));
    return Math.max(hasLargeText ? 1 : 2, columnCount);
}
