import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { pressButton } from './harness/library-page';
import { testPreview } from './harness/preview-test';
import { openReader, scrollArticleTo, shareTestPage } from './harness/reader-page';
import { waitUntilSettled } from './harness/scene';

const TITLE = 'Every stage of the walk';
const STAGE_COUNT = 2000;

function createStages(stageCount: number): string {
    return Array.from({ length: stageCount }, (_, index) => {
        const text = 'The path climbs through beech woods to a hut. '.repeat(2 + (index % 5));
        return `<p>Stage ${index}. ${text}</p>`;
    }).join('');
}

async function readPage(page: Page, body: string): Promise<void> {
    await shareTestPage(page, TITLE, { body });
    await openReader(page, TITLE);
    await page.getByText('Stage 0.').waitFor();
}

async function readToMiddle(page: Page): Promise<number> {
    await readPage(page, createStages(STAGE_COUNT));
    await waitUntilSettled(page);
    await scrollArticleTo(page, 60_000);
    await waitUntilSettled(page);
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 50);
    return getTopStage(page);
}

/** Returns the number of the paragraph at the top of the viewport. */
async function getTopStage(page: Page): Promise<number> {
    await waitUntilSettled(page);
    const text = await page.getByTestId('article').evaluate((article) => {
        const { top, left, width } = article.getBoundingClientRect();
        const paragraphs = [4, 24, 44].map(
            (offset) => document.elementFromPoint(left + width / 2, top + offset)?.textContent
        );
        return paragraphs.find((paragraph) => paragraph?.startsWith('Stage'));
    });
    return Number(/\d+/.exec(text ?? '')?.[0]);
}

testPreview(
    'a long page renders only the rows near the viewport',
    { library: 'empty' },
    async (page) => {
        await readToMiddle(page);

        assert.ok((await page.getByText(/^Stage \d+\./).count()) < 50);
    }
);

testPreview(
    'the reader resumes at the paragraph where it was closed',
    { library: 'empty' },
    async (page) => {
        const stage = await readToMiddle(page);
        assert.ok(stage > 100);

        await pressButton(page, 'Back');
        await pressButton(page, 'Read');

        await page.getByText(`Stage ${stage}.`).waitFor();
        assert.equal(await getTopStage(page), stage);
    }
);

testPreview(
    'a larger text size keeps the paragraph at the top',
    { library: 'empty' },
    async (page) => {
        const stage = await readToMiddle(page);

        await pressButton(page, 'Text size and typeface');
        await pressButton(page, 'Larger text');
        await page.getByLabel('Size 4 of 7').waitFor();
        await page.mouse.click(200, 200);
        await page.getByLabel('Size 4 of 7').waitFor({ state: 'detached' });

        assert.equal(await getTopStage(page), stage);
    }
);

testPreview('text that a script adds is shown', { library: 'empty' }, async (page) => {
    const addStages = `document.querySelector('article').innerHTML = '${createStages(20)}'`;

    await readPage(page, `<script>setTimeout(() => { ${addStages} }, 700)</script>`);

    assert.ok(await page.getByText('Available offline').isVisible());
});

testPreview(
    'an image that was seen stays available offline',
    { library: 'empty' },
    async (page) => {
        await readPage(
            page,
            `<img src="/pictures/mountainHut.jpg" alt="The hut">${createStages(20)}`
        );
        await page.getByRole('img', { name: 'The hut' }).waitFor();
        await pressButton(page, 'Back');

        await page.evaluate(() => window.preview.settings.network.setValue('offline'));
        await pressButton(page, 'Read');

        await page.getByRole('img', { name: 'The hut' }).waitFor();
        assert.equal(await page.getByText('This picture will load').count(), 0);
    }
);
