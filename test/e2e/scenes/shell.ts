import type { Page } from 'playwright-core';
import { pressDrawerRow } from '@/test/e2e/harness/navigation';
import type { Scene } from '@/test/e2e/harness/scene';

/** Runs `sql` on the preview's database without reporting a change to the app. */
async function runStatement(page: Page, sql: string): Promise<void> {
    await page.getByRole('heading', { name: 'Library' }).waitFor();
    await page.evaluate(async (statement) => {
        const { store } = await window.preview.getRuntime();
        await store.write((transaction) => transaction.runStatement(statement));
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
            await runStatement(page, 'PRAGMA user_version = 1000');
            await page.reload();
            await page.getByText('Update Bowerbird to continue').waitFor();
        },
    },
    {
        name: 'database-unavailable',
        library: 'empty',
        expectedErrors: [/already exists/],
        async arrange(page) {
            await runStatement(page, 'PRAGMA user_version = 0');
            await page.reload();
            await page.getByText('Your library can’t be opened').waitFor();
        },
    },
    {
        name: 'corrupt-database',
        expectedErrors: [/SQLITE_CORRUPT/],
        async arrange(page) {
            await runStatement(page, "UPDATE item_search_data SET block = x'ff' WHERE id > 10");
            await page.getByRole('searchbox').fill('green tea');
            await page.getByText('Your library is damaged').waitFor();
        },
    },
    {
        name: 'unexpected-error',
        library: 'empty',
        expectedErrors: [/no such table/],
        async arrange(page) {
            await runStatement(page, 'DROP TABLE settings');
            await pressDrawerRow(page, 'Settings');
            await page.getByText('Something went wrong').waitFor();
        },
    },
];
