import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HostTile } from '@/components/item-card/host-tile';
import { KIND_ICONS } from '@/components/item-card/kind-icons';
import { LocalImage } from '@/components/local-image';
import { Icon } from '@/components/ui/icon';
import type { ItemCard } from '@/stores/db/item-types';
import { mergeClasses } from '@/theme/merge-classes';

function ThumbnailContent({ card }: { card: ItemCard }): ReactElement {
    const { cover, kind, url, siteName } = card;
    if (cover) {
        return (
            <LocalImage
                path={cover.path}
                fallback="icon"
                contentPosition={kind === 'screenshot' ? 'top' : 'center'}
                style={StyleSheet.absoluteFill}
            />
        );
    }
    if (url && kind !== 'text') return <HostTile url={url} siteName={siteName} />;
    return <Icon icon={KIND_ICONS[kind]} size={26} color="muted" strokeWidth={1.75} />;
}

export function TrashThumbnail({ card }: { card: ItemCard }): ReactElement {
    return (
        <View
            aria-hidden
            className={mergeClasses(
                'h-[88px] w-[88px] items-center justify-center overflow-hidden rounded-card',
                card.kind === 'text' ? 'bg-text-card-background' : 'bg-fill'
            )}
        >
            <ThumbnailContent card={card} />
        </View>
    );
}
