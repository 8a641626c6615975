import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocalImage } from '@/components/local-image';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Shimmer } from '@/components/ui/shimmer';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { ItemCard } from '@/stores/db/item-types';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { isAwaitingDetails } from './card-text';
import { getCoverRatio } from './cover-ratio';
import { HostTile } from './host-tile';
import { KIND_ICONS } from './kind-icons';

const APP_BACKDROP_BLUR_RADIUS = 40;
const styles = StyleSheet.create({
    // The overhang hides the edge of the blur, which fades out.
    appBackdrop: { position: 'absolute', inset: -40, opacity: 0.55 },
    appIcon: { width: '100%', height: '100%' },
});

function CenteredIcon({ icon }: { icon: IconComponent }): ReactElement {
    return <Icon icon={icon} size={26} color="muted" strokeWidth={1.75} />;
}

function PendingPicture(): ReactElement {
    return useIsOffline() ? <CenteredIcon icon={CloudOff} /> : <Shimmer />;
}

function AppIconPicture({ path }: { path: string }): ReactElement {
    return (
        <>
            <LocalImage
                path={path}
                fallback="none"
                blurRadius={APP_BACKDROP_BLUR_RADIUS}
                style={styles.appBackdrop}
            />
            <View className="aspect-square w-[42%] overflow-hidden rounded-sheet">
                <LocalImage path={path} fallback="icon" style={styles.appIcon} />
            </View>
        </>
    );
}

function Picture({ card }: { card: ItemCard }): ReactElement | null {
    const { cover, kind } = card;
    if (cover && kind === 'app') return <AppIconPicture path={cover.path} />;
    if (cover) {
        return (
            <LocalImage
                path={cover.path}
                fallback={kind === 'video' ? 'none' : 'message'}
                contentPosition={kind === 'screenshot' ? 'top' : 'center'}
                style={StyleSheet.absoluteFill}
            />
        );
    }
    if (isAwaitingDetails(card)) return <PendingPicture />;
    if (card.url) return <HostTile url={card.url} siteName={card.siteName} />;
    return kind === 'video' ? null : <CenteredIcon icon={KIND_ICONS[kind]} />;
}

function PlayBadge(): ReactElement {
    return (
        <View className="h-9 w-9 items-center justify-center rounded-full bg-black/55 ps-0.5">
            <Icon icon={Play} size={16} color="white" isFilled />
        </View>
    );
}

function CountBadge({ count }: { count: number }): ReactElement {
    const { formatNumber } = useFormatters();
    return (
        <View className="absolute end-2 top-2 flex-row items-center gap-1 rounded-full bg-black/60 px-2 py-[3px]">
            <Icon icon={Copy} size={12} color="white" />
            <Text
                variant="caption"
                color="white"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                className="font-semibold"
            >
                {formatNumber(count)}
            </Text>
        </View>
    );
}

/** An item's image, or its placeholder, at the ratio of its kind. */
export function MediaCover({ card }: { card: ItemCard }): ReactElement {
    const isPlayable = card.kind === 'video' && (card.cover !== null || !isAwaitingDetails(card));
    return (
        <View
            className="w-full items-center justify-center overflow-hidden"
            style={{ aspectRatio: getCoverRatio(card.kind, card.cover) }}
        >
            <Picture card={card} />
            {isPlayable && <PlayBadge />}
            {card.attachmentCount > 1 && <CountBadge count={card.attachmentCount} />}
        </View>
    );
}
