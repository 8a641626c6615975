import type { ReactElement } from 'react';
import { GroupedRow, GroupedSection } from '@/components/ui/grouped-list';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';

interface CountSectionProps {
    /** After the first, a row with a count of 0 is left out. */
    rows: { title: string; count: number }[];
    footer?: string;
}

export function CountSection({ rows, footer }: CountSectionProps): ReactElement {
    const { formatNumber } = useFormatters();
    const visibleRows = rows.filter(({ count }, index) => index === 0 || count > 0);
    return (
        <GroupedSection footer={footer}>
            {visibleRows.map(({ title, count }) => (
                <GroupedRow
                    key={title}
                    title={title}
                    end={
                        <Text variant="list" className="font-semibold">
                            {formatNumber(count)}
                        </Text>
                    }
                />
            ))}
        </GroupedSection>
    );
}
