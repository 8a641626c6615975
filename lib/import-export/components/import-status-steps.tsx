import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepHeading } from '@/components/ui/step-heading';
import { useChooseFile } from '@/lib/import-export/hooks/use-choose-file';
import { useTransfers } from '@/lib/import-export/hooks/use-transfers';
import { getProcessedCount, type ImportStep } from '@/lib/import-export/import/import-state';
import { LIMITS } from '@/utils/limits';
import { CountSection } from './count-section';
import { ProgressStep } from './progress-step';
import { StepLayout } from './step-layout';

const LIMIT_MEGABYTES = LIMITS.importByteCount / 2 ** 20;

export function ImportReadingStep({ fileName }: ImportStep<'reading'>): ReactElement {
    const { t } = useTranslation(['import-export', 'common']);
    const { cancelImport } = useTransfers().importController;
    return (
        <StepLayout
            isCentered
            actions={[
                { label: t('common:actions.cancel'), variant: 'plain', onPress: cancelImport },
            ]}
        >
            <StepHeading title={t('import.reading')} message={fileName} />
        </StepLayout>
    );
}

export function ImportProgressStep({ preview, report }: ImportStep<'importing'>): ReactElement {
    const { t } = useTranslation('import-export', { keyPrefix: 'import.progress' });
    const { cancelImport } = useTransfers().importController;
    const { itemCount } = preview;
    const processedCount = getProcessedCount(report);
    return (
        <ProgressStep
            icon={Download}
            title={t(preview.source === 'backup' ? 'restoring' : 'importing')}
            message={t('message')}
            progress={processedCount / Math.max(itemCount, 1)}
            progressText={t('counts', { processedCount, itemCount })}
            onCancel={cancelImport}
        />
    );
}

export function ImportFailureStep({ failure, addedCount }: ImportStep<'failed'>): ReactElement {
    const { t } = useTranslation('import-export', { keyPrefix: 'import' });
    const chooseFile = useChooseFile();
    return (
        <StepLayout isCentered actions={[{ label: t('choose.action'), onPress: chooseFile }]}>
            <StepHeading
                icon={TriangleAlert}
                tone="failure"
                title={t(`failures.${failure}.title`)}
                message={t(`failures.${failure}.message`, {
                    megabytes: LIMIT_MEGABYTES,
                    rowCount: LIMITS.importRowCount,
                })}
            />
            {addedCount > 0 && (
                <CountSection rows={[{ title: t('counts.addedSoFar'), count: addedCount }]} />
            )}
        </StepLayout>
    );
}
