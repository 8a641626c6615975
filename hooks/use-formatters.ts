import memoize from 'lodash/memoize';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '@/locales/create-formatters';

// Constructing an Intl formatter is slow on Hermes, so all components share one set per language.
const getFormatters = memoize(createFormatters, (i18n) => i18n.language);

/** Formats dates and numbers in the user's locale. */
export function useFormatters(): Formatters {
    return getFormatters(useTranslation().i18n);
}
