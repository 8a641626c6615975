import { createFormatters } from '@/locales/create-formatters';
import { createI18n } from '@/locales/create-i18n';

const MINUTE_MS = 60_000;

test('uses the first device language that has a catalog', () => {
    expect(createI18n(['is-IS', 'en-GB']).language).toBe('en-GB');
});

test('falls back to English when no device language has a catalog', () => {
    expect(createI18n(['is-IS']).t('actions.cancel')).toBe('Cancel');
});

test.each([
    [1, '1 item'],
    [1284, '1,284 items'],
])('formats the count %d as "%s"', (count, expectedText) => {
    expect(createI18n(['en-US']).t('itemCount', { count })).toBe(expectedText);
});

test('leaves markup and placeholders in a user’s text unchanged', () => {
    const label = '<b> & {{count}} $t(appName)';

    const text = createI18n(['en-US']).t('drawer.rowWithCount', { label, count: 2 });

    expect(text).toBe(`${label}, 2 items`);
});

test.each([
    ['en-US', 'Jan 11'],
    ['en-GB', '11 Jan'],
])('formats a date for the region of %s', (languageTag, expectedText) => {
    const { formatDate } = createFormatters(createI18n([languageTag]));

    expect(formatDate(new Date(2027, 0, 11), 'monthDay')).toBe(expectedText);
});

test.each([
    [-MINUTE_MS, 'just now'],
    [MINUTE_MS - 1, 'just now'],
    [MINUTE_MS, '1 minute ago'],
    [150 * MINUTE_MS, '2 hours ago'],
    [48 * 60 * MINUTE_MS, '2 days ago'],
])('formats %d elapsed milliseconds as "%s"', (elapsedMs, expectedText) => {
    expect(createFormatters(createI18n(['en-US'])).formatTimeAgo(elapsedMs)).toBe(expectedText);
});

test.each([
    ['de-AT', 'Abbrechen'],
    ['pt-PT', 'Cancelar'],
    ['zh-Hans-HK', '取消'],
])('uses the catalog of the language of %s', (languageTag, expectedText) => {
    expect(createI18n([languageTag, 'en-US']).t('actions.cancel')).toBe(expectedText);
});

test.each(['zh-Hant-TW', 'zh-HK'])('skips the Traditional Chinese tag %s', (languageTag) => {
    expect(createI18n([languageTag, 'ja-JP']).language).toBe('ja-JP');
});

test('loads only the chosen catalog and the fallback', () => {
    expect(Object.keys(createI18n(['ko-KR', 'de-DE']).store.data)).toEqual(['ko', 'en']);
});

test.each([
    ['de-DE', 1284, '1.284 Einträge'],
    ['fr-FR', 0, '0 élément'],
    ['es-ES', 1_000_000, '1.000.000 de elementos'],
    ['ja-JP', 1, '1件'],
])('follows the plural rules and number format of %s', (languageTag, count, expectedText) => {
    expect(createI18n([languageTag]).t('itemCount', { count })).toBe(expectedText);
});
