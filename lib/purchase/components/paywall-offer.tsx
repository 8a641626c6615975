import Check from 'lucide-react-native/icons/check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { useLibraryCounts } from '@/hooks/use-library-counts';
import { useServices } from '@/hooks/use-services';
import { useModelStatus } from '@/lib/inference/hooks/use-model-status';
import { usePurchaseState } from '@/lib/purchase/hooks/use-purchase-controller';

function Benefit({ icon, label }: { icon: IconComponent; label: string }): ReactElement {
    return (
        <View className="flex-row items-center gap-3.5">
            <Icon icon={icon} size={22} color="accent" />
            <Text variant="list" className="flex-1">
                {label}
            </Text>
        </View>
    );
}

/** What the purchase gives. After the purchase it is the confirmation. */
export function PaywallOffer(): ReactElement {
    const { t } = useTranslation('purchase');
    const { device } = useServices();
    const { access, price } = usePurchaseState();
    const counts = useLibraryCounts();
    const canSummarize = useModelStatus() === 'available';
    const isPurchased = access?.status === 'purchased';
    const isFamilyShareable = price.status === 'available' && price.product.isFamilyShareable;

    function getMessage(): string {
        if (isPurchased) return t('paywall.purchased');
        if (access?.status === 'trial') {
            return t('paywall.trial', { count: access.remainingDayCount });
        }
        if (!counts) return '';
        const count = counts.libraryCount + counts.archiveCount;
        return count > 0 ? t('paywall.locked', { count }) : t('paywall.lockedEmpty');
    }

    return (
        <View className="-mt-9 px-6 pb-6">
            <View className="self-start">
                <Logo size={60} />
                {isPurchased && (
                    <View className="absolute -bottom-1.5 -end-2.5 rounded-full border-[3px] border-background bg-item-green p-1">
                        <Icon icon={Check} size={14} strokeWidth={3.5} color="white" />
                    </View>
                )}
            </View>
            <Text role="heading" variant="largeTitle" className="pt-4">
                {t(isPurchased ? 'paywall.purchasedTitle' : 'paywall.title')}
            </Text>
            <Text variant="list" color="muted" className="pt-1.5">
                {getMessage()}
            </Text>
            <View className="gap-4 pt-6">
                <Benefit
                    icon={InfinityIcon}
                    label={t(canSummarize ? 'benefits.features' : 'benefits.featuresWithoutModel')}
                />
                <Benefit icon={TabletSmartphone} label={t(`benefits.devices.${device.platform}`)} />
                {isFamilyShareable && <Benefit icon={Users} label={t('benefits.family')} />}
                <Benefit icon={ShieldCheck} label={t('benefits.privacy')} />
            </View>
        </View>
    );
}
