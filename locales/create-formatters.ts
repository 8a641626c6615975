import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { i18n } from 'i18next';
import memoize from 'lodash/memoize';

const DATE_STYLES = {
    /** Jan 11 */
    monthDay: { month: 'short', day: 'numeric' },
    /** Jan 11, 2027 */
    date: { year: 'numeric', month: 'short', day: 'numeric' },
    /** January 2027 */
    monthYear: { year: 'numeric', month: 'long' },
    /** Monday, January 11 */
    weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
    /** Monday, January 11, 2027 */
    fullDate: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
    /** Jan */
    shortMonth: { month: 'short' },
    /** 2027 */
    year: { year: 'numeric' },
    /** M */
    narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
    formatNumber(value: number): string;
    formatDate(time: number | Date, style: DateStyle): string;
    /** Formats a duration as "just now", "2 minutes ago", "3 days ago". */
    formatTimeAgo(elapsedMs: number): string;
}

export function createFormatters({ language, t }: i18n): Formatters {
    const numberFormat = new Intl.NumberFormat(language);
    const getDateFormat = memoize(
        (style: DateStyle) => new Intl.DateTimeFormat(language, DATE_STYLES[style])
    );

    // Hermes has no Intl.RelativeTimeFormat, so the phrases come from the catalog.
    function formatTimeAgo(elapsedMs: number): string {
        if (elapsedMs >= millisecondsInDay) {
            return t('timeAgo.days', { count: Math.floor(elapsedMs / millisecondsInDay) });
        }
        if (elapsedMs >= millisecondsInHour) {
            return t('timeAgo.hours', { count: Math.floor(elapsedMs / millisecondsInHour) });
        }
        if (elapsedMs >= millisecondsInMinute) {
            return t('timeAgo.minutes', { count: Math.floor(elapsedMs / millisecondsInMinute) });
        }
        return t('timeAgo.now');
    }

    return {
        formatNumber: (value) => numberFormat.format(value),
        formatDate: (time, style) => getDateFormat(style).format(time),
        formatTimeAgo,
    };
}
