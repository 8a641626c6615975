import type { ItemColor } from '@/utils/item-colors';

/** For each language code, the words that name each color. */
export const COLOR_NAMES: Record<string, Record<ItemColor, readonly string[]>> = {
    en: {
        red: ['red'],
        orange: ['orange'],
        yellow: ['yellow'],
        green: ['green'],
        blue: ['blue'],
        purple: ['purple', 'violet'],
    },
};
