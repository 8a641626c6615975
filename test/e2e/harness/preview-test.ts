import { after, test } from 'node:test';
import type { Browser, Page } from 'playwright-core';
import { type PreviewOptions, runOnPreviewPage } from './preview-page';
import { launchBrowser } from './preview-session';

const FAILURE_DIRECTORY = 'screenshots/failures';

let browserPromise: Promise<Browser> | undefined;

after(async () => (await browserPromise)?.close());

/** Declares a test that gets its own page and library. A failure leaves a screenshot. */
export function testPreview(
    title: string,
    options: PreviewOptions,
    runTest: (page: Page) => Promise<void>
): void {
    test(title, async () => {
        const previewUrl = process.env.PREVIEW_URL;
        if (!previewUrl) throw new Error('PREVIEW_URL is not set. Run `npm run test:e2e`.');
        browserPromise ??= launchBrowser();
        const session = { browser: await browserPromise, previewUrl };

        await runOnPreviewPage(session, options, async (page) => {
            try {
                await runTest(page);
            } catch (error) {
                const fileName = `${title.replace(/\W+/g, '-')}.png`;
                await page.screenshot({ path: `${FAILURE_DIRECTORY}/${fileName}` });
                throw error;
            }
        });
    });
}
