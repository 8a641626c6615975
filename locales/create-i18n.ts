// i18next selects plural forms with Intl.PluralRules, which Hermes does not implement.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { CATALOG_LOADERS, FALLBACK_LANGUAGE } from './catalogs';

/** The `zh` catalog is Simplified Chinese, which neither platform substitutes for these tags. */
const TRADITIONAL_CHINESE_TAG = /^zh-(Hant|TW|HK|MO)\b/;

function getLanguageSubtag(languageTag: string): string {
    const [language = ''] = languageTag.split('-');
    return language;
}

function hasCatalog(languageTag: string): boolean {
    if (TRADITIONAL_CHINESE_TAG.test(languageTag)) return false;
    return Object.hasOwn(CATALOG_LOADERS, getLanguageSubtag(languageTag));
}

/** Returns the first of `languageTags` that has a catalog, or else `FALLBACK_LANGUAGE`. */
export function chooseLanguageTag(languageTags: string[]): string {
    return languageTags.find(hasCatalog) ?? FALLBACK_LANGUAGE;
}

/**
 * Creates a translator for the first of `languageTags` that has a catalog. The instance's
 * `language` keeps the region (`en-GB`), which decides the format of dates and numbers.
 */
export function createI18n(languageTags: string[]): i18n {
    const languageTag = chooseLanguageTag(languageTags);
    const loaders = pick(CATALOG_LOADERS, getLanguageSubtag(languageTag), FALLBACK_LANGUAGE);
    const instance = createInstance();
    instance.init({
        lng: languageTag,
        fallbackLng: FALLBACK_LANGUAGE,
        resources: mapValues(loaders, (loadCatalog) => loadCatalog()),
        defaultNS: 'common',
        initAsync: false,
        // The strings are rendered as native text, never as HTML.
        interpolation: { escapeValue: false },
    });
    return instance;
}
