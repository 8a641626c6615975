import type { Page } from 'playwright-core';
import { pressDrawerRow } from '@/test/e2e/harness/navigation';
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

function pressButton(page: Page, name: string | RegExp): Promise<void> {
    return page.getByRole('button', { name }).last().click();
}

async function openScreen(page: Page, name: 'Import' | 'Export'): Promise<void> {
    await pressDrawerRow(page, 'Settings');
    await pressButton(page, name);
}

async function chooseFile(page: Page, content: string | Buffer): Promise<void> {
    await openScreen(page, 'Import');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose File');
    const file = { name: 'part_000000.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
    await (await fileChooser).setFiles(file);
}

async function startImport(page: Page, linkCount: number): Promise<void> {
    await chooseFile(page, createPocketExport(linkCount));
    await pressButton(page, /^Import .* Items$/);
}

export const scenes: Scene[] = [
    { name: 'choose', arrange: (page) => openScreen(page, 'Import') },
    {
        name: 'reading',
        async arrange(page) {
            await page.evaluate(() => {
                window.preview.services.fileStore.copyFromUri = () => new Promise(() => {});
            });
            await chooseFile(page, createPocketExport(0));
        },
    },
    {
        name: 'date-order',
        arrange: (page) => chooseFile(page, 'url,date\nhttps://news.example/a,03/04/2024'),
    },
    {
        name: 'preview',
        async arrange(page) {
            await chooseFile(page, createPocketExport(1200));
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
    { name: 'failure', arrange: (page) => chooseFile(page, Buffer.from('Crème,url', 'latin1')) },
    { name: 'export', arrange: (page) => openScreen(page, 'Export') },
    { name: 'export-empty', library: 'empty', arrange: (page) => openScreen(page, 'Export') },
    {
        name: 'export-ready',
        async arrange(page) {
            await openScreen(page, 'Export');
            await pressButton(page, 'Full Backup');
            await page.getByText('Your file is ready').waitFor();
        },
    },
    {
        name: 'export-storage-full',
        async arrange(page) {
            await openScreen(page, 'Export');
            await page.evaluate(() => {
                window.preview.services.fileStore.openWriter = () =>
                    Promise.reject(new Error('ENOSPC'));
            });
            await pressButton(page, 'Full Backup');
        },
    },
];
