import findLastIndex from 'lodash/findLastIndex';
import { useState } from 'react';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useStoreQuery } from '@/hooks/use-store-query';
import {
    type CalendarDay,
    getCalendarDay,
    getDayRanges,
    getMonthBounds,
    type MonthBounds,
} from '@/lib/calendar/calendar-dates';
import { getFirstCreatedAt } from '@/stores/db/calendar-queries';
import { useRangeCounts } from './use-range-counts';

export interface Calendar extends MonthBounds {
    /** False while `firstMonthIndex` is a default, because the first save has not been read. */
    hasLoadedBounds: boolean;
    today: CalendarDay;
    /** Its month is the visible one. */
    selectedDay: CalendarDay;
    /** The number of items of `selectedDay`, or `undefined` while it is read. */
    itemCount: number | undefined;
    selectDay(day: CalendarDay): void;
    /** Selects today in the current month, and in any other its last day with saves. */
    selectMonth(monthIndex: number): void;
    /** Selects today, and keeps doing so past midnight. */
    selectToday(): void;
}

export function useCalendar(): Calendar {
    const today = getCalendarDay(useCurrentTime());
    const [selection, setSelection] = useState<Partial<CalendarDay>>({});
    const monthIndex = selection.monthIndex ?? today.monthIndex;
    const dayCounts = useRangeCounts(getDayRanges(monthIndex));
    const { data: firstCreatedAt } = useStoreQuery({
        key: ['firstCreatedAt'],
        read: getFirstCreatedAt,
        scopes: ['membership'],
    });
    const { firstMonthIndex, lastMonthIndex } = getMonthBounds(today, firstCreatedAt ?? null);

    const lastDayWithSaves = Math.max(1, findLastIndex(dayCounts, (count) => count > 0) + 1);
    const defaultDay = monthIndex === today.monthIndex ? today.dayOfMonth : lastDayWithSaves;
    const dayOfMonth = selection.dayOfMonth ?? defaultDay;

    return {
        // Deleting the oldest item must not remove the visible month.
        firstMonthIndex: Math.min(firstMonthIndex, monthIndex),
        lastMonthIndex: Math.max(lastMonthIndex, monthIndex),
        hasLoadedBounds: firstCreatedAt !== undefined,
        today,
        selectedDay: { monthIndex, dayOfMonth },
        itemCount: dayCounts?.[dayOfMonth - 1],
        selectDay: setSelection,
        selectMonth: (newMonthIndex) => setSelection({ monthIndex: newMonthIndex }),
        selectToday: () => setSelection({}),
    };
}
