import type { Locator, Page } from 'playwright-core';
import { pressButton } from './library-page';
import { pressDrawerRow } from './navigation';

/** Finds the row of a topic or tag. */
export function getLabelRow(page: Page, name: string): Locator {
    return page.getByTestId('label-list').locator(`[aria-label^="${name},"]`);
}

export async function openTagsTab(page: Page): Promise<void> {
    await pressDrawerRow(page, 'Topics');
    await page.getByRole('tab', { name: 'Tags' }).click();
}

export async function chooseMenuAction(page: Page, name: string, action: string): Promise<void> {
    await pressButton(page, `Options for ${name}`);
    await pressButton(page, action);
}

export async function submitName(page: Page, name: string): Promise<void> {
    const field = page.getByRole('textbox', { name: 'Name' });
    await field.fill(name);
    await field.press('Enter');
}
