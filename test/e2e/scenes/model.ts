import type { Page } from 'playwright-core';
import { openItem } from '@/test/e2e/harness/item-detail-page';
import { pressButton } from '@/test/e2e/harness/library-page';
import { pressDrawerRow } from '@/test/e2e/harness/navigation';
import type { Scene } from '@/test/e2e/harness/scene';

const ARTICLE = 'Four days hut to hut';
const SHORT_PAGE = 'Why we sleep worse';

type UrlParameters = Record<string, string>;

async function scrollToText(page: Page, text: string): Promise<void> {
    await page.getByText(text).first().scrollIntoViewIfNeeded();
}

async function summarizeArticle(page: Page): Promise<void> {
    await openItem(page, ARTICLE);
    await pressButton(page, 'Summarize');
}

function createSummaryScene(name: string, parameters: UrlParameters, expectedText: string): Scene {
    return {
        name: `summary-${name}`,
        parameters,
        async arrange(page) {
            await summarizeArticle(page);
            await scrollToText(page, expectedText);
        },
    };
}

function createMenuScene(name: string, parameters: UrlParameters, expectedText: string): Scene {
    const isOcr = 'ocr' in parameters;
    return {
        name,
        parameters,
        async arrange(page) {
            await openItem(page, isOcr ? '4 photos' : ARTICLE);
            await pressButton(page, 'More actions');
            await pressButton(page, isOcr ? 'Read Text' : 'Sort Again');
            await scrollToText(page, expectedText);
        },
    };
}

function createSettingsScene(name: string, parameters: UrlParameters): Scene {
    return {
        name: `settings-${name}`,
        parameters,
        arrange: (page) => pressDrawerRow(page, 'Settings'),
    };
}

export const scenes: Scene[] = [
    createSummaryScene('ready', {}, 'Summarize Again'),
    createSummaryScene('running', { inference: 'tooSlow' }, 'Finding the main points'),
    createSummaryScene('failed', { inference: 'refused' }, 'couldn’t be finished'),
    createSummaryScene('without-model', { model: 'downloadable', os: 'android' }, 'Download Model'),
    {
        name: 'summary-kept',
        async arrange(page) {
            await summarizeArticle(page);
            await scrollToText(page, 'Summarize Again');
            await page.evaluate(() => window.preview.settings.inference.setValue('refused'));
            await pressButton(page, 'Summarize Again');
            await scrollToText(page, 'this is the earlier one');
        },
    },
    {
        name: 'summary-sampled',
        async arrange(page) {
            await page.evaluate(async () => {
                const { store } = await window.preview.getRuntime();
                await store.write((transaction) =>
                    transaction.runStatement(
                        `UPDATE item_texts SET body_text = concat(body_text, body_text, body_text, body_text, body_text)`
                    )
                );
                // Only the first chunk is summarized; the model refuses the others.
                const { localModel } = window.preview.services;
                const { summarizeText } = localModel;
                localModel.summarizeText = (text, language) =>
                    summarizeText(text, language).finally(() => localModel.setFailure('refused'));
            });
            await summarizeArticle(page);
            await scrollToText(page, 'selection of passages');
        },
    },
    {
        name: 'summary-no-text',
        async arrange(page) {
            await page.evaluate(() => {
                window.preview.services.pageRenderer.renderPage = async (finalUrl) => ({
                    finalUrl,
                    html: '<title>Why we sleep worse in a new place</title><img src="bed.jpg">',
                });
            });
            await openItem(page, SHORT_PAGE, 'sleep');
            await pressButton(page, 'Summarize');
            await scrollToText(page, 'can’t be summarized');
        },
    },
    {
        name: 'summary-offline',
        parameters: { network: 'offline' },
        async arrange(page) {
            await openItem(page, SHORT_PAGE, 'sleep');
            await pressButton(page, 'Summarize');
            await scrollToText(page, 'couldn’t be loaded');
        },
    },
    createMenuScene('sorting-running', { inference: 'tooSlow' }, 'Choosing a topic'),
    createMenuScene('sorting-waiting', { inference: 'busy' }, 'Waiting to be sorted'),
    createMenuScene('sorting-failed', { inference: 'refused' }, 'couldn’t be sorted'),
    createMenuScene('ocr-running', { ocr: 'slow' }, 'Reading text'),
    createMenuScene('ocr-empty', { ocr: 'noText' }, 'No text found'),
    createMenuScene('ocr-failed', { ocr: 'failed' }, 'couldn’t be read'),
    createSettingsScene('disabled', { model: 'disabled' }),
    createSettingsScene('unsupported', { model: 'unsupportedDevice' }),
    createSettingsScene('downloadable', { model: 'downloadable', os: 'android' }),
    createSettingsScene('downloading', { model: 'downloading' }),
    {
        name: 'settings-skipped',
        parameters: { model: 'disabled' },
        async arrange(page) {
            await page.evaluate(() => window.preview.sendShare({ text: 'Buy rye flour' }));
            await scrollToText(page, 'Buy rye flour');
            await pressDrawerRow(page, 'Settings');
            await page.evaluate(async () => {
                window.preview.settings.model.setValue('available');
                await (await window.preview.getRuntime()).modelMonitor.refreshStatus();
            });
            await scrollToText(page, 'Sort 1 Earlier Item');
        },
    },
];
