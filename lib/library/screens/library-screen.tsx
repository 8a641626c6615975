import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { CaptureProblemNotice } from '@/lib/capture/components/capture-problem-notice';

export function LibraryScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <ScreenHeader title={t('screens.library')} />
            <CaptureProblemNotice className="mx-4 mb-3" />
        </Screen>
    );
}
