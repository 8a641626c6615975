import type { Locator, Page } from 'playwright-core';
import { pressLong } from './gestures';

/** Finds a card by the start of its label, inside or outside a selection. */
export function getCard(page: Page, labelStart: string): Locator {
    return page.getByTestId('item-grid').locator(`[aria-label^="${labelStart}"]`).first();
}

export async function pressButton(page: Page, name: string): Promise<void> {
    await page.getByRole('button', { name, exact: true }).click();
}

export async function searchFor(page: Page, text: string): Promise<void> {
    await page.getByRole('searchbox', { name: 'Search words, tags, colors' }).fill(text);
}

export async function selectCards(page: Page, ...labelStarts: string[]): Promise<void> {
    for (const [index, labelStart] of labelStarts.entries()) {
        const card = getCard(page, labelStart);
        await (index === 0 ? pressLong(card) : card.click());
    }
    await page.getByText(`${labelStarts.length} selected`).waitFor();
}

export async function scrollGridTo(page: Page, offset: number): Promise<void> {
    await page.getByTestId('item-grid').evaluate((grid, top) => {
        grid.scrollTop = top;
    }, offset);
}
