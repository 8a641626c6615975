import type { ResourceLanguage } from 'i18next';
import type { catalog as englishCatalog } from './en/catalog';

/** One loader per language subtag. `require` defers a catalog's evaluation until it is needed. */
export const CATALOG_LOADERS: Record<string, () => ResourceLanguage> = {
    en: () => require('./en/catalog').catalog,
    de: () => require('./de/catalog').catalog,
    es: () => require('./es/catalog').catalog,
    fr: () => require('./fr/catalog').catalog,
    pt: () => require('./pt/catalog').catalog,
    ja: () => require('./ja/catalog').catalog,
    ko: () => require('./ko/catalog').catalog,
    zh: () => require('./zh/catalog').catalog,
};

export const FALLBACK_LANGUAGE = 'en';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof englishCatalog;
    }
}
