/** Each weight is a family of its own, so `font-semibold` selects a font file, not a weight. */
export const FONT_FAMILIES = {
    sans: 'Inter-Regular',
    italic: 'Inter-Italic',
    medium: 'Inter-Medium',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
    serif: 'Newsreader-Regular',
    'serif-italic': 'Newsreader-Italic',
    'serif-semibold': 'Newsreader-SemiBold',
} as const;

/** Font size and line height of each `text-*` class. */
export const FONT_SIZES = {
    'large-title': ['28px', '34px'],
    title: ['22px', '28px'],
    reader: ['20px', '30px'],
    heading: ['17px', '22px'],
    list: ['16px', '22px'],
    body: ['15px', '20px'],
    label: ['14px', '18px'],
    footnote: ['13px', '18px'],
    caption: ['12px', '16px'],
    tiny: ['11px', '14px'],
} as const;

/** The largest system text scale for text in bars and headers, which cannot scroll. */
export const MAX_BAR_FONT_SCALE = 1.4;
/** Five action labels share a 320-point window, so they grow less than other text in bars. */
export const MAX_ACTION_FONT_SCALE = 1.2;
