import type { Page } from 'playwright-core';
import { pressButton } from '@/test/e2e/harness/library-page';
import {
    openReader,
    SAMPLE_ARTICLE_TITLE,
    scrollArticleTo,
    shareTestPage,
} from '@/test/e2e/harness/reader-page';
import { type Scene, waitUntilSettled } from '@/test/e2e/harness/scene';

const TITLE = 'How long will the walk take?';
const FORMATTED_BODY = `
    <p>A <a href="/naismith">rule from 1892</a> still gives the <em>best first guess</em>, and
    <code>ascent</code> matters <strong>more than distance</strong>.</p>
    <figure><img src="/pictures/mountainHut.jpg" alt="A hut below a peak">
    <figcaption>The last hour to the hut.</figcaption></figure>
    <pre><code>const hours = distanceKm / 5 + ascentMetres / 600 + breakMinutes / 60;
console.log(hours);</code></pre>
    <ul><li>Add a tenth for a heavy pack.<ul><li>Add more on scree.</li></ul></li></ul>
    <img src="/pictures/missing.jpg" alt="Height profile of the route">
    <blockquote><p>Plan for the slowest walker.</p><p>Then add lunch.</p></blockquote>`;

async function readTestPage(
    page: Page,
    response: Parameters<typeof shareTestPage>[2],
    expectedText: string
): Promise<void> {
    await shareTestPage(page, TITLE, response);
    await openReader(page, TITLE);
    await page.getByText(expectedText).or(page.getByLabel(expectedText)).last().waitFor();
}

async function readSampleAt(page: Page, offset: number): Promise<void> {
    await openReader(page, SAMPLE_ARTICLE_TITLE);
    await waitUntilSettled(page);
    await scrollArticleTo(page, offset);
    await waitUntilSettled(page);
    await scrollArticleTo(page, offset);
}

export const scenes: Scene[] = [
    { name: 'article', arrange: (page) => readSampleAt(page, 0) },
    { name: 'article-middle', arrange: (page) => readSampleAt(page, 720) },
    { name: 'article-end', arrange: (page) => readSampleAt(page, 100_000) },
    {
        name: 'formatting',
        height: 1100,
        arrange: (page) => readTestPage(page, { body: FORMATTED_BODY }, 'The last hour'),
    },
    {
        name: 'appearance',
        async arrange(page) {
            await openReader(page, SAMPLE_ARTICLE_TITLE);
            await pressButton(page, 'Text size and typeface');
            await pressButton(page, 'Larger text');
            await page.getByLabel('Size 4 of 7').waitFor();
            await page.getByRole('radio', { name: 'Sans Serif' }).click();
        },
    },
    { name: 'loading', arrange: (page) => readTestPage(page, 'hang', 'Getting the text') },
    { name: 'no-text', arrange: (page) => readTestPage(page, { body: '' }, 'Nothing to read') },
    {
        name: 'offline',
        parameters: { network: 'offline' },
        arrange: (page) => readTestPage(page, 'hang', 'You’re offline'),
    },
    {
        name: 'unreachable',
        arrange: (page) => readTestPage(page, { body: '', status: 403 }, 'couldn’t be loaded'),
    },
    {
        name: 'gone',
        arrange: (page) => readTestPage(page, { body: '', status: 404 }, 'removed it before'),
    },
];
