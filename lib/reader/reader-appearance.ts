import { z } from 'zod';
import type { DeviceStateEntry } from '@/stores/db/device-state';
import { FONT_FAMILIES } from '@/theme/typography';

/** The steps of the size control, in points of the serif typeface. */
export const TEXT_SIZES = [16, 18, 20, 22, 25, 28, 32];
export const TYPEFACES = ['serif', 'sans'] as const;
export type Typeface = (typeof TYPEFACES)[number];

const appearanceSchema = z.object({ textSize: z.number(), typeface: z.enum(TYPEFACES) });
export type ReaderAppearance = z.infer<typeof appearanceSchema>;

export const READER_APPEARANCE: DeviceStateEntry<ReaderAppearance> = {
    name: 'readerAppearance',
    schema: appearanceSchema,
    defaultValue: { textSize: 20, typeface: 'serif' },
};

export const TYPEFACE_FONTS = {
    serif: {
        regular: FONT_FAMILIES.serif,
        italic: FONT_FAMILIES['serif-italic'],
        bold: FONT_FAMILIES['serif-semibold'],
    },
    sans: {
        regular: FONT_FAMILIES.sans,
        italic: FONT_FAMILIES.italic,
        bold: FONT_FAMILIES.semibold,
    },
};

/** Inter has taller lowercase letters than Newsreader, so it looks as large at a smaller size. */
const TYPEFACE_SCALES = { serif: 1, sans: 0.86 };
const LINE_HEIGHT_RATIO = 1.5;
/** About 70 characters of either typeface. */
const COLUMN_WIDTH_RATIO = 31;

export interface ReaderTypography {
    fonts: (typeof TYPEFACE_FONTS)[Typeface];
    /** The size that headings, code and spacing are derived from. */
    textSize: number;
    fontSize: number;
    lineHeight: number;
    maxColumnWidth: number;
}

export function getReaderTypography({ textSize, typeface }: ReaderAppearance): ReaderTypography {
    return {
        fonts: TYPEFACE_FONTS[typeface],
        textSize,
        fontSize: Math.round(textSize * TYPEFACE_SCALES[typeface]),
        lineHeight: Math.round(textSize * LINE_HEIGHT_RATIO),
        maxColumnWidth: textSize * COLUMN_WIDTH_RATIO,
    };
}
