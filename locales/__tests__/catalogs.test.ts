import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseSearchQuery } from '@/lib/search/search-query';
import { CATALOG_LOADERS } from '@/locales/catalogs';
import { createI18n } from '@/locales/create-i18n';
import { ITEM_COLORS } from '@/utils/item-colors';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** An interpolation such as `{{count, number}}`, or a component such as `<shareIcon/>`. */
const PLACEHOLDER = /\{\{.*?\}\}|<\w+\/>/g;

function flattenMessages(node: object, keyPrefix = ''): [string, string][] {
    return Object.entries(node).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[keyPrefix + key, value]]
            : flattenMessages(value, `${keyPrefix}${key}.`)
    );
}

function loadMessages(language: string): Map<string, string> {
    return new Map(flattenMessages(CATALOG_LOADERS[language]()));
}

function getPlaceholders(message = ''): string[] {
    return (message.match(PLACEHOLDER) ?? []).sort();
}

const englishMessages = loadMessages('en');

/** Returns the English keys, with each plural key in every plural category of `language`. */
function getExpectedKeys(language: string): Set<string> {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const keys = [...englishMessages.keys()].flatMap((key) =>
        PLURAL_SUFFIX.test(key)
            ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
            : key
    );
    return new Set(keys);
}

describe.each(Object.keys(CATALOG_LOADERS))('the %s catalog', (language) => {
    const messages = loadMessages(language);
    const expectedKeys = getExpectedKeys(language);

    test('has every English key, in each of its plural forms', () => {
        const missingKeys = [...expectedKeys].filter((key) => !messages.get(key));

        expect(missingKeys).toEqual([]);
    });

    test('has no extra key', () => {
        const extraKeys = [...messages.keys()].filter((key) => !expectedKeys.has(key));

        expect(extraKeys).toEqual([]);
    });

    test('uses the placeholders of the English messages', () => {
        for (const [key, message] of messages) {
            const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'));

            expect({ [key]: getPlaceholders(message) }).toEqual({
                [key]: getPlaceholders(englishMessage),
            });
        }
    });

    test('lists every JSON file of its directory', () => {
        const namespaces = readdirSync(path.join(__dirname, '..', language))
            .filter((fileName) => fileName.endsWith('.json'))
            .map((fileName) => path.basename(fileName, '.json'));

        expect(Object.keys(CATALOG_LOADERS[language]()).sort()).toEqual(namespaces.sort());
    });

    test('labels each color with a name that search reads as that color', () => {
        const { t } = createI18n([language]);

        for (const color of ITEM_COLORS) {
            const query = parseSearchQuery(t(`colors.${color}`), language);

            expect(query.filter).toEqual({ colors: [color] });
        }
    });
});
