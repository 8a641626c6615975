import { daysInWeek, monthsInYear } from 'date-fns/constants';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import type { TimeRange } from '@/stores/db/calendar-queries';

/** A day of the device's time zone. */
export interface CalendarDay {
    /** Months since January of the year 0, so that adjacent months differ by 1. */
    monthIndex: number;
    /** Starts at 1. */
    dayOfMonth: number;
}

/** Both bounds are included. */
export interface MonthBounds {
    firstMonthIndex: number;
    lastMonthIndex: number;
}

export function getCalendarDay(time: number): CalendarDay {
    const date = new Date(time);
    return {
        monthIndex: date.getFullYear() * monthsInYear + date.getMonth(),
        dayOfMonth: date.getDate(),
    };
}

/** Returns the first moment of a day. A `dayOfMonth` outside the month counts on into the next. */
export function getDayStart(monthIndex: number, dayOfMonth = 1): Date {
    return new Date(Math.floor(monthIndex / monthsInYear), monthIndex % monthsInYear, dayOfMonth);
}

/** The range is 23 or 25 hours long on a day when the clocks change. */
export function getDayRange({ monthIndex, dayOfMonth }: CalendarDay): TimeRange {
    return {
        start: getDayStart(monthIndex, dayOfMonth).getTime(),
        end: getDayStart(monthIndex, dayOfMonth + 1).getTime(),
    };
}

function getDayCount(monthIndex: number): number {
    return getDayStart(monthIndex + 1, 0).getDate();
}

export function getDayRanges(monthIndex: number): TimeRange[] {
    return range(1, getDayCount(monthIndex) + 1).map((dayOfMonth) =>
        getDayRange({ monthIndex, dayOfMonth })
    );
}

/**
 * Returns the rows of a month's grid as days of the month. A cell before the month is below 1, and
 * a cell after it is above the month's last day. `firstWeekday` is 0 for Sunday.
 */
export function getWeeks(monthIndex: number, firstWeekday: number): number[][] {
    const offset = (getDayStart(monthIndex).getDay() - firstWeekday + daysInWeek) % daysInWeek;
    const weekCount = Math.ceil((offset + getDayCount(monthIndex)) / daysInWeek);
    return chunk(range(1 - offset, 1 - offset + weekCount * daysInWeek), daysInWeek);
}

/** Returns the whole years from the one before the first save to the one after `today`. */
export function getMonthBounds(today: CalendarDay, firstCreatedAt: number | null): MonthBounds {
    // An import can carry any date; the pager holds one view per month, so it starts near the epoch.
    const firstDay = firstCreatedAt === null ? today : getCalendarDay(Math.max(0, firstCreatedAt));
    const firstYear = Math.floor(Math.min(firstDay.monthIndex, today.monthIndex) / monthsInYear);
    const currentYear = Math.floor(today.monthIndex / monthsInYear);
    return {
        firstMonthIndex: (firstYear - 1) * monthsInYear,
        lastMonthIndex: (currentYear + 2) * monthsInYear - 1,
    };
}
