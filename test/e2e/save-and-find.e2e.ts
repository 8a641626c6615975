import type { Page } from 'playwright-core';
import { renderPicture } from '@/dev/server/render-picture';
import { COVER_BOUNDS } from '@/utils/media-paths';
import { getCard, searchFor } from './harness/library-page';
import { waitForPreview } from './harness/preview-page';
import { testPreview } from './harness/preview-test';
import { startTestSite } from './harness/test-site';

const EMPTY_WITH_PANEL = {
    library: 'empty',
    width: 1280,
    parameters: { frame: 'phone', panel: 'shown' },
} as const;

const PAGE_TITLE = 'Where kingfishers spend the winter';
const PAGE_HTML = `<!doctype html><html lang="en"><head><title>${PAGE_TITLE}</title>
    <meta property="og:site_name" content="River Journal">
    <meta property="og:image" content="/cover.jpg"></head>
    <body><article><p>When the upland streams freeze, many kingfishers follow the river down to the
    estuary, where the tide keeps the water open and small fish stay within reach.</p></article>
    </body></html>`;
const SHARED_TEXT = 'Ask Maren about the crêpe pan';
const PHOTO_NAMES = ['yellowTram', 'rooftops', 'blueTiles', 'sunsetSail'] as const;

async function submitShare(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'Share to Bowerbird' }).click();
    const confirmation = page.getByRole('status').filter({ hasText: /^Saved$/ });
    await confirmation.waitFor();
    await confirmation.waitFor({ state: 'detached' });
}

async function shareTestPage(page: Page): Promise<void> {
    const origin = await startTestSite({
        '/winter': { contentType: 'text/html; charset=utf-8', body: PAGE_HTML },
        '/cover.jpg': {
            contentType: 'image/jpeg',
            body: await renderPicture('kingfisher', COVER_BOUNDS),
        },
    });
    await page.getByRole('textbox', { name: 'Link' }).fill(`${origin}/winter`);
    await submitShare(page);
}

async function shareText(page: Page): Promise<void> {
    await page.getByRole('textbox', { name: 'Text' }).fill(SHARED_TEXT);
    await submitShare(page);
}

async function sharePhotos(page: Page): Promise<void> {
    const files = PHOTO_NAMES.map(async (name) => ({
        name: `${name}.jpg`,
        mimeType: 'image/jpeg',
        buffer: Buffer.from(await renderPicture(name, COVER_BOUNDS)),
    }));
    await page.getByLabel('Files').setInputFiles(await Promise.all(files));
    await submitShare(page);
}

/** Rejects unless the card has a picture that the browser can decode. */
function decodeCardImage(page: Page, cardName: string): Promise<void> {
    const image = getCard(page, cardName).locator('img').first();
    return image.evaluate((element: HTMLImageElement) => element.decode());
}

testPreview(
    'shows a shared page with its title, site and cover',
    EMPTY_WITH_PANEL,
    async (page) => {
        await shareTestPage(page);

        await getCard(page, PAGE_TITLE).getByText('River Journal').waitFor();
        await decodeCardImage(page, PAGE_TITLE);
    }
);

testPreview('shows four shared photos on one card', EMPTY_WITH_PANEL, async (page) => {
    await sharePhotos(page);

    await decodeCardImage(page, '4 photos');
});

testPreview('finds a shared page by a word of its text', EMPTY_WITH_PANEL, async (page) => {
    await shareTestPage(page);
    await sharePhotos(page);
    await getCard(page, '4 photos').waitFor();

    await searchFor(page, 'estuary');

    await getCard(page, '4 photos').waitFor({ state: 'hidden' });
    await getCard(page, PAGE_TITLE).waitFor();
});

testPreview('finds a shared text without typing its accent', EMPTY_WITH_PANEL, async (page) => {
    await shareText(page);
    await sharePhotos(page);
    await getCard(page, '4 photos').waitFor();

    await searchFor(page, 'crepe');

    await getCard(page, '4 photos').waitFor({ state: 'hidden' });
    await getCard(page, SHARED_TEXT).waitFor();
});

testPreview('fetches a page shared offline when Wi-Fi returns', EMPTY_WITH_PANEL, async (page) => {
    await page.getByRole('combobox', { name: 'Network' }).selectOption('Offline');
    await shareTestPage(page);
    await page.getByText('Waiting for a connection').waitFor();

    await page.getByRole('combobox', { name: 'Network' }).selectOption('Wi-Fi');

    await getCard(page, PAGE_TITLE).waitFor();
});

testPreview('keeps shared photos after a restart', EMPTY_WITH_PANEL, async (page) => {
    await sharePhotos(page);
    await getCard(page, '4 photos').waitFor();

    await page.reload();

    await waitForPreview(page);
    await decodeCardImage(page, '4 photos');
});
