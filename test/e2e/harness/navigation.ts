import type { Page } from 'playwright-core';

/** Presses the drawer row whose label starts with `label`, opening the drawer if it is closed. */
export async function pressDrawerRow(page: Page, label: string): Promise<void> {
    const menuButton = page.getByRole('button', { name: 'Open menu' });
    const row = page
        .getByRole('navigation')
        .getByRole('button', { name: new RegExp(`^${label}(,|$)`) });
    await menuButton.or(row).first().waitFor();
    if (await menuButton.isVisible()) await menuButton.click();
    await row.click();
}
