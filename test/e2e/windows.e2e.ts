import assert from 'node:assert/strict';
import type { Locator, Page } from 'playwright-core';
import { getField, openItem } from './harness/item-detail-page';
import { getCard, pressButton, scrollGridTo } from './harness/library-page';
import { pressDrawerRow } from './harness/navigation';
import { testPreview } from './harness/preview-test';
import { waitUntilSettled } from './harness/scene';

const TABLET = { width: 1194 };
const ARTICLE_TITLE = 'Four days hut to hut';

function getWindow(page: Page, windowNumber: number): Locator {
    return page.getByRole('region', { name: `Window ${windowNumber}` });
}

/** The labels of the cards that are at least partly inside the viewport, the topmost first. */
async function getVisibleCardLabels(page: Page): Promise<(string | null)[]> {
    await waitUntilSettled(page);
    return page
        .getByTestId('item-grid')
        .getByRole('button')
        .evaluateAll((cards) =>
            cards
                .map((card) => ({ card, bounds: card.getBoundingClientRect() }))
                .filter(({ bounds }) => bounds.bottom > 0 && bounds.top < innerHeight)
                .sort((first, second) => first.bounds.top - second.bounds.top)
                .map(({ card }) => card.getAttribute('aria-label'))
        );
}

testPreview('an edit in a new window shows in the first', TABLET, async (page) => {
    await openItem(page, ARTICLE_TITLE);
    await pressButton(page, 'More actions');
    await pressButton(page, 'Open in New Window');
    await getWindow(page, 1).getByRole('button', { name: 'Back', exact: true }).click();

    await getWindow(page, 2).getByRole('textbox', { name: 'Title' }).fill('Summer plan');

    await getWindow(page, 1)
        .getByRole('button', { name: /^Summer plan,/ })
        .waitFor();
});

testPreview('a shortcut reaches only the window that has the keyboard', TABLET, async (page) => {
    await getCard(page, ARTICLE_TITLE).waitFor();
    await page.keyboard.press('Control+n');
    await getWindow(page, 2).getByRole('button', { name: ARTICLE_TITLE }).waitFor();

    await page.keyboard.press('Control+d');

    await getWindow(page, 2).getByTestId('overlay').waitFor();
    assert.equal(await getWindow(page, 1).getByTestId('overlay').count(), 0);
});

testPreview('Control+F focuses the search field from another screen', TABLET, async (page) => {
    await pressDrawerRow(page, 'Trash');
    await page.getByRole('heading', { name: 'Trash' }).waitFor();

    await page.keyboard.press('Control+f');

    await page.getByRole('searchbox').and(page.locator(':focus')).waitFor();
});

testPreview('Control+Backspace in a text field deletes a word', TABLET, async (page) => {
    await openItem(page, ARTICLE_TITLE);
    await getField(page, 'Note').fill('Book the huts');

    await page.keyboard.press('Control+Backspace');

    assert.equal(await getField(page, 'Note').inputValue(), 'Book the ');
});

testPreview('Escape ends typing, and then closes the item', TABLET, async (page) => {
    await openItem(page, ARTICLE_TITLE);
    await getField(page, 'Note').click();

    await page.keyboard.press('Escape');
    await getField(page, 'Note').and(page.locator(':not(:focus)')).waitFor();
    await page.keyboard.press('Escape');

    await page.getByRole('heading', { name: 'Library' }).waitFor();
});

testPreview('a control dims under the pointer', TABLET, async (page) => {
    const card = getCard(page, ARTICLE_TITLE);

    await card.hover();

    await card.and(page.locator('[style*="opacity: 0.8"]')).waitFor();
});

testPreview(
    'the library keeps its position while the window is resized',
    { ...TABLET, library: 'large', parameters: { itemCount: '300' } },
    async (page) => {
        await page.getByTestId('item-grid').getByRole('button').first().waitFor();
        await scrollGridTo(page, 2500);
        const initialLabels = await getVisibleCardLabels(page);

        for (const width of [834, 320, 1600, 1194]) {
            await page.setViewportSize({ width, height: 820 });
            const labels = await getVisibleCardLabels(page);
            const hasSameCards = labels.some((label) => initialLabels.includes(label));
            assert.ok(hasSameCards, `No initial card is visible at width ${width}`);
        }
    }
);

testPreview('an item keeps its position when the layout changes', TABLET, async (page) => {
    const text = Array.from({ length: 30 }, (_, index) => `Line ${index}`).join('\n\n');
    await openItem(page, ARTICLE_TITLE);
    await getField(page, 'Note').fill(text);
    await getField(page, 'Note').blur();
    await getField(page, 'Note').evaluate((note) => note.scrollIntoView());
    await waitUntilSettled(page);

    await page.setViewportSize({ width: 834, height: 820 });
    await waitUntilSettled(page);

    const titleBounds = await getField(page, 'Title').boundingBox();
    assert.ok(titleBounds && titleBounds.y < 0, 'The title is back in view');
});
