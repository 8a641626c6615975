import { DARK_COLORS, LIGHT_COLORS, type ThemeColorName, toRgbChannels } from '@/theme/colors';
import { getHostTint } from '@/theme/host-tints';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS: ThemeColorName[] = ['foreground', 'muted', 'accent', 'destructive'];
const BACKGROUND_COLORS: ThemeColorName[] = [
    'background',
    'groupedBackground',
    'card',
    'fill',
    'cardFill',
    'accentFill',
    'textCardBackground',
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
    const [red = 0, green = 0, blue = 0] = toRgbChannels(hexColor)
        .split(' ')
        .map((channel) => Number(channel) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors: [string, string]): number {
    const luminances = hexColors.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
])('every %s text color has a contrast of 4.5 on every background', (_scheme, colors) => {
    const failingPairs = TEXT_COLORS.flatMap((text) =>
        BACKGROUND_COLORS.filter(
            (background) => getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST
        ).map((background) => `${text} on ${background}`)
    );

    expect(failingPairs).toEqual([]);
});

test.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
])('a %s search match has a contrast of 4.5', (_scheme, { foreground, highlight }) => {
    expect(getContrast(foreground, highlight)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(['light', 'dark'] as const)('every %s host tint has a contrast of 4.5', (scheme) => {
    const tints = [...'abcdefghijklmnopqrstuvwxyz'].map((host) => getHostTint(host, scheme));

    const failingTints = tints.filter(
        (tint) => !tint || getContrast(tint.foreground, tint.background) < MIN_TEXT_CONTRAST
    );

    expect(failingTints).toEqual([]);
});
