import type { Page } from 'playwright-core';
import { getCard, pressButton, selectCards } from '@/test/e2e/harness/library-page';
import { pressDrawerRow } from '@/test/e2e/harness/navigation';
import type { Scene } from '@/test/e2e/harness/scene';

const LONG_TITLE =
    'Donaudampfschifffahrtsgesellschaftskapitänsmütze, and what else a title can hold when nobody stops its author';

function openTrash(page: Page): Promise<void> {
    return pressDrawerRow(page, 'Trash');
}

export const scenes: Scene[] = [
    { name: 'list', arrange: openTrash },
    {
        name: 'without-covers',
        async arrange(page) {
            await page.evaluate(async (subject) => {
                await window.preview.sendShare({ text: 'Ask Ana about the ferry times' });
                await window.preview.sendShare({ url: 'https://ferries.example/times', subject });
            }, LONG_TITLE);
            await getCard(page, 'Donau').waitFor();
            await selectCards(page, 'Donau', 'Ask Ana');
            await pressButton(page, 'Delete');
            await openTrash(page);
        },
    },
    {
        name: 'delete-now',
        async arrange(page) {
            await openTrash(page);
            await page.getByText('Delete Now').first().click();
        },
    },
    {
        name: 'empty-trash',
        async arrange(page) {
            await openTrash(page);
            await pressButton(page, 'Empty Trash');
        },
    },
    { name: 'empty', library: 'empty', arrange: openTrash },
];
