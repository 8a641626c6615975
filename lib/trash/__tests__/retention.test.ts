import { millisecondsInDay } from 'date-fns/constants';
import { getRemainingDayCount } from '@/lib/trash/retention';

test.each([
    { elapsedDays: 0, expectedCount: 30 },
    { elapsedDays: 0.99, expectedCount: 30 },
    { elapsedDays: 1, expectedCount: 29 },
    { elapsedDays: 29.99, expectedCount: 1 },
    { elapsedDays: 30, expectedCount: 0 },
    { elapsedDays: 45, expectedCount: 0 },
    { elapsedDays: -5, expectedCount: 30 },
])('leaves $expectedCount days after $elapsedDays days', ({ elapsedDays, expectedCount }) => {
    expect(getRemainingDayCount(0, elapsedDays * millisecondsInDay)).toBe(expectedCount);
});
