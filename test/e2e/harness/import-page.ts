import type { Page } from 'playwright-core';
import { pressButton } from './library-page';
import { pressDrawerRow } from './navigation';

export async function openTransferScreen(page: Page, name: 'Import' | 'Export'): Promise<void> {
    await pressDrawerRow(page, 'Settings');
    await pressButton(page, name);
}

/** Opens the Import screen and picks a file with `content`. */
export async function chooseImportFile(page: Page, content: string | Buffer): Promise<void> {
    await openTransferScreen(page, 'Import');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose File');
    const file = { name: 'part_000000.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
    await (await fileChooser).setFiles(file);
}
