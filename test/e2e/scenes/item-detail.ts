import type { Page } from 'playwright-core';
import { getField, openItem, shareVideoFile } from '@/test/e2e/harness/item-detail-page';
import { pressButton } from '@/test/e2e/harness/library-page';
import type { Scene } from '@/test/e2e/harness/scene';

const ARTICLE = 'Four days hut to hut';
const LONG_TITLE =
    'Donaudampfschifffahrtsgesellschaftskapitänsmütze: a very long title that goes on and on, well past the three lines that a card has for it, and then some more';
const PARAGRAPH =
    'The path leaves the last village through a gap in the limestone and does not level out until noon.\n\n';

function createItemScene(name: string, labelStart: string, query?: string): Scene {
    return { name, arrange: (page) => openItem(page, labelStart, query) };
}

function createButtonScene(name: string, labelStart: string, buttonName: string): Scene {
    return {
        name,
        async arrange(page) {
            await openItem(page, labelStart);
            await pressButton(page, buttonName);
        },
    };
}

/** Shares and opens a link whose page request has the given outcome. */
async function openLink(page: Page, outcome: 'hang' | 'fail' | 'notFound'): Promise<void> {
    await page.evaluate(async (expectedOutcome) => {
        const { services, sendShare } = window.preview;
        const url = 'https://unreachable.example/ridge-walks';
        if (expectedOutcome === 'hang') {
            services.pageFetcher.fetchResource = () => new Promise(() => {});
        } else if (expectedOutcome === 'notFound') {
            services.pageFetcher.fetchResource = async () => ({
                status: 404,
                finalUrl: url,
                contentType: 'text/html',
                bytes: new Uint8Array(),
                isTruncated: false,
            });
        }
        await sendShare({ url });
    }, outcome);
    await openItem(page, 'unreachable.example/ridge-walks');
}

export const scenes: Scene[] = [
    createItemScene('web', ARTICLE),
    createItemScene('web-without-cover', 'A practical guide', 'practical guide'),
    createItemScene('photos', '4 photos'),
    createItemScene('video-link', 'Mix any color', 'three tubes'),
    createItemScene('app', 'Night Sky Atlas', 'atlas'),
    createItemScene('post', 'Why does this one', 'climb down'),
    createItemScene('text', 'I went to the woods'),
    createItemScene('screenshot', 'Screenshot, Red', 'boarding'),
    {
        name: 'recognized-text',
        async arrange(page) {
            await openItem(page, 'Screenshot, Red', 'boarding');
            await pressButton(page, 'Recognized text');
            await getField(page, 'Note').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'long-text',
        async arrange(page) {
            await page.evaluate(
                (text) => window.preview.sendShare({ text }),
                PARAGRAPH.repeat(10_000)
            );
            await openItem(page, 'The path leaves');
        },
    },
    {
        name: 'long-title',
        async arrange(page) {
            await openItem(page, ARTICLE);
            await getField(page, 'Title').fill(LONG_TITLE);
            await getField(page, 'Title').blur();
        },
    },
    {
        name: 'scrolled',
        async arrange(page) {
            await openItem(page, ARTICLE);
            await getField(page, 'Note').fill(PARAGRAPH.repeat(8));
            await getField(page, 'Note').evaluate((note) => note.scrollIntoView({ block: 'end' }));
        },
    },
    {
        name: 'video-file',
        async arrange(page) {
            await shareVideoFile(page);
            await openItem(page, 'Blue hour');
        },
    },
    {
        name: 'video-playing',
        async arrange(page) {
            await shareVideoFile(page);
            await openItem(page, 'Blue hour');
            await pressButton(page, 'Play');
            await page.locator('video').waitFor();
        },
    },
    createButtonScene('full-screen', '4 photos', 'Full Screen'),
    createButtonScene('menu', ARTICLE, 'More actions'),
    createButtonScene('topic-sheet', ARTICLE, 'Topic: Travel'),
    createButtonScene('tag-sheet', ARTICLE, 'Add Tags'),
    createButtonScene('archived', ARTICLE, 'Archive'),
    { name: 'page-pending', arrange: (page) => openLink(page, 'hang') },
    {
        name: 'page-offline',
        parameters: { network: 'offline' },
        arrange: (page) => openLink(page, 'fail'),
    },
    { name: 'page-unreachable', arrange: (page) => openLink(page, 'fail') },
    { name: 'page-gone', arrange: (page) => openLink(page, 'notFound') },
    {
        name: 'save-failed',
        expectedErrors: [/disk is full/],
        async arrange(page) {
            await openItem(page, ARTICLE);
            await page.evaluate(async () => {
                const { store } = await window.preview.getRuntime();
                store.write = () => Promise.reject(new Error('database or disk is full'));
            });
            await getField(page, 'Note').fill('Book the second hut by Friday.');
            await page.getByText('Your changes aren’t saved yet.').waitFor();
        },
    },
];
