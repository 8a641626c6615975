import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { dragBy } from './harness/gestures';
import { getCard, pressButton, scrollGridTo, searchFor, selectCards } from './harness/library-page';
import { testPreview } from './harness/preview-test';
import { waitUntilSettled } from './harness/scene';

const FIRST_CARD = 'Four days hut to hut';
const LARGE_LIBRARY = { library: 'large', parameters: { itemCount: '500' } } as const;

/** Returns the labels of the cards that are at least partly in the window, from the top. */
async function getVisibleLabels(page: Page): Promise<string[]> {
    await waitUntilSettled(page);
    return page
        .getByTestId('item-grid')
        .getByRole('button')
        .evaluateAll((cards) =>
            cards
                .map((card) => ({ label: card.ariaLabel ?? '', box: card.getBoundingClientRect() }))
                .filter(({ box }) => box.bottom > 0 && box.top < window.innerHeight)
                .sort((first, second) => first.box.top - second.box.top)
                .map(({ label }) => label)
        );
}

async function getScrollOffset(page: Page): Promise<number> {
    await waitUntilSettled(page);
    return page.getByTestId('item-grid').evaluate((grid) => grid.scrollTop);
}

async function scrollDown(page: Page, offset: number): Promise<void> {
    await page.getByTestId('item-grid').getByRole('button').first().waitFor();
    await scrollGridTo(page, offset);
    await waitUntilSettled(page);
}

async function isSearchFieldInWindow(page: Page): Promise<boolean> {
    await waitUntilSettled(page);
    const box = await page.getByRole('searchbox').boundingBox();
    return box !== null && box.y > 0;
}

testPreview('the header leaves on scrolling down and returns on scrolling up', {}, async (page) => {
    await scrollDown(page, 900);
    assert.equal(await isSearchFieldInWindow(page), false);

    await scrollGridTo(page, 800);
    assert.equal(await isSearchFieldInWindow(page), true);
});

testPreview('a new save appears at the top of an unscrolled library', {}, async (page) => {
    await getCard(page, FIRST_CARD).waitFor();

    await page.evaluate(async () => {
        await window.preview.sendShare({ text: 'Buy figs' });
        await window.preview.sendShare({ text: 'Call the plumber' });
    });

    await getCard(page, 'Call the plumber').waitFor();
    assert.equal(await getScrollOffset(page), 0);
});

testPreview('saving from the add sheet scrolls to the new card', {}, async (page) => {
    await scrollDown(page, 1500);
    await scrollGridTo(page, 1400);

    await pressButton(page, 'Add');
    await page.getByLabel('Link or text').fill('Buy figs');
    await pressButton(page, 'Save');

    await getCard(page, 'Buy figs').waitFor();
    assert.equal(await getScrollOffset(page), 0);
});

testPreview('search results start at the top', LARGE_LIBRARY, async (page) => {
    await scrollDown(page, 4000);
    await scrollGridTo(page, 3900);

    await searchFor(page, 'a');

    await page.getByText(/\d+ results/).waitFor();
    assert.equal(await getScrollOffset(page), 0);
});

testPreview('a resized window keeps its cards in view', LARGE_LIBRARY, async (page) => {
    await scrollDown(page, 5000);
    const [, , label = ''] = await getVisibleLabels(page);

    await page.setViewportSize({ width: 1194, height: 844 });

    assert.ok((await getVisibleLabels(page)).includes(label));
});

testPreview('the add sheet keeps its text when it is swiped away', {}, async (page) => {
    const field = page.getByLabel('Link or text');
    await pressButton(page, 'Add');
    await field.fill('Half a thought');

    await dragBy(page.getByRole('heading', { name: 'Add to Library' }), { y: 280 });
    await field.waitFor({ state: 'detached' });
    await pressButton(page, 'Add');

    assert.equal(await field.inputValue(), 'Half a thought');
});

testPreview('a long press selects without moving the card', {}, async (page) => {
    await getCard(page, FIRST_CARD).waitFor();
    await waitUntilSettled(page);
    const box = await getCard(page, FIRST_CARD).boundingBox();

    await selectCards(page, FIRST_CARD);

    await waitUntilSettled(page);
    assert.deepEqual(await getCard(page, FIRST_CARD).boundingBox(), box);
});

testPreview('the color sheet colors the selected items', {}, async (page) => {
    await selectCards(page, FIRST_CARD, 'I went to the woods');

    await pressButton(page, 'Color');
    await pressButton(page, 'Orange');

    await page.getByLabel(/^Four days.*, Orange/).waitFor();
    await page.getByLabel(/^I went to the woods.*, Orange/s).waitFor();
});

testPreview('the topic sheet finds a topic for the selected items', {}, async (page) => {
    await selectCards(page, FIRST_CARD, 'I went to the woods');

    await pressButton(page, 'Set Topic');
    await page.getByLabel('Find or create a topic').fill('foo');
    await pressButton(page, 'Food');

    await page.getByText('Set the topic of 2 items').waitFor();
});
