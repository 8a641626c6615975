import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ItemGrid } from '@/components/item-grid';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDrawerScreenWidth, useIsWideWindow } from '@/hooks/use-window-size';
import { getDayRange } from '@/lib/calendar/calendar-dates';
import { DayHeading } from '@/lib/calendar/components/day-heading';
import { EmptyDay } from '@/lib/calendar/components/empty-day';
import { MonthView } from '@/lib/calendar/components/month-view';
import { useCalendar } from '@/lib/calendar/hooks/use-calendar';

const MAX_MONTH_COLUMN_WIDTH = 380;

export function CalendarScreen(): ReactElement {
    const { t } = useTranslation(['calendar', 'common']);
    const isWideWindow = useIsWideWindow();
    const monthColumnWidth = Math.min(MAX_MONTH_COLUMN_WIDTH, useDrawerScreenWidth() / 2 + 10);
    const calendar = useCalendar();
    const { start, end } = getDayRange(calendar.selectedDay);
    const filter = useMemo(() => ({ createdRange: { start, end } }), [start, end]);

    const gridHeader = (
        <>
            {!isWideWindow && (
                <>
                    <MonthView calendar={calendar} />
                    <View className="mx-4 my-1.5 h-px bg-border" />
                </>
            )}
            <DayHeading calendar={calendar} />
        </>
    );

    return (
        <Screen>
            <ScreenHeader title={t('common:screens.calendar')}>
                <Button
                    label={t('today')}
                    variant="secondary"
                    size="small"
                    className="me-1"
                    onPress={calendar.selectToday}
                />
            </ScreenHeader>
            <View className="flex-1 flex-row">
                {isWideWindow && (
                    <View className="border-e border-border" style={{ width: monthColumnWidth }}>
                        <ScrollView>
                            <MonthView calendar={calendar} />
                        </ScrollView>
                    </View>
                )}
                <ItemGrid
                    filter={filter}
                    header={gridHeader}
                    emptyState={<EmptyDay calendar={calendar} />}
                />
            </View>
        </Screen>
    );
}
