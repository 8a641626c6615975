import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { dragBy } from './harness/gestures';
import { getField, openItem, shareVideoFile } from './harness/item-detail-page';
import { getCard, pressButton, scrollGridTo } from './harness/library-page';
import { testPreview } from './harness/preview-test';

const ARTICLE = 'Four days hut to hut';
const SWIPE_TO_NEXT = { x: -150 };

function waitForPicture(page: Page, number: number, role: 'button' | 'img' = 'button') {
    return page.getByRole(role, { name: `Picture ${number} of 4` }).waitFor();
}

function swipePictures(page: Page, role: 'button' | 'img' = 'button'): Promise<void> {
    return dragBy(page.getByRole(role, { name: /^Picture/ }), SWIPE_TO_NEXT);
}

function swipeDetails(page: Page): Promise<void> {
    return dragBy(page.getByRole('toolbar'), SWIPE_TO_NEXT);
}

async function openFullScreen(page: Page): Promise<void> {
    await openItem(page, '4 photos');
    await pressButton(page, 'Full Screen');
    await waitForPicture(page, 1, 'img');
}

function waitUntilZoomed(page: Page): Promise<unknown> {
    return page.waitForFunction(() => {
        const picture = document.querySelector('[data-testid=zoomed-picture]');
        return (picture?.getBoundingClientRect().width ?? 0) > 1.5 * innerWidth;
    });
}

testPreview('a swipe shows the next item of the list', {}, async (page) => {
    await openItem(page, ARTICLE);

    await swipeDetails(page);

    await waitForPicture(page, 1);
});

testPreview('swiping photos moves on to the next item after the last one', {}, async (page) => {
    await openItem(page, '4 photos');
    for (const number of [2, 3, 4]) {
        await swipePictures(page);
        await waitForPicture(page, number);
    }

    await swipePictures(page);

    await getField(page, 'Saved text').waitFor();
});

testPreview('a note is still there after swiping away and restarting', {}, async (page) => {
    await openItem(page, ARTICLE);
    await getField(page, 'Note').fill('Bring cash');
    await swipeDetails(page);
    await waitForPicture(page, 1);

    await page.reload();
    await openItem(page, ARTICLE);

    assert.equal(await getField(page, 'Note').inputValue(), 'Bring cash');
});

testPreview('going back keeps the scroll position of the list', {}, async (page) => {
    await getCard(page, ARTICLE).waitFor();
    await scrollGridTo(page, 500);
    const card = getCard(page, 'Crème brûlée');
    await card.scrollIntoViewIfNeeded();
    const getScrollOffset = () => page.getByTestId('item-grid').evaluate((grid) => grid.scrollTop);
    const expectedOffset = await getScrollOffset();
    await card.click();
    await getField(page, 'Note').fill('Use a smaller dish.');

    await pressButton(page, 'Back');

    await page.getByRole('heading', { name: 'Library' }).waitFor();
    assert.ok(expectedOffset > 0);
    assert.equal(await getScrollOffset(), expectedOffset);
});

testPreview('the topic sheet creates a topic and closes', {}, async (page) => {
    await openItem(page, ARTICLE);
    await pressButton(page, 'Topic: Travel');

    await page.getByRole('searchbox', { name: 'Find or create a topic' }).fill('Mountains');
    await page.keyboard.press('Enter');

    await page.getByRole('button', { name: 'Topic: Mountains' }).waitFor();
});

testPreview('the tag sheet stays open for several tags', {}, async (page) => {
    await openItem(page, ARTICLE);
    await pressButton(page, 'Add Tags');
    const input = page.getByRole('searchbox', { name: 'Find or add a tag' });

    await input.fill('limestone');
    await input.press('Enter');
    await page.getByRole('button', { name: 'limestone', exact: true }).waitFor();
    await input.fill('lisb');
    await pressButton(page, 'lisbon');
    await page.mouse.click(195, 100);

    await page.getByRole('button', { name: 'Remove tag limestone' }).waitFor();
    await page.getByRole('button', { name: 'Remove tag lisbon' }).waitFor();
});

testPreview('closing full screen returns to the photo that was last shown', {}, async (page) => {
    await openFullScreen(page);
    await swipePictures(page, 'img');
    await waitForPicture(page, 2, 'img');

    await pressButton(page, 'Close');

    await waitForPicture(page, 2);
});

testPreview('a double tap zooms a full-screen photo', {}, async (page) => {
    await openFullScreen(page);

    await page.mouse.dblclick(195, 420, { delay: 20 });

    await waitUntilZoomed(page);
});

testPreview('a pinch zooms a full-screen photo', {}, async (page) => {
    await openFullScreen(page);
    const session = await page.context().newCDPSession(page);
    const sendTouches = (type: 'touchStart' | 'touchMove', distance: number) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: [-1, 1].map((side, id) => ({ id, x: 195, y: 420 + side * distance })),
        });

    await sendTouches('touchStart', 30);
    for (let distance = 40; distance <= 200; distance += 10)
        await sendTouches('touchMove', distance);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await waitUntilZoomed(page);
});

testPreview('dragging a full-screen photo down closes it', {}, async (page) => {
    await openFullScreen(page);

    await dragBy(page.getByRole('img', { name: /^Picture/ }), { y: 250 });

    await waitForPicture(page, 1);
});

testPreview('a saved video file plays', { library: 'empty' }, async (page) => {
    await shareVideoFile(page);
    await openItem(page, 'Blue hour');

    await pressButton(page, 'Play');

    await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0);
});
