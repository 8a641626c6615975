import assert from 'node:assert/strict';
import { getCard } from './harness/library-page';
import { testPreview } from './harness/preview-test';
import { waitUntilSettled } from './harness/scene';

/** The whole sample library fits this window. */
const TALL_WINDOW = { width: 1194, height: 4000 };

testPreview('the grid shows photos from their thumbnails only', TALL_WINDOW, async (page) => {
    await getCard(page, 'Four days hut to hut').waitFor();
    await waitUntilSettled(page);

    const shownUris = await page
        .getByTestId('item-grid')
        .locator('img')
        .evaluateAll((images) => images.map((image) => image.getAttribute('src')));
    const photos = await page.evaluate(async () => {
        const { services, store } = await window.preview.getRuntime();
        const rows = await store.getRows<{ original: string; thumbnail: string }>(
            'SELECT local_path AS original, thumbnail_path AS thumbnail FROM attachments'
        );
        return rows.map(({ original, thumbnail }) => ({
            originalUri: services.fileStore.getUri(original),
            thumbnailUri: services.fileStore.getUri(thumbnail),
        }));
    });

    assert.ok(photos.some(({ thumbnailUri }) => shownUris.includes(thumbnailUri)));
    assert.ok(photos.every(({ originalUri }) => !shownUris.includes(originalUri)));
});
