import { useSetAtom } from 'jotai';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { isPaywallOpenAtom } from '@/hooks/use-action';
import { useDeviceState } from '@/hooks/use-device-state';
import { usePurchaseState } from '@/lib/purchase/hooks/use-purchase-controller';
import type { DeviceStateEntry } from '@/stores/db/device-state';
import { mergeClasses } from '@/theme/merge-classes';
import { TRIAL_DAY_COUNT } from '@/utils/trial';

/** The access status whose line was dismissed. The line returns once, when the trial ends. */
const DISMISSED_STATUS: DeviceStateEntry<'trial' | 'locked' | null> = {
    name: 'dismissedTrialLine',
    schema: z.enum(['trial', 'locked']).nullable(),
    defaultValue: null,
};

/** States the trial's length and the price, and later its end. A press opens the paywall. */
export function TrialLine({ className }: { className?: string }): ReactElement | null {
    const { t } = useTranslation('purchase');
    const { access, checkedOpeningCount, price } = usePurchaseState();
    const [dismissedStatus, setDismissedStatus] = useDeviceState(DISMISSED_STATUS);
    const setPaywallOpen = useSetAtom(isPaywallOpenAtom);

    if (!access || access.status === 'purchased') return null;
    if (dismissedStatus === undefined || dismissedStatus === access.status) return null;
    const isLocked = access.status === 'locked';
    // The launch's store query may still find a purchase.
    if (isLocked && checkedOpeningCount === 0) return null;

    const count = TRIAL_DAY_COUNT;
    const terms =
        price.status === 'available'
            ? t('trialLine.terms', { count, price: price.product.localizedPrice })
            : t('trialLine.termsWithoutPrice', { count });

    return (
        <View
            className={mergeClasses(
                'flex-row items-center rounded-field bg-accent-fill',
                className
            )}
        >
            <Pressable
                feedback="dim"
                className="min-h-11 flex-1 flex-row items-center gap-2.5 py-2 ps-3.5"
                onPress={() => setPaywallOpen(true)}
            >
                <Icon icon={isLocked ? Lock : Gift} size={17} color="accent" />
                <View className="flex-1 flex-row flex-wrap gap-x-1.5">
                    <Text variant="label" className="shrink">
                        {isLocked ? t('trialLine.locked') : terms}
                    </Text>
                    {isLocked && (
                        <Text variant="cardTitle" color="accent">
                            {t('actions.unlock')}
                        </Text>
                    )}
                </View>
            </Pressable>
            <IconButton
                icon={X}
                variant="muted"
                label={t('trialLine.dismiss')}
                onPress={() => setDismissedStatus(access.status)}
            />
        </View>
    );
}
