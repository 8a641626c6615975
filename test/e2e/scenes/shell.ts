import type { Page } from 'playwright-core';
import { pressDrawerRow } from '@/test/e2e/harness/navigation';
import type { Scene } from '@/test/e2e/harness/scene';

/** Runs `sql` on the preview's database, behind the back of the running app. */
async function executeScript(page: Page, sql: string): Promise<void> {
    await page.getByRole('heading', { name: 'Library' }).waitFor();
    await page.evaluate(async (script) => {
        const database = await window.preview.services.databaseFile.openDatabase();
        await database.executeScript(script);
    }, sql);
}

export const scenes: Scene[] = [
    {
        name: 'drawer',
        arrange: (page) => page.getByRole('button', { name: 'Open menu' }).click(),
    },
    { name: 'settings', arrange: (page) => pressDrawerRow(page, 'Settings') },
    {
        name: 'privacy',
        async arrange(page) {
            await pressDrawerRow(page, 'Settings');
            await page.getByRole('button', { name: 'Privacy' }).click();
        },
    },
    {
        name: 'newer-database',
        library: 'empty',
        expectedErrors: [/user_version/],
        async arrange(page) {
            await executeScript(page, 'PRAGMA user_version = 1000');
            await page.reload();
            await page.getByText('Update Bowerbird to continue').waitFor();
        },
    },
    {
        name: 'database-unavailable',
        library: 'empty',
        expectedErrors: [/already exists/],
        async arrange(page) {
            await executeScript(page, 'PRAGMA user_version = 0');
            await page.reload();
            await page.getByText('Your library can’t be opened').waitFor();
        },
    },
    {
        name: 'corrupt-database',
        expectedErrors: [/SQLITE_CORRUPT/],
        async arrange(page) {
            await executeScript(page, "UPDATE item_search_data SET block = x'ff' WHERE id > 10");
            await page.getByRole('searchbox').fill('green tea');
            await page.getByText('Your library is damaged').waitFor();
        },
    },
    {
        name: 'unexpected-error',
        library: 'empty',
        expectedErrors: [/no such table/],
        async arrange(page) {
            await executeScript(page, 'DROP TABLE settings');
            await pressDrawerRow(page, 'Settings');
            await page.getByText('Something went wrong').waitFor();
        },
    },
];
