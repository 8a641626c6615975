import type { Page } from 'playwright-core';
import { getCard, pressButton } from './library-page';

export const SAMPLE_ARTICLE_TITLE = 'Four days hut to hut';
const SHARED_PAGE_URL = 'https://fieldnotes.example/notes/walking-times';

export async function openReader(page: Page, titleStart: string): Promise<void> {
    await getCard(page, titleStart).click();
    await pressButton(page, 'Read');
    await page.getByRole('progressbar', { name: 'Reading progress' }).waitFor();
}

/** Shares a link titled `title`. Its site answers with `status` and `body`, or never. */
export async function shareTestPage(
    page: Page,
    title: string,
    response: { body: string; status?: number } | 'hang'
): Promise<void> {
    await page.evaluate(
        async ([url, subject, answer]) => {
            const { pageFetcher } = window.preview.services;
            const fetchSample = pageFetcher.fetchResource;
            pageFetcher.fetchResource = async (request) => {
                if (request.url !== url) return fetchSample(request);
                if (answer === 'hang') return new Promise(() => {});
                return {
                    status: answer.status ?? 200,
                    finalUrl: url,
                    contentType: 'text/html',
                    bytes: new TextEncoder().encode(
                        `<title>${subject}</title><meta property="og:site_name" content="Field Notes">
                         <body><article>${answer.body}</article>`
                    ),
                    isTruncated: false,
                };
            };
            await window.preview.sendShare({ url, subject });
        },
        [SHARED_PAGE_URL, title, response] as const
    );
}

export async function scrollArticleTo(page: Page, offset: number): Promise<void> {
    await page.getByTestId('article').evaluate((article, top) => {
        article.scrollTop = top;
    }, offset);
}
