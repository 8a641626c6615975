import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRow, GroupedSection, IconTile } from '@/components/ui/grouped-list';
import { ScreenScrollView } from '@/components/ui/screen';
import { StepHeading } from '@/components/ui/step-heading';
import { useAction } from '@/hooks/use-action';
import { useLibraryCounts } from '@/hooks/use-library-counts';
import { useServices } from '@/hooks/use-services';
import type { ExportState } from '@/lib/import-export/export/export-controller';
import { EXPORT_FORMATS } from '@/lib/import-export/export/export-library';
import { useTransfers } from '@/lib/import-export/hooks/use-transfers';
import { FORMAT_TILES } from './format-tiles';
import { ProgressStep } from './progress-step';
import { StepLayout } from './step-layout';

type ExportStep<Step extends ExportState['step']> = Extract<ExportState, { step: Step }>;

const MIME_TYPES = { zip: 'application/zip', html: 'text/html', csv: 'text/csv' };

export function ExportChooseStep(): ReactElement {
    const { t } = useTranslation('import-export', { keyPrefix: 'export' });
    const { startExport } = useTransfers().exportController;
    const counts = useLibraryCounts();
    const isEmpty = counts !== undefined && Object.values(counts).every((count) => count === 0);
    return (
        <ScreenScrollView>
            <StepHeading
                icon={Upload}
                title={t(isEmpty ? 'empty.title' : 'choose.title')}
                message={t(isEmpty ? 'empty.message' : 'choose.message')}
            />
            <GroupedSection footer={t('choose.footer')}>
                {EXPORT_FORMATS.map((format) => (
                    <GroupedRow
                        key={format}
                        title={t(`formats.${format}.title`)}
                        subtitle={t(`formats.${format}.text`)}
                        start={<IconTile {...FORMAT_TILES[format]} />}
                        disabled={isEmpty}
                        onPress={() => startExport(format)}
                    />
                ))}
            </GroupedSection>
        </ScreenScrollView>
    );
}

export function ExportProgressStep({ percentage }: ExportStep<'exporting'>): ReactElement {
    const { t } = useTranslation('import-export', { keyPrefix: 'export.progress' });
    const { cancelExport } = useTransfers().exportController;
    return (
        <ProgressStep
            icon={Upload}
            title={t('title')}
            message={t('message')}
            progress={percentage / 100}
            progressText={t('percentage', { percentage })}
            onCancel={cancelExport}
        />
    );
}

export function ExportReadyStep(state: ExportStep<'ready'>): ReactElement {
    const { format, path, fileName, itemCount, missingFileCount } = state;
    const { t } = useTranslation(['import-export', 'common']);
    const { externalApps, fileStore } = useServices();
    const { cancelExport } = useTransfers().exportController;
    const runAction = useAction();

    function shareFile(): void {
        runAction(() => externalApps.shareFile(fileStore.getUri(path), MIME_TYPES[format]), {
            isAllowedWhenLocked: true,
        });
    }

    return (
        <StepLayout
            isCentered
            actions={[
                { label: t('export.ready.share'), icon: Share, onPress: shareFile },
                { label: t('common:actions.done'), onPress: cancelExport },
            ]}
        >
            <StepHeading
                icon={Check}
                tone="success"
                title={t('export.ready.title')}
                message={t('export.ready.message')}
            />
            <GroupedSection>
                <GroupedRow
                    title={fileName}
                    subtitle={t('common:itemCount', { count: itemCount })}
                    start={<IconTile {...FORMAT_TILES[format]} />}
                />
                {missingFileCount > 0 && (
                    <GroupedRow
                        title={t('export.ready.missingFiles', { count: missingFileCount })}
                        subtitle={t('export.ready.missingFilesAdvice')}
                        start={<IconTile icon={TriangleAlert} color="orange" />}
                    />
                )}
            </GroupedSection>
        </StepLayout>
    );
}

export function ExportFailureStep({ format, failure }: ExportStep<'failed'>): ReactElement {
    const { t } = useTranslation(['import-export', 'common']);
    const { startExport, cancelExport } = useTransfers().exportController;
    return (
        <StepLayout
            isCentered
            actions={[
                { label: t('common:actions.tryAgain'), onPress: () => startExport(format) },
                { label: t('common:actions.cancel'), onPress: cancelExport },
            ]}
        >
            <StepHeading
                icon={TriangleAlert}
                tone="failure"
                title={t(`export.failures.${failure}.title`)}
                message={t(`export.failures.${failure}.message`)}
            />
        </StepLayout>
    );
}
