import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Shimmer } from '@/components/ui/shimmer';
import { Text } from '@/components/ui/text';
import type { SummaryProgress } from '@/lib/summary/create-summary';
import { SummaryCard } from './summary-card';

const PLACEHOLDER_WIDTHS = ['94%', '78%', '86%'] as const;
/** The progress, from 0 to 1, at which each step begins. */
const STEP_START_FRACTIONS = { loading: 0.05, summarizing: 0.2 };

interface RunningSummaryProps {
    progress: SummaryProgress;
    onCancel(): void;
}

export function RunningSummary({ progress, onCancel }: RunningSummaryProps): ReactElement {
    const { t } = useTranslation(['model', 'common']);
    const label = t(`summary.${progress.step}`);
    const start = STEP_START_FRACTIONS[progress.step];
    return (
        <SummaryCard action={{ label: t('common:actions.cancel'), onPress: onCancel }}>
            <View aria-hidden className="gap-3 py-1.5">
                {PLACEHOLDER_WIDTHS.map((width) => (
                    <View
                        key={width}
                        className="h-3 overflow-hidden rounded-full bg-border"
                        style={{ width }}
                    >
                        <Shimmer />
                    </View>
                ))}
            </View>
            <Text variant="footnote" color="muted">
                {label}
            </Text>
            <ProgressBar label={label} progress={start + (1 - start) * progress.fraction} />
        </SummaryCard>
    );
}
