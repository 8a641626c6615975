import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { LibrarySection } from '@/lib/settings/components/library-section';

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation(['settings', 'common']);
    return (
        <Screen className="bg-grouped-background">
            <ScreenHeader title={t('common:screens.settings')} />
            <ScreenScrollView className="pt-1">
                <LibrarySection />
            </ScreenScrollView>
        </Screen>
    );
}
