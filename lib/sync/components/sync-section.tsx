import RadioTower from 'lucide-react-native/icons/radio-tower';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRow, GroupedSection, IconTile } from '@/components/ui/grouped-list';
import { Switch } from '@/components/ui/switch';
import { useDeviceState } from '@/hooks/use-device-state';
import { useServices } from '@/hooks/use-services';
import { useSyncController, useSyncState } from '@/lib/sync/hooks/use-sync-controller';
import { type SyncStatus, useSyncStatus } from '@/lib/sync/hooks/use-sync-status';
import { IS_SYNC_ENABLED, USES_MOBILE_DATA } from '@/lib/sync/sync-settings';
import { SyncStatusRow } from './sync-status-row';

/** Returns the lines under the section: what the state means and what the user can do. */
function useFooter(status: SyncStatus | undefined): string | undefined {
    const { t } = useTranslation('sync');
    const { provider } = useServices().syncStore;
    const { mediaItemCount: count, isWaitingForWifi } = useSyncState();
    if (!status) return undefined;

    const { type, timeAgo } = status;
    if (type === 'synced' || type === 'syncing' || type === 'neverSynced') {
        if (count === 0) return t(`help.private.${provider}`);
        return t(isWaitingForWifi ? 'media.waitingForWifi' : 'media.remaining', { count });
    }
    const isPerProvider = type === 'signedOut' || type === 'cloudFull';
    const help = isPerProvider ? t(`help.${type}.${provider}`) : t(`help.${type}`);
    return timeAgo ? `${help}\n${t('lastSynced', { timeAgo })}` : help;
}

export function SyncSection(): ReactElement {
    const { t } = useTranslation('sync');
    const controller = useSyncController();
    const status = useSyncStatus();
    const footer = useFooter(status);
    const [isEnabled, setEnabled] = useDeviceState(IS_SYNC_ENABLED);
    const [usesMobileData, setUsesMobileData] = useDeviceState(USES_MOBILE_DATA);

    return (
        <GroupedSection title={t('title')} footer={footer}>
            {status && <SyncStatusRow status={status} />}
            <GroupedRow
                title={t('switches.sync')}
                start={<IconTile icon={RefreshCw} color="purple" />}
                end={
                    isEnabled !== undefined && (
                        <Switch
                            label={t('switches.sync')}
                            value={isEnabled}
                            onValueChange={(value) => setEnabled(value).then(controller.syncNow)}
                        />
                    )
                }
            />
            <GroupedRow
                title={t('switches.mobileData')}
                start={<IconTile icon={RadioTower} color="green" />}
                end={
                    usesMobileData !== undefined && (
                        <Switch
                            label={t('switches.mobileData')}
                            value={usesMobileData}
                            disabled={!isEnabled}
                            onValueChange={(value) =>
                                setUsesMobileData(value).then(controller.syncNow)
                            }
                        />
                    )
                }
            />
        </GroupedSection>
    );
}
