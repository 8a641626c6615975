import { useSetAtom } from 'jotai';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { GroupedRow, GroupedSection } from '@/components/ui/grouped-list';
import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Spinner } from '@/components/ui/spinner';
import { isPaywallOpenAtom } from '@/hooks/use-action';
import { useToast } from '@/hooks/use-toast';
import {
    usePurchaseController,
    usePurchaseState,
} from '@/lib/purchase/hooks/use-purchase-controller';
import { type NoticeName, RESTORE_NOTICES } from '@/lib/purchase/notices';
import { PurchaseNotice } from './purchase-notice';

const LOGO_SIZE = 44;

/** The Settings section with the purchase status, Unlock and Restore Purchase. */
export function PurchaseSection(): ReactElement | null {
    const { t } = useTranslation('purchase');
    const controller = usePurchaseController();
    const { access, activity, isPending } = usePurchaseState();
    const setPaywallOpen = useSetAtom(isPaywallOpenAtom);
    const showToast = useToast();
    const [restoreNotice, setRestoreNotice] = useState<NoticeName>();
    const notice = restoreNotice ?? (isPending ? 'pending' : undefined);

    async function restorePurchase(): Promise<void> {
        setRestoreNotice(undefined);
        const outcome = await controller.restorePurchase();
        if (outcome === 'purchased')
            showToast({ message: t('settings.restored'), icon: BadgeCheck });
        setRestoreNotice(RESTORE_NOTICES[outcome]);
    }

    function openPaywall(): void {
        setRestoreNotice(undefined);
        setPaywallOpen(true);
    }

    if (!access) return null;
    if (access.status === 'purchased') {
        return (
            <GroupedSection>
                <GroupedRow
                    start={<Logo size={LOGO_SIZE} />}
                    title={t('settings.purchased')}
                    subtitle={t('settings.purchasedDetail')}
                    end={<Icon icon={BadgeCheck} size={24} color="accent" />}
                />
            </GroupedSection>
        );
    }
    return (
        <GroupedSection>
            <GroupedRow
                start={<Logo size={LOGO_SIZE} />}
                title={t(`settings.${access.status}`)}
                subtitle={
                    access.status === 'trial'
                        ? t('settings.daysLeft', { count: access.remainingDayCount })
                        : t('settings.lockedDetail')
                }
                end={<Button size="small" label={t('actions.unlock')} onPress={openPaywall} />}
            />
            <GroupedRow
                start={<View style={{ width: LOGO_SIZE }} />}
                title={t('actions.restore')}
                titleColor="accent"
                end={activity === 'restoring' ? <Spinner /> : null}
                disabled={activity !== 'idle'}
                onPress={restorePurchase}
            />
            {notice && (
                <View className="px-2 pb-2">
                    <PurchaseNotice name={notice} />
                </View>
            )}
        </GroupedSection>
    );
}
