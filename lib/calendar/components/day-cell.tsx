import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { Text, type TextColor } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { type CalendarDay, getCalendarDay } from '@/lib/calendar/calendar-dates';
import { mergeClasses } from '@/theme/merge-classes';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

interface DayCellProps {
    startTime: number;
    itemCount: number;
    isSelected: boolean;
    isToday: boolean;
    isFuture: boolean;
    onSelect(day: CalendarDay): void;
}

function getTextColor({ isSelected, isToday, isFuture }: DayCellProps): TextColor {
    if (isSelected) return 'background';
    if (isToday) return 'accent';
    return isFuture ? 'muted' : 'foreground';
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
    const { startTime, itemCount, isSelected, isToday, onSelect } = props;
    const day = getCalendarDay(startTime);
    const { t } = useTranslation('calendar');
    const { formatDate, formatNumber } = useFormatters();
    const hasItems = itemCount > 0;
    return (
        <Pressable
            aria-label={t(isToday ? 'todayLabel' : 'dayLabel', {
                date: formatDate(startTime, 'weekdayMonthDay'),
                count: itemCount,
            })}
            aria-selected={isSelected}
            className="flex-1 items-center justify-center gap-0.5"
            onPress={() => onSelect(day)}
        >
            <View
                className={mergeClasses(
                    'h-9 w-9 items-center justify-center rounded-full bg-transparent',
                    isSelected && (isToday ? 'bg-accent' : 'bg-foreground')
                )}
            >
                <Text
                    variant="list"
                    color={getTextColor(props)}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    className={hasItems || isToday || isSelected ? 'font-semibold' : 'font-sans'}
                >
                    {formatNumber(day.dayOfMonth)}
                </Text>
            </View>
            <View
                className={mergeClasses(
                    'h-[5px] w-[5px] rounded-full',
                    hasItems ? 'bg-accent' : 'bg-transparent'
                )}
            />
        </Pressable>
    );
});
