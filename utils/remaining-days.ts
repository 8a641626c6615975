import { millisecondsInDay } from 'date-fns/constants';
import clamp from 'lodash/clamp';

/**
 * Returns how many of the `dayCount` days from `startTime` are left at `time`. A started day counts
 * as a whole one, so the result is 0 only once the period has ended.
 */
export function countRemainingDays(startTime: number, dayCount: number, time: number): number {
    return clamp(dayCount - Math.floor((time - startTime) / millisecondsInDay), 0, dayCount);
}
