import { millisecondsInDay } from 'date-fns/constants';
import { countRemainingDays } from '@/utils/remaining-days';

export const RETENTION_DAY_COUNT = 30;
export const RETENTION_MS = RETENTION_DAY_COUNT * millisecondsInDay;

/** Returns 0 for an item that the next purge removes. */
export function getRemainingDayCount(deletedAt: number, time: number): number {
    return countRemainingDays(deletedAt, RETENTION_DAY_COUNT, time);
}
