import type { Page } from 'playwright-core';
import {
    getCard,
    pressButton,
    scrollGridTo,
    searchFor,
    selectCards,
} from '@/test/e2e/harness/library-page';
import { pressDrawerRow } from '@/test/e2e/harness/navigation';
import { shareTestPage } from '@/test/e2e/harness/reader-page';
import type { Scene } from '@/test/e2e/harness/scene';
import { getLabelRow, openTagsTab, submitName } from '@/test/e2e/harness/topics-page';
import { ITEMS_DIRECTORY } from '@/utils/media-paths';

const FIRST_CARD = 'Four days hut to hut';
const LONG_TITLE =
    'Donaudampfschifffahrtsgesellschaftskapitänsmütze: a very long title that goes on well past the three lines that a card has for it';

function waitForText(page: Page, text: string | RegExp): Promise<void> {
    return page.getByText(text).first().waitFor();
}

function selectTwoCards(page: Page): Promise<void> {
    return selectCards(page, FIRST_CARD, 'I went to the woods');
}

function createSearchScene(name: string, query: string, expectedText: string | RegExp): Scene {
    return {
        name,
        async arrange(page) {
            await searchFor(page, query);
            await waitForText(page, expectedText);
        },
    };
}

async function shareLinks(page: Page): Promise<void> {
    await page.evaluate(async (subject) => {
        await window.preview.sendShare({ url: 'https://unreachable.example/long', subject });
        await window.preview.sendShare({ url: 'https://unreachable.example/ridge-walks' });
    }, LONG_TITLE);
    await getCard(page, 'unreachable.example/ridge-walks').waitFor();
}

export const scenes: Scene[] = [
    { name: 'grid', arrange: (page) => getCard(page, FIRST_CARD).waitFor() },
    {
        name: 'grid-scrolled',
        async arrange(page) {
            await getCard(page, FIRST_CARD).waitFor();
            await scrollGridTo(page, 800);
        },
    },
    { name: 'cards-offline', parameters: { network: 'offline' }, arrange: shareLinks },
    {
        name: 'cards-loading',
        async arrange(page) {
            await page.evaluate(() => {
                window.preview.services.pageFetcher.fetchResource = () => new Promise(() => {});
            });
            await shareLinks(page);
        },
    },
    {
        name: 'cards-unreachable',
        async arrange(page) {
            await shareLinks(page);
            await waitForText(page, 'Couldn’t reach this page');
        },
    },
    {
        name: 'cards-page-not-found',
        async arrange(page) {
            await shareTestPage(page, 'Walking times', { status: 404, body: '' });
            await waitForText(page, 'Page not found');
        },
    },
    {
        name: 'cards-not-downloaded',
        async arrange(page) {
            await page.evaluate(
                (directory) => window.preview.services.fileStore.deletePath(directory),
                ITEMS_DIRECTORY
            );
            await pressButton(page, 'Show archive');
            await waitForText(page, 'Not downloaded yet');
        },
    },
    { name: 'archive', arrange: (page) => pressButton(page, 'Show archive') },
    { name: 'topic', arrange: (page) => pressDrawerRow(page, 'Travel') },
    createSearchScene('search-results', 'board', /\d+ results/),
    createSearchScene('search-color', 'green', /mentions? “green”/),
    createSearchScene('search-archived', 'a', /in the archive/),
    createSearchScene('search-no-results', 'zeppelin', 'No results for “zeppelin”'),
    { name: 'selection', arrange: selectTwoCards },
    {
        name: 'selection-color',
        async arrange(page) {
            await selectTwoCards(page);
            await pressButton(page, 'Color');
        },
    },
    {
        name: 'selection-topic',
        async arrange(page) {
            await selectTwoCards(page);
            await pressButton(page, 'Set Topic');
        },
    },
    {
        name: 'selection-undo',
        async arrange(page) {
            await selectTwoCards(page);
            await pressButton(page, 'Archive');
            await waitForText(page, 'Archived 2 items');
        },
    },
    { name: 'add', arrange: (page) => pressButton(page, 'Add') },
    {
        name: 'add-error',
        async arrange(page) {
            await pressButton(page, 'Add');
            await pressButton(page, 'Save');
            await waitForText(page, 'Enter a link or some text.');
        },
    },
    { name: 'empty', library: 'empty', arrange: (page) => waitForText(page, /Nothing saved yet/) },
    {
        name: 'empty-archive',
        library: 'empty',
        arrange: (page) => pressButton(page, 'Show archive'),
    },
    {
        name: 'empty-topic',
        async arrange(page) {
            await pressDrawerRow(page, 'Topics');
            await pressButton(page, 'New Topic');
            await submitName(page, 'Gift Ideas');
            await getLabelRow(page, 'Gift Ideas').click();
            await waitForText(page, 'Nothing in this topic');
        },
    },
    {
        name: 'empty-tag',
        async arrange(page) {
            await openTagsTab(page);
            await page.getByRole('searchbox', { name: 'Find a tag' }).fill('huts');
            await getLabelRow(page, 'huts').click();
            await selectCards(page, FIRST_CARD);
            await pressButton(page, 'Delete');
            await waitForText(page, 'Nothing with this tag');
        },
    },
    { name: 'empty-color', library: 'empty', arrange: (page) => pressDrawerRow(page, 'Yellow') },
    {
        name: 'empty-kind',
        library: 'empty',
        async arrange(page) {
            await page.evaluate(() => window.preview.sendShare({ text: 'A note' }));
            await pressButton(page, 'Screenshot');
        },
    },
    {
        name: 'empty-all-archived',
        async arrange(page) {
            await selectCards(page, FIRST_CARD);
            await pressButton(page, 'Select All');
            await waitForText(page, 'Deselect All');
            await pressButton(page, 'Archive');
            await waitForText(page, 'You’re all caught up');
        },
    },
];
