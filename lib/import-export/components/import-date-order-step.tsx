import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRow, GroupedSection } from '@/components/ui/grouped-list';
import { StepHeading } from '@/components/ui/step-heading';
import { useFormatters } from '@/hooks/use-formatters';
import { useTransfers } from '@/lib/import-export/hooks/use-transfers';
import type { ImportStep } from '@/lib/import-export/import/import-state';
import { DATE_ORDERS, parseDate } from '@/lib/import-export/parsing/dates';
import { StepLayout } from './step-layout';

export function ImportDateOrderStep({
    rowNumber,
    value = '',
}: ImportStep<'dateOrder'>): ReactElement {
    const { t } = useTranslation(['import-export', 'common']);
    const { formatDate } = useFormatters();
    const { cancelImport, chooseDateOrder } = useTransfers().importController;
    return (
        <StepLayout
            actions={[
                { label: t('common:actions.cancel'), variant: 'plain', onPress: cancelImport },
            ]}
        >
            <StepHeading
                icon={CalendarDays}
                title={t('import.dateOrder.title', { value })}
                message={t('import.dateOrder.message', { rowNumber })}
            />
            <GroupedSection>
                {DATE_ORDERS.map((order) => {
                    const time = parseDate(value, order);
                    return (
                        <GroupedRow
                            key={order}
                            title={t(`import.dateOrder.${order}`)}
                            subtitle={time === null ? undefined : formatDate(time, 'fullDate')}
                            onPress={() => chooseDateOrder(order)}
                        />
                    );
                })}
            </GroupedSection>
        </StepLayout>
    );
}
