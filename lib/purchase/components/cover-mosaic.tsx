import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_ICONS } from '@/components/item-card/kind-icons';
import { LocalImage } from '@/components/local-image';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { useStoreQuery } from '@/hooks/use-store-query';
import { getNewestCoverPaths } from '@/stores/db/cover-queries';
import { TILE_COLORS } from '@/theme/colors';

const TILE_SIZE = 116;
const TILE_PITCH = TILE_SIZE + 10;
const COLUMN_COUNT = 6;
const ROW_COUNT = 4;

/** Each tile's offset from the mosaic's center in tiles, the most visible tile first. */
const TILE_OFFSETS = sortBy(
    range(COLUMN_COUNT * ROW_COUNT).map((index) => ({
        x: (index % COLUMN_COUNT) - 2.4,
        y: Math.floor(index / COLUMN_COUNT) - 1.9,
        // Shifts each row, so that neighboring tiles get different artwork.
        artworkIndex: (index % COLUMN_COUNT) + 3 * Math.floor(index / COLUMN_COUNT),
    })),
    ({ x, y }) => Math.hypot(x, y + 0.3)
);

const ARTWORKS: { icon: IconComponent; color: string }[] = [
    { icon: KIND_ICONS.photo, color: TILE_COLORS.yellow },
    { icon: KIND_ICONS.web, color: TILE_COLORS.brand },
    { icon: KIND_ICONS.video, color: TILE_COLORS.red },
    { icon: KIND_ICONS.post, color: TILE_COLORS.green },
    { icon: KIND_ICONS.text, color: TILE_COLORS.purple },
    { icon: KIND_ICONS.app, color: TILE_COLORS.orange },
    { icon: KIND_ICONS.screenshot, color: TILE_COLORS.blue },
];

/** Fills its parent with the newest covers. Artwork shows wherever there is no cover. */
export function CoverMosaic(): ReactElement {
    const { data: coverPaths } = useStoreQuery({
        key: ['newestCoverPaths'],
        read: (reader) => getNewestCoverPaths(reader, TILE_OFFSETS.length),
        scopes: ['membership'],
    });

    return (
        <View
            aria-hidden
            testID="cover-mosaic"
            className="absolute inset-0 items-center justify-center overflow-hidden"
        >
            {coverPaths &&
                TILE_OFFSETS.map(({ x, y, artworkIndex }, index) => {
                    const coverPath = coverPaths[index];
                    const artwork = coverPath
                        ? undefined
                        : ARTWORKS[artworkIndex % ARTWORKS.length];
                    return (
                        <View
                            key={`${x},${y}`}
                            className="absolute items-center justify-center overflow-hidden rounded-card bg-fill"
                            style={[
                                {
                                    width: TILE_SIZE,
                                    height: TILE_SIZE,
                                    transform: [
                                        { rotate: '-8deg' },
                                        { translateX: x * TILE_PITCH },
                                        { translateY: y * TILE_PITCH },
                                    ],
                                },
                                artwork && { backgroundColor: artwork.color },
                            ]}
                        >
                            {artwork && <Icon icon={artwork.icon} size={38} color="white" />}
                            {coverPath && (
                                <LocalImage
                                    path={coverPath}
                                    fallback="none"
                                    style={StyleSheet.absoluteFill}
                                />
                            )}
                        </View>
                    );
                })}
        </View>
    );
}
