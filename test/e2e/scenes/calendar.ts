import type { Page } from 'playwright-core';
import { pressButton } from '@/test/e2e/harness/library-page';
import { pressDrawerRow } from '@/test/e2e/harness/navigation';
import type { Scene } from '@/test/e2e/harness/scene';

function openCalendar(page: Page): Promise<void> {
    return pressDrawerRow(page, 'Calendar');
}

export const scenes: Scene[] = [
    { name: 'today', arrange: openCalendar },
    {
        name: 'previous-month',
        async arrange(page) {
            await openCalendar(page);
            await pressButton(page, 'Previous month');
        },
    },
    {
        name: 'empty-day',
        async arrange(page) {
            await openCalendar(page);
            await pressButton(page, 'Next month');
            await page.getByText('Nothing saved on this day').waitFor();
        },
    },
    {
        name: 'month-picker',
        async arrange(page) {
            await openCalendar(page);
            await page.getByRole('button', { name: /^\w+ \d{4}$/ }).click();
        },
    },
    { name: 'empty', library: 'empty', arrange: openCalendar },
];
