import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useScreenMargin } from '@/hooks/use-window-size';
import { getDayStart } from '@/lib/calendar/calendar-dates';
import type { Calendar } from '@/lib/calendar/hooks/use-calendar';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { MonthPager } from './month-pager';
import { MonthPickerSheet } from './month-picker-sheet';

/** The visible month's name, the buttons that change it, and its grid. */
export function MonthView({ calendar }: { calendar: Calendar }): ReactElement {
    const { t } = useTranslation('calendar');
    const { formatDate } = useFormatters();
    const paddingHorizontal = useScreenMargin();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const { firstMonthIndex, lastMonthIndex, selectMonth } = calendar;
    const { monthIndex } = calendar.selectedDay;

    return (
        <View>
            <View className="-me-1 flex-row items-center" style={{ paddingHorizontal }}>
                <Pressable
                    accessibilityHint={t('chooseMonth')}
                    feedback="dim"
                    className="min-h-11 flex-1 flex-row items-center gap-1"
                    onPress={() => setIsPickerOpen(true)}
                >
                    <Text
                        aria-live="polite"
                        variant="heading"
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        className="shrink"
                    >
                        {formatDate(getDayStart(monthIndex), 'monthYear')}
                    </Text>
                    <Icon icon={ChevronDown} size={16} color="muted" />
                </Pressable>
                <IconButton
                    icon={ChevronLeft}
                    label={t('previousMonth')}
                    disabled={monthIndex <= firstMonthIndex}
                    onPress={() => selectMonth(monthIndex - 1)}
                />
                <IconButton
                    icon={ChevronRight}
                    label={t('nextMonth')}
                    disabled={monthIndex >= lastMonthIndex}
                    onPress={() => selectMonth(monthIndex + 1)}
                />
            </View>
            <MonthPager calendar={calendar} />
            <MonthPickerSheet
                isOpen={isPickerOpen}
                calendar={calendar}
                onClose={() => setIsPickerOpen(false)}
            />
        </View>
    );
}
