import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function LibraryScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <ScreenHeader title={t('screens.library')} />
        </Screen>
    );
}
