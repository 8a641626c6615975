// i18next selects plural forms with Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { CATALOGS, FALLBACK_LANGUAGE } from './catalogs';

function hasCatalog(languageTag: string): boolean {
    const [language = ''] = languageTag.split('-');
    return Object.hasOwn(CATALOGS, language);
}

/**
 * Creates a translator for the first of `languageTags` that has a catalog. The instance's
 * `language` keeps the region (`en-GB`), which decides the format of dates and numbers.
 */
export function createI18n(languageTags: string[]): i18n {
    const instance = createInstance();
    instance.init({
        lng: languageTags.find(hasCatalog) ?? FALLBACK_LANGUAGE,
        fallbackLng: FALLBACK_LANGUAGE,
        resources: CATALOGS,
        defaultNS: 'common',
        initAsync: false,
        // The strings are rendered as native text, never as HTML.
        interpolation: { escapeValue: false },
    });
    return instance;
}
