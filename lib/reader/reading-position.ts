/**
 * A reading position is the share of a page's text above the top of the viewport, from 0 to 1. It
 * counts characters and not points, so it holds at any text size and on any device.
 */
import clamp from 'lodash/clamp';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type { ReaderRow } from './reader-rows';

export interface RowLocation {
    index: number;
    /** The share of the row that lies above the location, from 0 to 1. */
    fraction: number;
}

export function getReadingPosition(
    rows: readonly ReaderRow[],
    { index, fraction }: RowLocation
): number {
    const row = rows[index];
    const lastRow = rows.at(-1);
    if (!row || !lastRow) return 0;
    return (row.start + clamp(fraction, 0, 1) * (row.end - row.start)) / lastRow.end;
}

export function findRowLocation(rows: readonly ReaderRow[], position: number): RowLocation {
    const start = clamp(position, 0, 1) * (rows.at(-1)?.end ?? 0);
    const index = sortedLastIndexBy<Pick<ReaderRow, 'start'>>(rows, { start }, 'start') - 1;
    const row = rows[index];
    if (!row) return { index: 0, fraction: 0 };
    return { index, fraction: (start - row.start) / (row.end - row.start) };
}

/** Returns 0 at the start and 1 once the last line is visible, from the viewport's two positions. */
export function getReadingProgress(topPosition: number, bottomPosition: number): number {
    if (topPosition === 0) return 0;
    return topPosition / (topPosition + 1 - bottomPosition);
}
