import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '@/components/ui/icon';
import { getImportOutcome, getProcessedCount } from '@/lib/import-export/import/import-state';
import { useExportState, useImportState } from './use-transfers';

export interface TransferStatus {
    route: 'Import' | 'Export';
    icon: IconComponent;
    title: string;
    subtitle: string;
    /** From 0 to 1, while the transfer is running. */
    progress?: number;
}

function useImportStatus(): TransferStatus | null {
    const { t } = useTranslation('import-export');
    const state = useImportState();
    const endedStatus = { route: 'Import', subtitle: t('showDetails') } as const;
    if (state.step === 'failed') {
        return {
            ...endedStatus,
            icon: TriangleAlert,
            title: t(`import.failures.${state.failure}.title`),
        };
    }
    if (state.step === 'finished') {
        const title = t(`import.result.${getImportOutcome(state)}.title`);
        return { ...endedStatus, icon: state.isCancelled ? Pause : Check, title };
    }
    if (state.step !== 'importing') return null;
    const { source, itemCount } = state.preview;
    const processedCount = getProcessedCount(state.report);
    return {
        route: 'Import',
        icon: Download,
        title: t(source === 'backup' ? 'import.progress.restoring' : 'import.progress.importing'),
        subtitle: t('import.progress.counts', { processedCount, itemCount }),
        progress: processedCount / Math.max(itemCount, 1),
    };
}

function useExportStatus(): TransferStatus | null {
    const { t } = useTranslation('import-export');
    const state = useExportState();
    const endedStatus = { route: 'Export', subtitle: t('showDetails') } as const;
    if (state.step === 'failed') {
        return {
            ...endedStatus,
            icon: TriangleAlert,
            title: t(`export.failures.${state.failure}.title`),
        };
    }
    if (state.step === 'ready')
        return { ...endedStatus, icon: Check, title: t('export.ready.title') };
    if (state.step !== 'exporting') return null;
    return {
        route: 'Export',
        icon: Upload,
        title: t('export.progress.title'),
        subtitle: t('export.progress.percentage', { percentage: state.percentage }),
        progress: state.percentage / 100,
    };
}

/** Describes a transfer that is running, or whose outcome the user has not dismissed yet. */
export function useTransferStatus(): TransferStatus | null {
    const importStatus = useImportStatus();
    const exportStatus = useExportStatus();
    return importStatus ?? exportStatus;
}
