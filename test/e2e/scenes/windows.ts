import { openItem } from '@/test/e2e/harness/item-detail-page';
import { pressButton } from '@/test/e2e/harness/library-page';
import type { Scene } from '@/test/e2e/harness/scene';

export const scenes: Scene[] = [
    {
        name: 'item-beside-library',
        width: 1194,
        async arrange(page) {
            await openItem(page, 'Four days hut to hut');
            await pressButton(page, 'More actions');
            await pressButton(page, 'Open in New Window');
            await page.getByRole('button', { name: 'Back', exact: true }).first().click();
        },
    },
];
