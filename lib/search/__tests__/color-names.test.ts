import { COLOR_NAMES } from '../color-names';
import { parseSearchQuery } from '../search-query';

test.each([
    ['es-MX', 'Roja', 'red'],
    ['de-AT', 'grun', 'green'],
    ['ru-RU', 'желтый', 'yellow'],
    ['ja-JP', '黄色', 'yellow'],
    ['zh-Hant-TW', '藍色', 'blue'],
    ['pl-PL', 'violet', 'purple'],
    ['sw-KE', 'yellow', 'yellow'],
])('on a %s device, reads %s as %s', (languageTag, word, color) => {
    expect(parseSearchQuery(word, languageTag).filter).toEqual({ colors: [color] });
});

test("reads another language's color name as text", () => {
    expect(parseSearchQuery('rot', 'en-US').filter).toEqual({ searchTokens: ['rot'] });
});

test.each(Object.entries(COLOR_NAMES))('reads every %s name as its color', (language, names) => {
    for (const [color, words] of Object.entries(names)) {
        expect(parseSearchQuery(words, language).filter).toEqual({ colors: [color] });
    }
});

test('reads the color names of every given language', () => {
    expect(parseSearchQuery('gul rot', 'sv-SE', 'de-DE').filter).toEqual({
        colors: ['yellow', 'red'],
    });
});
