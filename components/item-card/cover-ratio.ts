import clamp from 'lodash/clamp';
import type { Cover } from '@/stores/db/item-types';
import type { ItemKind } from '@/utils/item-kinds';

/** Width over height of a cover that has no image. */
const TILE_RATIO = 16 / 9;

const RATIO_RANGES: Record<ItemKind, [min: number, max: number]> = {
    web: [3 / 4, 2],
    photo: [2 / 3, 2],
    screenshot: [0.88, 2],
    video: [16 / 9, 16 / 9],
    app: [4 / 3, 4 / 3],
    text: [3 / 4, 2],
    post: [1, 2],
};

/** Returns width over height from the stored size, so that a card's height never waits for a file. */
export function getCoverRatio(kind: ItemKind, cover: Cover | null): number {
    const hasSize = cover !== null && cover.width > 0 && cover.height > 0;
    return clamp(hasSize ? cover.width / cover.height : TILE_RATIO, ...RATIO_RANGES[kind]);
}
