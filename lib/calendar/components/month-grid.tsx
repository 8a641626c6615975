import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { getDayRanges, getDayStart, getWeeks } from '@/lib/calendar/calendar-dates';
import type { Calendar } from '@/lib/calendar/hooks/use-calendar';
import { useRangeCounts } from '@/lib/calendar/hooks/use-range-counts';
import { DayCell } from './day-cell';

interface MonthGridProps {
    monthIndex: number;
    calendar: Calendar;
}

/** The weeks of one month, spread over the height of the parent. */
export function MonthGrid({ monthIndex, calendar }: MonthGridProps): ReactElement {
    const { today, selectedDay, selectDay } = calendar;
    const { device } = useServices();
    const dayRanges = getDayRanges(monthIndex);
    const dayCounts = useRangeCounts(dayRanges);
    const todayStart = getDayStart(today.monthIndex, today.dayOfMonth).getTime();
    const selectedDayStart = getDayStart(selectedDay.monthIndex, selectedDay.dayOfMonth).getTime();

    function renderCell(dayOfMonth: number): ReactElement {
        const start = dayRanges[dayOfMonth - 1]?.start;
        if (start === undefined) return <View key={dayOfMonth} className="flex-1" />;
        return (
            <DayCell
                key={dayOfMonth}
                startTime={start}
                itemCount={dayCounts?.[dayOfMonth - 1] ?? 0}
                isSelected={start === selectedDayStart}
                isToday={start === todayStart}
                isFuture={start > todayStart}
                onSelect={selectDay}
            />
        );
    }

    return (
        <View className="flex-1 px-2.5">
            {getWeeks(monthIndex, device.getFirstWeekday()).map((week) => (
                <View key={week[0]} className="flex-1 flex-row">
                    {week.map(renderCell)}
                </View>
            ))}
        </View>
    );
}
