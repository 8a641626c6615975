import type { Page } from 'playwright-core';
import { chooseImportFile, openTransferScreen } from '@/test/e2e/harness/import-page';
import { pressButton } from '@/test/e2e/harness/library-page';
import type { Scene } from '@/test/e2e/harness/scene';

const POCKET_ROWS = [
    'title,url,time_added,tags,status',
    'How bowerbirds use forced perspective,https://birds.example/bowers,1714557600,nature,unread',
    'The slow return of the night train,https://rail.example/night,1711557600,travel,unread',
    'A short history of the paperback,https://books.example/history,1701557600,,archive',
];
const FAULTY_ROWS = [
    'Notes on sourdough,https://bread.example/notes,last spring,baking,unread',
    'University file server,ftp://files.example/papers,1701557600,,unread',
    'The night train again,https://rail.example/night?utm_source=mail,1711557600,,unread',
];

function createPocketExport(linkCount: number): string {
    const generatedRows = Array.from(
        { length: linkCount },
        (_, index) => `Article ${index},https://news.example/${index},${1.6e9 - index},,unread`
    );
    return [...POCKET_ROWS, ...FAULTY_ROWS, ...generatedRows].join('\n');
}

async function startImport(page: Page, linkCount: number): Promise<void> {
    await chooseImportFile(page, createPocketExport(linkCount));
    await page.getByRole('button', { name: /^Import .* Items$/ }).click();
}

export const scenes: Scene[] = [
    { name: 'choose', arrange: (page) => openTransferScreen(page, 'Import') },
    {
        name: 'reading',
        async arrange(page) {
            await page.evaluate(() => {
                window.preview.services.fileStore.copyFromUri = () => new Promise(() => {});
            });
            await chooseImportFile(page, createPocketExport(0));
        },
    },
    {
        name: 'date-order',
        arrange: (page) => chooseImportFile(page, 'url,date\nhttps://news.example/a,03/04/2024'),
    },
    {
        name: 'preview',
        async arrange(page) {
            await chooseImportFile(page, createPocketExport(1200));
            await page.getByText('1,204 links from Pocket').waitFor();
        },
    },
    {
        name: 'progress',
        async arrange(page) {
            await startImport(page, 50_000);
            await page.getByText(/^\d+,\d+ of/).waitFor();
        },
    },
    {
        name: 'progress-in-library',
        async arrange(page) {
            await startImport(page, 50_000);
            await pressButton(page, 'Go to Library');
        },
    },
    {
        name: 'result',
        async arrange(page) {
            await startImport(page, 120);
            await page.getByText('Import finished').waitFor();
        },
    },
    {
        name: 'failure',
        arrange: (page) => chooseImportFile(page, Buffer.from('Crème,url', 'latin1')),
    },
    { name: 'export', arrange: (page) => openTransferScreen(page, 'Export') },
    {
        name: 'export-empty',
        library: 'empty',
        arrange: (page) => openTransferScreen(page, 'Export'),
    },
    {
        name: 'export-ready',
        async arrange(page) {
            await openTransferScreen(page, 'Export');
            await page.getByRole('button', { name: 'Full Backup' }).click();
            await page.getByText('Your file is ready').waitFor();
        },
    },
    {
        name: 'export-storage-full',
        async arrange(page) {
            await openTransferScreen(page, 'Export');
            await page.evaluate(() => {
                window.preview.services.fileStore.openWriter = () =>
                    Promise.reject(new Error('ENOSPC'));
            });
            await page.getByRole('button', { name: 'Full Backup' }).click();
        },
    },
];
