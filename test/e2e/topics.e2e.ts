import assert from 'node:assert/strict';
import { pressLong } from './harness/gestures';
import { pressButton } from './harness/library-page';
import { pressDrawerRow } from './harness/navigation';
import { testPreview } from './harness/preview-test';
import { chooseMenuAction, getLabelRow, openTagsTab, submitName } from './harness/topics-page';

testPreview('renames a topic from the menu of a long press', {}, async (page) => {
    await pressDrawerRow(page, 'Topics');
    await pressLong(getLabelRow(page, 'Food'));

    await pressButton(page, 'Rename');
    await submitName(page, 'Cooking');

    await getLabelRow(page, 'Cooking').waitFor();
    await page.getByTestId('overlay').first().waitFor({ state: 'detached' });
});

testPreview('keeps the typed name when the offer to merge is declined', {}, async (page) => {
    await pressDrawerRow(page, 'Topics');
    await chooseMenuAction(page, 'Food', 'Rename');
    await submitName(page, 'travel');

    await pressButton(page, 'Cancel');

    assert.equal(await page.getByRole('textbox', { name: 'Name' }).inputValue(), 'travel');
});

testPreview('merges a topic into one found in the sheet', {}, async (page) => {
    await pressDrawerRow(page, 'Topics');
    await chooseMenuAction(page, 'Food', 'Merge Into…');

    await page.getByRole('searchbox', { name: 'Find a topic' }).fill('mus');
    await page.getByRole('button', { name: /^Music,/ }).click();
    await pressButton(page, 'Merge');

    await getLabelRow(page, 'Food').waitFor({ state: 'detached' });
});

testPreview('shows the first match when a scrolled tag list is filtered', {}, async (page) => {
    await openTagsTab(page);
    const list = page.getByTestId('label-list');
    await list.getByRole('button').first().waitFor();
    await list.evaluate((element) => {
        element.scrollTop = 1500;
    });

    await page.getByRole('searchbox', { name: 'Find a tag' }).fill('e');

    await page.waitForFunction((element) => element?.scrollTop === 0, await list.elementHandle());
});
