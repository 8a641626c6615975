import { monthsInYear } from 'date-fns/constants';
import range from 'lodash/range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { getDayStart } from '@/lib/calendar/calendar-dates';
import type { Calendar } from '@/lib/calendar/hooks/use-calendar';
import { useRangeCounts } from '@/lib/calendar/hooks/use-range-counts';
import { mergeClasses } from '@/theme/merge-classes';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

interface MonthPickerProps extends Pick<SheetProps, 'onClose'> {
    calendar: Calendar;
}

interface MonthButtonProps {
    date: Date;
    itemCount: number;
    isSelected: boolean;
    onPress(): void;
}

function MonthButton({ date, itemCount, isSelected, onPress }: MonthButtonProps): ReactElement {
    const { t } = useTranslation('calendar');
    const { formatDate, formatNumber } = useFormatters();
    return (
        <Pressable
            aria-label={t('dayLabel', { date: formatDate(date, 'monthYear'), count: itemCount })}
            aria-selected={isSelected}
            className={mergeClasses(
                'grow basis-[30%] items-center rounded-field py-2.5',
                isSelected ? 'bg-foreground' : 'bg-fill'
            )}
            onPress={onPress}
        >
            <Text
                variant="list"
                color={isSelected ? 'background' : 'foreground'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                className="font-medium"
            >
                {formatDate(date, 'shortMonth')}
            </Text>
            <Text
                variant="caption"
                color={isSelected ? 'background' : 'muted'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
                {itemCount > 0 ? formatNumber(itemCount) : '–'}
            </Text>
        </Pressable>
    );
}

function MonthPicker({ calendar, onClose }: MonthPickerProps): ReactElement {
    const { t } = useTranslation('calendar');
    const { formatDate } = useFormatters();
    const { firstMonthIndex, lastMonthIndex, selectedDay, selectMonth } = calendar;
    const [januaryIndex, setJanuaryIndex] = useState(
        selectedDay.monthIndex - (selectedDay.monthIndex % monthsInYear)
    );
    const monthIndexes = range(januaryIndex, januaryIndex + monthsInYear);
    const monthCounts = useRangeCounts(
        monthIndexes.map((monthIndex) => ({
            start: getDayStart(monthIndex).getTime(),
            end: getDayStart(monthIndex + 1).getTime(),
        }))
    );

    return (
        <>
            <View className="-me-1 flex-row items-center pb-3">
                <Text role="heading" aria-live="polite" variant="title" className="flex-1">
                    {formatDate(getDayStart(januaryIndex), 'year')}
                </Text>
                <IconButton
                    icon={ChevronLeft}
                    label={t('previousYear')}
                    disabled={januaryIndex <= firstMonthIndex}
                    onPress={() => setJanuaryIndex(januaryIndex - monthsInYear)}
                />
                <IconButton
                    icon={ChevronRight}
                    label={t('nextYear')}
                    disabled={januaryIndex + monthsInYear > lastMonthIndex}
                    onPress={() => setJanuaryIndex(januaryIndex + monthsInYear)}
                />
            </View>
            <View className="flex-row flex-wrap gap-2">
                {monthIndexes.map((monthIndex, index) => (
                    <MonthButton
                        key={monthIndex}
                        date={getDayStart(monthIndex)}
                        itemCount={monthCounts?.[index] ?? 0}
                        isSelected={monthIndex === selectedDay.monthIndex}
                        onPress={() => {
                            selectMonth(monthIndex);
                            onClose();
                        }}
                    />
                ))}
            </View>
        </>
    );
}

/** Jumps to any month, a year at a time, and shows how many items each has. */
export function MonthPickerSheet({
    isOpen,
    ...pickerProps
}: MonthPickerProps & Pick<SheetProps, 'isOpen'>): ReactElement {
    return (
        <Sheet isOpen={isOpen} onClose={pickerProps.onClose}>
            <MonthPicker {...pickerProps} />
        </Sheet>
    );
}
