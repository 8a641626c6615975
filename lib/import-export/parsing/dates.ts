import { formatISO } from 'date-fns/formatISO';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { ImportError } from '@/lib/import-export/import-error';
import type { SourceRow } from '@/lib/import-export/import-record';
import { yieldWhenDue } from '@/utils/time-slicing';

/** How to read a date such as 01/02/2024. */
export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A time outside this range is a misread number, such as a spreadsheet's day count. */
const EARLIEST_TIME = Date.UTC(1980, 0, 1);
const LATEST_TIME = Date.UTC(2200, 0, 1);

const DAY_AND_MONTH = /^(\d{1,2})[/-](\d{1,2})[/-](\d{4}|\d{2})(?!\d)/;
const TIME_OF_DAY = /[\sT,]+(?:at )?(\d{1,2}):(\d{2})(:\d{2}(?:[.,]\d+)?)?\s*([ap]m)?\s*(\S*)$/i;
const UNAMBIGUOUS_DAY_FORMATS = [
    ...['d.M.yy', 'd.M.yyyy', 'yyyy-M-d', 'yyyy/M/d', 'yyyy.M.d', 'd-MMM-yy', 'd-MMM-yyyy'],
    ...['d MMMM yyyy', 'MMMM d, yyyy', 'MMMM d yyyy', 'EEEE, d MMMM yyyy', 'EEEE, MMMM d, yyyy'],
];
const ORDERED_DAY_FORMATS: Record<DateOrder, string[]> = {
    dayFirst: ['d/M/yy', 'd/M/yyyy'],
    monthFirst: ['M/d/yy', 'M/d/yyyy'],
};
/** Two-digit years are read as 1980 to 2079. */
const REFERENCE_DATE = new Date(2030, 0, 1);

function isPlausibleTime(time: number): boolean {
    return time >= EARLIEST_TIME && time < LATEST_TIME;
}

/** Reads seconds, milliseconds or microseconds. Their plausible ranges do not overlap. */
function parseUnixTime(text: string): number | undefined {
    const isGrouped = /^\d{1,3}([,.'’\s]\d{3}){2,}$/.test(text);
    const digits = isGrouped ? text.replace(/\D/g, '') : text.replace(',', '.');
    if (!/^\d+(\.\d+)?$/.test(digits)) return undefined;
    const value = Number(digits);
    return [value * 1000, value, value / 1000].map(Math.round).find(isPlausibleTime);
}

/** Rewrites a time of day such as "3:05 PM UTC" as the time part of ISO 8601. */
function formatIsoTime([, hour, minute, seconds = '', meridiem, zone = '']: string[]): string {
    const afternoonHours = meridiem?.toLowerCase() === 'pm' ? 12 : 0;
    const hours = meridiem ? (Number(hour) % 12) + afternoonHours : Number(hour);
    const offset = zone.replace(/^(UTC|GMT)$/i, 'Z').replace(/^(UTC|GMT)/i, '');
    return `T${String(hours).padStart(2, '0')}:${minute}${seconds}${offset}`;
}

function parseWrittenDate(text: string, order: DateOrder): number | undefined {
    const timeMatch = TIME_OF_DAY.exec(text);
    const dayText = text.slice(0, timeMatch?.index).replace(DAY_AND_MONTH, '$1/$2/$3');
    const dayFormats = DAY_AND_MONTH.test(text)
        ? ORDERED_DAY_FORMATS[order]
        : UNAMBIGUOUS_DAY_FORMATS;
    for (const dayFormat of dayFormats) {
        const day = parse(dayText, dayFormat, REFERENCE_DATE);
        if (!isPlausibleTime(day.getTime())) continue;
        const isoDay = formatISO(day, { representation: 'date' });
        return parseISO(isoDay + (timeMatch ? formatIsoTime(timeMatch) : '')).getTime();
    }
    return undefined;
}

/** Returns `null` when `text` is no date. A date without an offset is in the local time zone. */
export function parseDate(text: string, order: DateOrder): number | null {
    const isIso = /^\d{4}-?\d{2}-?\d{2}([T ]\d{2}[\d:.,]*(Z|[+-][\d:]+)?)?$/.test(text);
    const time =
        parseUnixTime(text) ?? (isIso ? parseISO(text).getTime() : parseWrittenDate(text, order));
    return time !== undefined && isPlausibleTime(time) ? time : null;
}

/**
 * Derives the order from dates that have only one reading, such as 25/01/2024.
 * Throws `ambiguousDate` when the order matters and the file proves neither order, or both.
 */
export async function inferDateOrder(rows: readonly SourceRow[]): Promise<DateOrder> {
    const provenOrders = new Set<DateOrder>();
    let ambiguousRow: SourceRow | undefined;
    for (const row of rows) {
        const match = DAY_AND_MONTH.exec(String(row.date).trim());
        await yieldWhenDue();
        if (!match) continue;
        const [first, second] = [Number(match[1]), Number(match[2])];
        if (first > 12 && second <= 12) provenOrders.add('dayFirst');
        else if (second > 12 && first <= 12) provenOrders.add('monthFirst');
        else if (first <= 12 && first !== second) ambiguousRow ??= row;
    }
    if (ambiguousRow && provenOrders.size !== 1) {
        const { rowNumber } = ambiguousRow;
        const value = String(ambiguousRow.date).trim();
        throw new ImportError(
            'ambiguousDate',
            `Row ${rowNumber}: the date "${value}" can be read day first or month first.`,
            { rowNumber, value }
        );
    }
    return provenOrders.has('monthFirst') ? 'monthFirst' : 'dayFirst';
}
