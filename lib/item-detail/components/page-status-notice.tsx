import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useRefreshAction } from '@/lib/reader/hooks/use-page-actions';
import type { Item } from '@/stores/db/item-types';

const STATE_ICONS = { offline: CloudOff, unreachable: CircleAlert, gone: Unlink };

/** Says why a link has no details. */
export function PageStatusNotice({ item }: { item: Item }): ReactElement | null {
    const { t } = useTranslation(['item-detail', 'common']);
    const refreshAction = useRefreshAction(item);
    const isOffline = useIsOffline();
    if (item.pageStatus === 'none' || item.pageStatus === 'done') return null;
    const state = isOffline && item.pageStatus !== 'gone' ? 'offline' : item.pageStatus;

    return (
        <View aria-live="polite" className="flex-row gap-3 rounded-card bg-fill p-3.5">
            <View className="h-5 w-5">
                {state === 'pending' ? (
                    <Spinner />
                ) : (
                    <Icon icon={STATE_ICONS[state]} color="muted" />
                )}
            </View>
            <View className="flex-1 gap-0.5">
                <Text className="font-semibold">{t(`pageStatus.${state}.title`)}</Text>
                <Text variant="footnote" color="muted">
                    {t(`pageStatus.${state}.message`)}
                </Text>
                {state === 'unreachable' && (
                    <Button
                        variant="link"
                        size="small"
                        label={t('common:actions.tryAgain')}
                        className="-mb-1.5 self-start px-0"
                        onPress={refreshAction?.onPress}
                    />
                )}
            </View>
        </View>
    );
}
