import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, ScrollView, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { VerticalFade } from '@/components/ui/vertical-fade';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { useWindowHeight } from '@/hooks/use-window-size';
import { usePurchaseState } from '@/lib/purchase/hooks/use-purchase-controller';
import { CoverMosaic } from './cover-mosaic';
import { PaywallActions } from './paywall-actions';
import { PaywallOffer } from './paywall-offer';

/** At the default text size. In a lower window, fixed buttons would cover most of the offer. */
const FIXED_FOOTER_MIN_WINDOW_HEIGHT = 560;

interface PaywallPageProps {
    insets: Pick<EdgeInsets, 'top' | 'bottom'>;
    onClose(): void;
}

/** The mosaic takes the height that the offer and the buttons leave. */
export function PaywallPage({ insets, onClose }: PaywallPageProps): ReactElement {
    const { t } = useTranslation(['purchase', 'common']);
    const { access } = usePurchaseState();
    const { background } = useThemeColors();
    const isFooterFixed =
        useWindowHeight() >= FIXED_FOOTER_MIN_WINDOW_HEIGHT * PixelRatio.getFontScale();

    const footer = (
        <View className="px-5 pt-2" style={{ paddingBottom: Math.max(insets.bottom, 8) }}>
            {access?.status === 'purchased' ? (
                <Button label={t('actions.continue')} className="mb-3" onPress={onClose} />
            ) : (
                <PaywallActions />
            )}
        </View>
    );

    return (
        <View role="dialog" aria-label={t('paywall.title')} className="flex-1 bg-background">
            <ScrollView bounces={false} contentContainerClassName="grow">
                <View className="max-h-[370px] min-h-[120px] grow">
                    <CoverMosaic />
                    <VerticalFade
                        color={background}
                        topOpacity={0}
                        bottomOpacity={1}
                        style={{ bottom: -1, height: '55%' }}
                    />
                </View>
                <PaywallOffer />
                {!isFooterFixed && footer}
            </ScrollView>
            {isFooterFixed && footer}
            <IconButton
                icon={X}
                variant="overMedia"
                label={t('common:actions.close')}
                className="absolute end-3"
                style={{ top: Math.max(insets.top, 12) }}
                onPress={onClose}
            />
        </View>
    );
}
