import type { Page } from 'playwright-core';
import { pressButton } from '@/test/e2e/harness/library-page';
import { pressDrawerRow } from '@/test/e2e/harness/navigation';
import type { Scene } from '@/test/e2e/harness/scene';
import {
    chooseMenuAction,
    getLabelRow,
    openTagsTab,
    submitName,
} from '@/test/e2e/harness/topics-page';

const LONG_NAME = 'Donaudampfschifffahrtsgesellschaft and other very long names';

function createTopicScene(name: string, arrange: (page: Page) => Promise<unknown>): Scene {
    return {
        name,
        async arrange(page) {
            await pressDrawerRow(page, 'Topics');
            await getLabelRow(page, 'Travel').waitFor();
            await arrange(page);
        },
    };
}

async function renameToLongName(page: Page): Promise<void> {
    await chooseMenuAction(page, 'Food', 'Rename');
    await submitName(page, LONG_NAME);
    await getLabelRow(page, LONG_NAME).waitFor();
}

export const scenes: Scene[] = [
    createTopicScene('list', async () => {}),
    createTopicScene('long-name', renameToLongName),
    createTopicScene('few-covers', async (page) => {
        await pressButton(page, 'New Topic');
        await submitName(page, 'Gift Ideas');
        await page.getByText('Created “Gift Ideas”').waitFor();
        await page.getByTestId('label-list').evaluate((list) => {
            list.scrollTop = list.scrollHeight;
        });
    }),
    createTopicScene('menu', (page) => pressButton(page, 'Options for Travel')),
    createTopicScene('name-in-use', async (page) => {
        await pressButton(page, 'New Topic');
        await submitName(page, 'travel');
        await page.getByRole('alert').waitFor();
    }),
    createTopicScene('rename-offers-merge', async (page) => {
        await chooseMenuAction(page, 'Food', 'Rename');
        await submitName(page, 'travel');
        await page.getByRole('alertdialog').waitFor();
    }),
    createTopicScene('merge', (page) => chooseMenuAction(page, 'Food', 'Merge Into…')),
    createTopicScene('delete', async (page) => {
        await renameToLongName(page);
        await chooseMenuAction(page, LONG_NAME, 'Delete Topic');
    }),
    { name: 'empty', library: 'empty', arrange: (page) => pressDrawerRow(page, 'Topics') },
    { name: 'tags', arrange: openTagsTab },
    {
        name: 'tags-no-match',
        async arrange(page) {
            await openTagsTab(page);
            await page.getByRole('searchbox', { name: 'Find a tag' }).fill('zeppelin');
        },
    },
    { name: 'tags-empty', library: 'empty', arrange: openTagsTab },
];
