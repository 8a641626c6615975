import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isAwaitingDetails } from '@/components/item-card/card-text';
import { KIND_ICONS } from '@/components/item-card/kind-icons';
import { Icon } from '@/components/ui/icon';
import { Shimmer } from '@/components/ui/shimmer';
import { Text } from '@/components/ui/text';
import { useHostTint } from '@/hooks/use-host-tint';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { Item } from '@/stores/db/item-types';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { getUrlHost } from '@/utils/url-host';

/** Fills its parent for an item without a picture, in the tint that the item's card has. */
export function PlaceholderPicture({ item }: { item: Item }): ReactElement {
    const paddingTop = useSafeAreaInsets().top;
    const isOffline = useIsOffline();
    const host = getUrlHost(item.url);
    const tint = useHostTint(host);
    const [initial] = item.siteName || host;

    if (!initial || isAwaitingDetails(item)) {
        return (
            <View
                className="flex-1 items-center justify-center overflow-hidden bg-fill"
                style={{ paddingTop }}
            >
                {isAwaitingDetails(item) && !isOffline && <Shimmer />}
                <Icon icon={KIND_ICONS[item.kind]} size={44} color="muted" strokeWidth={1.25} />
            </View>
        );
    }
    return (
        <View
            aria-hidden
            className="flex-1 items-center justify-center px-6"
            style={{ paddingTop, backgroundColor: tint?.background }}
        >
            <Text
                allowFontScaling={false}
                className="font-serif text-[72px] leading-[80px]"
                style={{ color: tint?.foreground }}
            >
                {initial.toUpperCase()}
            </Text>
            <Text
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={{ color: tint?.foreground }}
            >
                {host}
            </Text>
        </View>
    );
}
