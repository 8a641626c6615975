const kebabCase = require('lodash/kebabCase');
const mapKeys = require('lodash/mapKeys');
const mapValues = require('lodash/mapValues');
const plugin = require('tailwindcss/plugin');
const { DARK_COLORS, ITEM_COLOR_VALUES, LIGHT_COLORS, toRgbChannels } = require('./theme/colors');
const { RADII, READABLE_WIDTH } = require('./theme/layout');
const { FONT_FAMILIES, FONT_SIZES } = require('./theme/typography');

function createColorVariables(colors) {
    return mapKeys(mapValues(colors, toRgbChannels), (_, name) => `--${kebabCase(name)}`);
}

const colorClasses = Object.fromEntries(
    Object.keys(LIGHT_COLORS)
        .map(kebabCase)
        .map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])
);

module.exports = {
    content: { relative: true, files: ['./{app,components,lib}/**/*.tsx'] },
    presets: [require('nativewind/preset')],
    corePlugins: { fontWeight: false },
    theme: {
        fontSize: FONT_SIZES,
        extend: {
            borderRadius: mapValues(RADII, (radius) => `${radius}px`),
            colors: { ...colorClasses, item: ITEM_COLOR_VALUES },
            fontFamily: FONT_FAMILIES,
            maxWidth: { readable: `${READABLE_WIDTH}px` },
        },
    },
    plugins: [
        plugin(({ addBase }) => {
            addBase({
                ':root': createColorVariables(LIGHT_COLORS),
                '@media (prefers-color-scheme: dark)': {
                    ':root': createColorVariables(DARK_COLORS),
                },
            });
        }),
    ],
};
