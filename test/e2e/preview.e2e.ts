import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { SAMPLE_ITEMS } from '@/dev/sample-library/sample-items';
import { waitForPreview } from './harness/preview-page';
import { testPreview } from './harness/preview-test';

const WITH_PANEL = { width: 1280, parameters: { frame: 'phone', panel: 'shown' } };

function countItems(page: Page): Promise<number> {
    return page.evaluate(async () => {
        const { store } = await window.preview.getRuntime();
        return (await store.getRows('SELECT id FROM items')).length;
    });
}

testPreview(
    'opens with the sample library',
    { parameters: { library: 'stored' } },
    async (page) => {
        assert.equal(await countItems(page), SAMPLE_ITEMS.length);
    }
);

testPreview('replaces the library from the dev panel', WITH_PANEL, async (page) => {
    const reloaded = page.waitForEvent('load');

    await page.getByRole('button', { name: 'Empty' }).click();

    await reloaded;
    await waitForPreview(page);
    assert.equal(await countItems(page), 0);
});

testPreview('keeps a file after a reload', { library: 'empty' }, async (page) => {
    await page.evaluate(() =>
        window.preview.services.fileStore.writeBytes(
            'notes/first.txt',
            new TextEncoder().encode('kept')
        )
    );

    await page.reload();

    await waitForPreview(page);
    const content = await page.evaluate(async () =>
        (await fetch(window.preview.services.fileStore.getUri('notes/first.txt'))).text()
    );
    assert.equal(content, 'kept');
});

testPreview('shows why the share sheet refuses a zip file', WITH_PANEL, async (page) => {
    const zipFile = { name: 'archive.zip', mimeType: 'application/zip', buffer: Buffer.from('PK') };
    await page.getByLabel('Files').setInputFiles(zipFile);

    await page.getByRole('button', { name: 'Share to Bowerbird' }).click();

    await page.getByText('This can’t be saved (unsupported)').waitFor();
});

testPreview('makes a thumbnail from a stored video', { library: 'empty' }, async (page) => {
    const size = await page.evaluate(async () => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
        const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
        const recorded = new Promise<BlobEvent>((resolve) => {
            recorder.ondataavailable = resolve;
        });
        const started = new Promise((resolve) => {
            recorder.onstart = resolve;
        });
        const paintTimer = setInterval(() => canvas.getContext('2d')?.fillRect(0, 0, 320, 180), 20);
        recorder.start();
        await started;
        await new Promise((resolve) => setTimeout(resolve, 500));
        recorder.stop();
        clearInterval(paintTimer);

        const { fileStore, imageProcessor } = window.preview.services;
        await fileStore.writeBytes(
            'clip.webm',
            new Uint8Array(await (await recorded).data.arrayBuffer())
        );
        const bounds = { maxWidth: 160, maxHeight: 160 };
        return (await imageProcessor.createVideoThumbnail(fileStore.getUri('clip.webm'), bounds))
            .size;
    });

    assert.deepEqual(size, { width: 160, height: 90 });
});
