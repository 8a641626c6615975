import type { Scene } from '@/test/e2e/harness/scene';

export const scenes: Scene[] = [
    { name: 'desktop', width: 1280, height: 900, parameters: { frame: 'phone', panel: 'shown' } },
    { name: 'phone', parameters: { panel: 'shown' } },
    {
        name: 'phone-panel',
        parameters: { panel: 'shown' },
        async arrange(page) {
            await page.getByRole('button', { name: 'Dev panel' }).click();
            await page.getByRole('heading', { name: 'Share sheet' }).waitFor();
        },
    },
];
