import type { Page } from 'playwright-core';
import type { Scene } from '@/test/e2e/harness/scene';

function shareDamagedPhoto(page: Page): Promise<unknown> {
    return page.evaluate(() => {
        const uri = URL.createObjectURL(new Blob(['not an image']));
        const file = { uri, name: 'lake.jpg', mimeType: 'image/jpeg', byteCount: null };
        return window.preview.sendShare({ text: 'At the lake', files: [file] });
    });
}

export const scenes: Scene[] = [
    {
        name: 'file-failed',
        async arrange(page) {
            await shareDamagedPhoto(page);
            await page.getByText('1 file couldn’t be saved').waitFor();
        },
    },
    {
        name: 'storage-full',
        async arrange(page) {
            await page.evaluate(() => {
                window.preview.services.imageProcessor.createImageThumbnail = () =>
                    Promise.reject(new Error('ENOSPC'));
            });
            await shareDamagedPhoto(page);
            await page.getByText('waiting for storage').waitFor();
        },
    },
];
