import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';
import { RADII } from './layout';
import { FONT_SIZES } from './typography';

const mergeTailwindClasses = extendTailwindMerge({
    // `font-bold` is a font family in this theme; see FONT_FAMILIES.
    override: { classGroups: { 'font-weight': [] } },
    extend: {
        theme: { borderRadius: Object.keys(RADII) },
        classGroups: { 'font-size': [{ text: Object.keys(FONT_SIZES) }] },
    },
});

/** Joins class names. Of two classes that set the same property, the later one wins. */
export function mergeClasses(...classNames: ClassValue[]): string {
    return mergeTailwindClasses(clsx(classNames));
}
