import range from 'lodash/range';
import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { getDayStart, getWeeks } from '@/lib/calendar/calendar-dates';
import type { Calendar } from '@/lib/calendar/hooks/use-calendar';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { MonthGrid } from './month-grid';

function WeekdayNames({ monthIndex }: { monthIndex: number }): ReactElement {
    const { device } = useServices();
    const { formatDate } = useFormatters();
    const [firstWeek = []] = getWeeks(monthIndex, device.getFirstWeekday());
    return (
        <View aria-hidden testID="weekday-names" className="flex-row px-2.5 py-1.5">
            {firstWeek.map((dayOfMonth) => (
                <Text
                    key={dayOfMonth}
                    variant="caption"
                    color="muted"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    className="flex-1 text-center font-semibold"
                >
                    {formatDate(getDayStart(monthIndex, dayOfMonth), 'narrowWeekday')}
                </Text>
            ))}
        </View>
    );
}

/** One page per month. Only the visible month and its two neighbors have a grid. */
export function MonthPager({ calendar }: { calendar: Calendar }): ReactElement {
    const { Pager } = useServices();
    const { firstMonthIndex, lastMonthIndex, selectedDay, selectMonth } = calendar;
    // The neighbors are mounted in a later, interruptible render.
    const centerMonthIndex = useDeferredValue(selectedDay.monthIndex, Number.NaN);
    const hasGrid = (monthIndex: number): boolean =>
        monthIndex === selectedDay.monthIndex || Math.abs(monthIndex - centerMonthIndex) <= 1;

    return (
        <>
            <WeekdayNames monthIndex={calendar.today.monthIndex} />
            {/* Six weeks of touch targets. The height is fixed, so a swipe moves nothing below. */}
            <View className="h-[270px]">
                {calendar.hasLoadedBounds && (
                    <Pager
                        // A new first month renumbers the pages, which a native pager cannot follow.
                        key={firstMonthIndex}
                        testID="month-pager"
                        pageIndex={selectedDay.monthIndex - firstMonthIndex}
                        onPageIndexChange={(pageIndex) => selectMonth(firstMonthIndex + pageIndex)}
                    >
                        {range(firstMonthIndex, lastMonthIndex + 1).map((monthIndex) => (
                            <View key={monthIndex} className="flex-1">
                                {hasGrid(monthIndex) && (
                                    <MonthGrid monthIndex={monthIndex} calendar={calendar} />
                                )}
                            </View>
                        ))}
                    </Pager>
                )}
            </View>
        </>
    );
}
