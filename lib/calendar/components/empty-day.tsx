import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { useFormatters } from '@/hooks/use-formatters';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useIsWideWindow } from '@/hooks/use-window-size';
import { getCalendarDay, getDayRange } from '@/lib/calendar/calendar-dates';
import type { Calendar } from '@/lib/calendar/hooks/use-calendar';
import { getPreviousCreatedAt } from '@/stores/db/calendar-queries';

/** Says that the selected day has no items, and leads to the last day before it that has some. */
export function EmptyDay({ calendar }: { calendar: Calendar }): ReactElement {
    const { t } = useTranslation('calendar');
    const { formatDate } = useFormatters();
    const isWideWindow = useIsWideWindow();
    const { start } = getDayRange(calendar.selectedDay);
    const { data: previousTime } = useStoreQuery({
        key: ['previousCreatedAt', start],
        read: (reader) => getPreviousCreatedAt(reader, start),
        scopes: ['membership'],
        keepsPreviousData: true,
    });
    const action =
        typeof previousTime === 'number'
            ? {
                  label: t('empty.action', { date: formatDate(previousTime, 'date') }),
                  onPress: () => calendar.selectDay(getCalendarDay(previousTime)),
              }
            : undefined;

    return (
        <EmptyState
            icon={isWideWindow ? CalendarDays : undefined}
            title={t('empty.title')}
            message={t('empty.message')}
            action={action}
            className={isWideWindow ? undefined : 'justify-start pb-8 pt-4'}
        />
    );
}
