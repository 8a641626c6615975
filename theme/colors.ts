import type { ItemColor } from '@/utils/item-colors';

/** tailwind.config.js turns each key into a class color: `accentFill` becomes `bg-accent-fill`. */
export const LIGHT_COLORS = {
    background: '#ffffff',
    groupedBackground: '#f2f2f7',
    card: '#ffffff',
    fill: '#f2f2f7',
    /** Replaces `fill` on a `card` background. */
    cardFill: '#f2f2f7',
    /** The selected segment, which lies on `fill`. */
    raised: '#ffffff',
    border: '#e6e6eb',
    /** The track of a switch that is off, and the handle of a sheet. */
    track: '#d1d1d6',
    foreground: '#000000',
    muted: '#6c6c72',
    accent: '#112fed',
    accentFill: '#eceffe',
    destructive: '#d70015',
    textCardBackground: '#faf5ea',
    highlight: '#ffe98a',
    brand: '#112fed',
    white: '#ffffff',
    black: '#000000',
};

export type ThemeColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ThemeColorName, string>;

export const DARK_COLORS: ThemeColors = {
    background: '#000000',
    groupedBackground: '#000000',
    card: '#1c1c1e',
    fill: '#1c1c1e',
    cardFill: '#2c2c2e',
    raised: '#48484a',
    border: '#2c2c2e',
    track: '#48484a',
    foreground: '#ffffff',
    muted: '#98989f',
    accent: '#8c9bff',
    accentFill: '#161a38',
    destructive: '#ff6961',
    textCardBackground: '#211e17',
    highlight: '#5c4b00',
    brand: '#112fed',
    white: '#ffffff',
    black: '#000000',
};

export const ITEM_COLOR_VALUES: Record<ItemColor, string> = {
    red: '#ff3b30',
    orange: '#ff9500',
    yellow: '#ffcc00',
    green: '#34c759',
    blue: '#0a7aff',
    purple: '#af52de',
};

/** Backgrounds of the icon tiles in grouped lists. */
export const TILE_COLORS = { ...ITEM_COLOR_VALUES, brand: LIGHT_COLORS.brand, gray: '#8e8e93' };
export type TileColorName = keyof typeof TILE_COLORS;

/** Converts `#rrggbb` to `r g b`, the form in which a CSS variable accepts an opacity modifier. */
export function toRgbChannels(hexColor: string): string {
    return [1, 3, 5]
        .map((index) => Number.parseInt(hexColor.slice(index, index + 2), 16))
        .join(' ');
}
