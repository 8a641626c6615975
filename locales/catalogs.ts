import { catalog as en } from './en/catalog';

/** One catalog per language subtag. To add a language, copy `en/`, translate it and list it here. */
export const CATALOGS = { en };

export const FALLBACK_LANGUAGE = 'en';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}
