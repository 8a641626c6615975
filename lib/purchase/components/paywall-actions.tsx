import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import {
    usePurchaseController,
    usePurchaseState,
} from '@/lib/purchase/hooks/use-purchase-controller';
import {
    BUY_NOTICES,
    type NoticeName,
    PRICE_NOTICES,
    RESTORE_NOTICES,
} from '@/lib/purchase/notices';
import { PurchaseNotice } from './purchase-notice';

/** Buy and Restore, below a notice about the last attempt. */
export function PaywallActions(): ReactElement {
    const { t } = useTranslation(['purchase', 'common']);
    const controller = usePurchaseController();
    const { activity, isPending, price } = usePurchaseState();
    const [attemptNotice, setAttemptNotice] = useState<NoticeName>();
    const notice = attemptNotice ?? (isPending ? 'pending' : PRICE_NOTICES[price.status]);

    useEffect(() => {
        void controller.loadPrice();
    }, [controller]);

    async function runAttempt(
        attempt: typeof controller.buyProduct,
        notices: typeof BUY_NOTICES
    ): Promise<void> {
        setAttemptNotice(undefined);
        const outcome = await attempt();
        if (outcome === 'purchased') playSuccessHaptic();
        setAttemptNotice(notices[outcome]);
    }

    function reloadPrice(): void {
        setAttemptNotice(undefined);
        void controller.loadPrice();
    }

    function getMainButtonProps(): ButtonProps {
        if (activity === 'buying') return { label: t('actions.buying'), isLoading: true };
        switch (price.status) {
            case 'loading':
                return { label: t('actions.loadingPrice'), isLoading: true };
            case 'available':
                return {
                    label: t('actions.buy', { price: price.product.localizedPrice }),
                    onPress: () => runAttempt(controller.buyProduct, BUY_NOTICES),
                };
            default:
                return { label: t('common:actions.tryAgain'), onPress: reloadPrice };
        }
    }

    return (
        <View>
            {notice && (
                <View className="pb-3">
                    <PurchaseNotice name={notice} />
                </View>
            )}
            <Button disabled={activity === 'restoring'} {...getMainButtonProps()} />
            <Button
                variant="plain"
                label={t(activity === 'restoring' ? 'actions.restoring' : 'actions.restore')}
                labelClassName="font-medium text-label"
                isLoading={activity === 'restoring'}
                disabled={activity === 'buying'}
                onPress={() => runAttempt(controller.restorePurchase, RESTORE_NOTICES)}
            />
        </View>
    );
}
