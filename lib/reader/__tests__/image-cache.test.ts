import { loadCachedImage } from '@/lib/reader/image-cache';
import { createTestServices, type TestServices } from '@/test/create-test-services';

const IMAGE_URL = 'https://ridges.example/hut.jpg';
const IMAGE = { body: new Uint8Array([1, 2, 3]), contentType: 'image/jpeg' };

function loadImage(services: TestServices) {
    return loadCachedImage(services, 'item-1', IMAGE_URL, new AbortController().signal);
}

test('an image that was seen once is available offline', async () => {
    const services = createTestServices();
    services.pageFetcher.setResponse(IMAGE_URL, IMAGE);
    await loadImage(services);
    services.networkMonitor.setState('offline');

    const path = await loadImage(services);

    expect([...(await services.fileStore.readBytes(path ?? ''))]).toEqual([1, 2, 3]);
});

test('a failed download is not cached', async () => {
    const services = createTestServices();
    services.pageFetcher.setResponse(IMAGE_URL, { status: 503, body: 'Busy' });
    expect(await loadImage(services)).toBeNull();

    services.pageFetcher.setResponse(IMAGE_URL, IMAGE);

    expect(await loadImage(services)).not.toBeNull();
});
