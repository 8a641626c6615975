import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusNotice } from '@/components/ui/status-notice';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useRefreshAction } from '@/lib/item-detail/hooks/use-refresh-action';
import type { Item } from '@/stores/db/item-types';

const STATE_ICONS = { offline: CloudOff, unreachable: CircleAlert, gone: Unlink };

/** Says why a link has no details. */
export function PageStatusNotice({ item }: { item: Item }): ReactElement | null {
    const { t } = useTranslation(['item-detail', 'common']);
    const refreshAction = useRefreshAction(item);
    const isOffline = useIsOffline();
    if (item.pageStatus === 'none' || item.pageStatus === 'done') return null;
    const state = isOffline && item.pageStatus !== 'gone' ? 'offline' : item.pageStatus;
    const retryAction = refreshAction && { ...refreshAction, label: t('common:actions.tryAgain') };

    return (
        <StatusNotice
            icon={state === 'pending' ? null : STATE_ICONS[state]}
            title={t(`pageStatus.${state}.title`)}
            message={t(`pageStatus.${state}.message`)}
            action={state === 'unreachable' ? retryAction : null}
        />
    );
}
