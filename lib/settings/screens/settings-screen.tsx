import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { PurchaseSection } from '@/lib/purchase/components/purchase-section';
import { LibrarySection } from '@/lib/settings/components/library-section';
import { OrganizingSection } from '@/lib/settings/components/organizing-section';
import { SyncSection } from '@/lib/sync/components/sync-section';

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation(['settings', 'common']);
    const { device } = useServices();
    return (
        <Screen className="bg-grouped-background">
            <ScreenHeader hasReadableWidth title={t('common:screens.settings')} />
            <ScreenScrollView className="pt-1">
                <PurchaseSection />
                <OrganizingSection />
                <SyncSection />
                <LibrarySection />
                <Text variant="footnote" color="muted" className="text-center">
                    {t('version', { version: device.appVersion })}
                </Text>
            </ScreenScrollView>
        </Screen>
    );
}
