import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_ICONS } from '@/components/item-card/kind-icons';
import { LocalImage } from '@/components/local-image';
import { TintedIcon } from '@/components/tinted-icon';
import { useWindowWidth } from '@/hooks/use-window-size';
import type { ItemCard } from '@/stores/db/item-types';
import { getUrlHost } from '@/utils/url-host';

/** In a narrower window the thumbnail shrinks, so that a row's two buttons fit on one line. */
const FULL_SIZE_MIN_WIDTH = 360;

export function TrashThumbnail({ card }: { card: ItemCard }): ReactElement {
    const { cover, kind, url } = card;
    const size = useWindowWidth() < FULL_SIZE_MIN_WIDTH ? 72 : 88;
    return (
        <View
            aria-hidden
            className="overflow-hidden rounded-card bg-fill"
            style={{ width: size, height: size }}
        >
            {cover ? (
                <LocalImage
                    path={cover.path}
                    fallback="icon"
                    contentPosition={kind === 'screenshot' ? 'top' : 'center'}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <TintedIcon icon={KIND_ICONS[kind]} size={28} tintKey={getUrlHost(url)} />
            )}
        </View>
    );
}
