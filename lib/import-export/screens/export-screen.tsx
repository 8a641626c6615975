import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import {
    ExportChooseStep,
    ExportFailureStep,
    ExportProgressStep,
    ExportReadyStep,
} from '@/lib/import-export/components/export-steps';
import { useExportState, useTransfers } from '@/lib/import-export/hooks/use-transfers';

function CurrentStep(): ReactElement {
    const state = useExportState();
    switch (state.step) {
        case 'idle':
            return <ExportChooseStep />;
        case 'exporting':
            return <ExportProgressStep {...state} />;
        case 'ready':
            return <ExportReadyStep {...state} />;
        case 'failed':
            return <ExportFailureStep {...state} />;
    }
}

export function ExportScreen(): ReactElement {
    const { t } = useTranslation('import-export');
    const { getState, cancelExport } = useTransfers().exportController;

    // Leaving the screen dismisses every step but a running export.
    useEffect(
        () => () => {
            if (getState().step !== 'exporting') cancelExport();
        },
        [getState, cancelExport]
    );

    return (
        <Screen className="bg-grouped-background">
            <ScreenHeader hasReadableWidth variant="back" title={t('export.title')} />
            <CurrentStep />
        </Screen>
    );
}
