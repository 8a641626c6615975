import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useScreenMargin } from '@/hooks/use-window-size';
import { getDayRange } from '@/lib/calendar/calendar-dates';
import type { Calendar } from '@/lib/calendar/hooks/use-calendar';

export function DayHeading({ calendar }: { calendar: Calendar }): ReactElement {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { selectedDay, itemCount } = calendar;
    return (
        <View
            className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-3.5 pt-[11px]"
            style={{ paddingHorizontal: useScreenMargin() }}
        >
            <Text role="heading" variant="heading" className="shrink">
                {formatDate(getDayRange(selectedDay).start, 'weekdayMonthDay')}
            </Text>
            {itemCount ? (
                <Text variant="footnote" color="muted">
                    {t('itemCount', { count: itemCount })}
                </Text>
            ) : null}
        </View>
    );
}
