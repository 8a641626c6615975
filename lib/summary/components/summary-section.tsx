import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusNotice } from '@/components/ui/status-notice';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useModelMonitor, useModelStatus } from '@/lib/inference/hooks/use-model-status';
import { hasEnoughText } from '@/lib/summary/create-summary';
import {
    useSummary,
    useSummaryController,
    useSummaryProgress,
} from '@/lib/summary/hooks/use-summary';
import type { Item } from '@/stores/db/item-types';
import { isReadableKind } from '@/utils/item-kinds';
import { MissingModelNotice } from './missing-model-notice';
import { RunningSummary } from './running-summary';
import { SummarizeButton } from './summarize-button';
import { SummaryCard } from './summary-card';
import { SummaryPoints } from './summary-points';

const COMPLETE_PROGRESS = { step: 'summarizing', fraction: 1 } as const;

export function SummarySection({ item }: { item: Item }): ReactElement | null {
    const { t } = useTranslation(['model', 'common']);
    const runAction = useAction();
    const controller = useSummaryController();
    const modelMonitor = useModelMonitor();
    const isModelAvailable = useModelStatus() === 'available';
    const summary = useSummary(item.id);
    const progress = useSummaryProgress(item.id);
    const [wasModelMissing, setWasModelMissing] = useState(false);
    if (summary === undefined || !isReadableKind(item.kind)) return null;

    async function runSummary(): Promise<void> {
        await modelMonitor.refreshStatus();
        if (modelMonitor.getState() !== 'available') return setWasModelMissing(true);
        await runAction(() => controller.requestSummary(item.id));
    }

    const requestSummary = (): void => void runSummary();
    const cancelSummary = (): void =>
        void runAction(() => controller.cancelSummary(item.id), { isAllowedWhenLocked: true });

    // The stored outcome is read a moment after the progress has ended.
    if (progress || summary?.state === 'running') {
        return <RunningSummary progress={progress ?? COMPLETE_PROGRESS} onCancel={cancelSummary} />;
    }
    if (summary?.content) {
        const action = { label: t('summary.summarizeAgain'), onPress: requestSummary };
        return (
            <SummaryCard action={isModelAvailable ? action : undefined}>
                {summary.state !== 'ready' && (
                    <Text variant="footnote" color="destructive">
                        {t('summary.keptEarlier')}
                    </Text>
                )}
                <SummaryPoints points={summary.content.points} />
                {summary.content.isSampled && (
                    <Text variant="footnote" color="muted">
                        {t('summary.sampled')}
                    </Text>
                )}
            </SummaryCard>
        );
    }
    if (wasModelMissing && !isModelAvailable) return <MissingModelNotice />;
    if (summary?.state === 'failed') {
        const failure = hasEnoughText(item) ? 'failed' : 'notLoaded';
        return (
            <StatusNotice
                icon={CircleAlert}
                title={t(`summary.${failure}.title`)}
                message={t(`summary.${failure}.message`)}
                action={{ label: t('common:actions.tryAgain'), onPress: requestSummary }}
            />
        );
    }
    // A refresh can bring the text that was missing.
    if (summary?.state === 'no_text' && !hasEnoughText(item)) {
        return (
            <StatusNotice
                icon={FileX}
                title={t('summary.noText.title')}
                message={t('summary.noText.message')}
            />
        );
    }
    return <SummarizeButton onPress={requestSummary} />;
}
