import { StatusBar } from 'expo-status-bar';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/components/ui/overlay';
import { isPaywallOpenAtom } from '@/hooks/use-action';
import { useWindowWidth } from '@/hooks/use-window-size';
import { usePaywallOnOpening } from '@/lib/purchase/hooks/use-paywall-on-opening';
import { PaywallPage } from './paywall-page';

/** From this window width the paywall is a centered card. */
const CARD_MIN_WINDOW_WIDTH = 540;
const CARD_MARGIN = 16;
const NO_INSETS = { top: 0, bottom: 0 };

function PaywallFrame({ onClose }: { onClose(): void }): ReactElement {
    const insets = useSafeAreaInsets();
    if (useWindowWidth() < CARD_MIN_WINDOW_WIDTH) {
        return (
            <>
                <StatusBar hidden />
                <PaywallPage insets={insets} onClose={onClose} />
            </>
        );
    }
    return (
        <View
            className="flex-1 items-center justify-center"
            style={{
                paddingTop: insets.top + CARD_MARGIN,
                paddingBottom: insets.bottom + CARD_MARGIN,
            }}
        >
            <Pressable aria-hidden onPress={onClose} className="absolute inset-0 bg-black/60" />
            <View className="max-h-[740px] w-[460px] flex-1 overflow-hidden rounded-[22px] border-border dark:border">
                <PaywallPage insets={NO_INSETS} onClose={onClose} />
            </View>
        </View>
    );
}

/** Mount it once per window. Its overlay mounts on opening, which puts it above an open sheet. */
export function Paywall(): ReactElement | null {
    const [isOpen, setIsOpen] = useAtom(isPaywallOpenAtom);
    const closePaywall = (): void => setIsOpen(false);
    usePaywallOnOpening();

    if (!isOpen) return null;
    return (
        <Overlay isOpen onClose={closePaywall}>
            <Animated.View entering={FadeIn.duration(200)} style={StyleSheet.absoluteFill}>
                <PaywallFrame onClose={closePaywall} />
            </Animated.View>
        </Overlay>
    );
}
