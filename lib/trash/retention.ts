import { millisecondsInDay } from 'date-fns/constants';
import clamp from 'lodash/clamp';

export const RETENTION_DAY_COUNT = 30;
export const RETENTION_MS = RETENTION_DAY_COUNT * millisecondsInDay;

/** Counts a started day as a whole one. Returns 0 for an item that the next purge removes. */
export function getRemainingDayCount(deletedAt: number, time: number): number {
    const dayCount = Math.ceil((deletedAt + RETENTION_MS - time) / millisecondsInDay);
    return clamp(dayCount, 0, RETENTION_DAY_COUNT);
}
