import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ImportChooseStep } from '@/lib/import-export/components/import-choose-step';
import { ImportDateOrderStep } from '@/lib/import-export/components/import-date-order-step';
import { ImportPreviewStep } from '@/lib/import-export/components/import-preview-step';
import { ImportResultStep } from '@/lib/import-export/components/import-result-step';
import {
    ImportFailureStep,
    ImportProgressStep,
    ImportReadingStep,
} from '@/lib/import-export/components/import-status-steps';
import { useImportState, useTransfers } from '@/lib/import-export/hooks/use-transfers';

function CurrentStep(): ReactElement {
    const state = useImportState();
    switch (state.step) {
        case 'idle':
            return <ImportChooseStep />;
        case 'reading':
            return <ImportReadingStep {...state} />;
        case 'dateOrder':
            return <ImportDateOrderStep {...state} />;
        case 'preview':
            return <ImportPreviewStep {...state} />;
        case 'importing':
            return <ImportProgressStep {...state} />;
        case 'finished':
            return <ImportResultStep {...state} />;
        case 'failed':
            return <ImportFailureStep {...state} />;
    }
}

export function ImportScreen(): ReactElement {
    const { t } = useTranslation('import-export');
    const { getState, cancelImport } = useTransfers().importController;

    // Leaving the screen dismisses every step but a running import.
    useEffect(
        () => () => {
            if (getState().step !== 'importing') cancelImport();
        },
        [getState, cancelImport]
    );

    return (
        <Screen className="bg-grouped-background">
            <ScreenHeader hasReadableWidth variant="back" title={t('import.title')} />
            <CurrentStep />
        </Screen>
    );
}
