import { runInThisContext } from 'node:vm';
import {
    getCalendarDay,
    getDayRanges,
    getMonthBounds,
    getWeeks,
} from '@/lib/calendar/calendar-dates';
import { countItemsByRange } from '@/stores/db/calendar-queries';
import { addCleanup } from '@/test/cleanup';
import { openTestStore } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

function getMonthIndex(year: number, month: number) {
    return getCalendarDay(new Date(year, month - 1, 15).getTime()).monthIndex;
}

function setTimeZone(timeZone: string) {
    // Jest gives a test a copy of `process.env`; only the original changes the time zone.
    const { env } = runInThisContext('process') as NodeJS.Process;
    const previousTimeZone = env.TZ;
    env.TZ = timeZone;
    addCleanup(() => {
        if (previousTimeZone === undefined) delete env.TZ;
        else env.TZ = previousTimeZone;
    });
}

test.each([
    ['Europe/Berlin', '2027-01-31T23:59:59.999+01:00', 31],
    ['Europe/Berlin', '2027-02-01T00:00:00+01:00', 1],
    // A day of 23 hours, and the day after it.
    ['Europe/Berlin', '2027-03-28T23:59:00+02:00', 28],
    ['Europe/Berlin', '2027-03-29T00:30:00+02:00', 29],
    // The last hour of a day of 25 hours.
    ['America/New_York', '2027-11-07T23:59:00-05:00', 7],
    // A day that starts at 01:00, and the day before it.
    ['America/Sao_Paulo', '2018-11-04T01:00:00-02:00', 4],
    ['America/Sao_Paulo', '2018-11-03T23:59:00-03:00', 3],
    ['Pacific/Auckland', '2028-02-29T00:01:00+13:00', 29],
])('in %s, counts a save at %s on day %i only', async (timeZone, timestamp, expectedDay) => {
    setTimeZone(timeZone);
    const store = await openTestStore();
    const createdAt = Date.parse(timestamp);
    await insertTestItem(store, { createdAt });

    const { monthIndex } = getCalendarDay(createdAt);
    const counts = await countItemsByRange(store, getDayRanges(monthIndex));

    expect(counts.flatMap((count, index) => (count > 0 ? [index + 1] : []))).toEqual([expectedDay]);
});

test('counts archived items and leaves out trashed ones', async () => {
    const store = await openTestStore();
    await insertTestItem(store, { createdAt: 5, isArchived: true });
    await insertTestItem(store, { createdAt: 15, deletedAt: 16 });

    const ranges = [0, 10].map((start) => ({ start, end: start + 10 }));

    expect(await countItemsByRange(store, ranges)).toEqual([1, 0]);
});

test.each([
    { firstWeekday: MONDAY, expectedColumn: 4, expectedWeekCount: 5 },
    { firstWeekday: SUNDAY, expectedColumn: 5, expectedWeekCount: 6 },
    { firstWeekday: SATURDAY, expectedColumn: 6, expectedWeekCount: 6 },
])('lays out January 2027 for weeks that start on day $firstWeekday', (example) => {
    const weeks = getWeeks(getMonthIndex(2027, 1), example.firstWeekday);

    expect(weeks[0]?.indexOf(1)).toBe(example.expectedColumn);
    expect(weeks).toHaveLength(example.expectedWeekCount);
});

test('offers the months from a year before the first save to a year after today', () => {
    const today = { monthIndex: getMonthIndex(2027, 1), dayOfMonth: 11 };

    expect(getMonthBounds(today, new Date(2014, 5, 1).getTime())).toEqual({
        firstMonthIndex: getMonthIndex(2013, 1),
        lastMonthIndex: getMonthIndex(2028, 12),
    });
});
