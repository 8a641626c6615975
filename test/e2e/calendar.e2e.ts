import { addMonths } from 'date-fns/addMonths';
import type { Page } from 'playwright-core';
import { dragBy } from './harness/gestures';
import { pressButton } from './harness/library-page';
import { pressDrawerRow } from './harness/navigation';
import { testPreview } from './harness/preview-test';

const SWIPE_DISTANCE = 150;

function getMonthName(monthOffset: number): string {
    const date = addMonths(new Date(), monthOffset);
    return date.toLocaleDateString('en-US', { month: 'long', year: 'numeric' });
}

function waitForMonth(page: Page, monthOffset: number): Promise<void> {
    return page.getByRole('button', { name: getMonthName(monthOffset), exact: true }).waitFor();
}

async function openCalendar(page: Page): Promise<void> {
    await pressDrawerRow(page, 'Calendar');
    // A trial click waits until the drawer no longer covers the screen.
    await page.getByRole('button', { name: 'Previous month' }).click({ trial: true });
}

function swipeMonths(page: Page, distance: number): Promise<void> {
    return dragBy(page.getByTestId('month-pager'), { x: distance });
}

testPreview('goes back one month with each swipe', {}, async (page) => {
    await openCalendar(page);

    await swipeMonths(page, SWIPE_DISTANCE);
    await waitForMonth(page, -1);
    await swipeMonths(page, SWIPE_DISTANCE);

    await waitForMonth(page, -2);
});

testPreview('returns from a swiped month with Today', {}, async (page) => {
    await openCalendar(page);
    await swipeMonths(page, -SWIPE_DISTANCE);
    await waitForMonth(page, 1);

    await pressButton(page, 'Today');

    await page.getByRole('button', { name: /^Today, / }).waitFor();
});

testPreview('jumps to a month of another year from the month sheet', {}, async (page) => {
    await openCalendar(page);
    await pressButton(page, getMonthName(0));

    await pressButton(page, 'Previous year');
    await page.getByRole('button', { name: `${getMonthName(-12)},` }).click();

    await waitForMonth(page, -12);
});
