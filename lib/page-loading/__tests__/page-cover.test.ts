import type { CannedResponse } from '@/test/fakes/page-fetcher';
import { LIMITS } from '@/utils/limits';
import { COVER_BOUNDS, getItemDirectory, getMediaFileName } from '@/utils/media-paths';
import {
    COVER_TAG,
    COVER_URL,
    createHtml,
    createImageResponse,
    createParagraphs,
    FIRST_RETRY_DELAY_MS,
    loadLink,
    PAGE_URL,
    saveLink,
    waitUntil,
} from './page-fixtures';

async function saveLinkWithCover(coverResponse: CannedResponse | 'hang', head = COVER_TAG) {
    const link = await saveLink();
    link.pageFetcher.setResponse(PAGE_URL, { body: createHtml({ head }) });
    link.pageFetcher.setResponse(COVER_URL, coverResponse);
    return link;
}

test('the cover is stored as a thumbnail', async () => {
    const link = await saveLinkWithCover(await createImageResponse(1920, 960));

    await link.runJobs();

    expect((await link.readItem())?.cover).toMatchObject({
        width: COVER_BOUNDS.maxWidth,
        height: 480,
    });
});

test('a refreshed cover leaves no other file', async () => {
    const link = await saveLinkWithCover(await createImageResponse());
    await link.runJobs();

    await link.refreshPage();

    const coverName = getMediaFileName((await link.readItem())?.cover?.path ?? '');
    expect(await link.fileStore.listDirectory(getItemDirectory(link.itemId))).toEqual([coverName]);
    expect(await link.fileStore.listDirectory('cover-downloads')).toEqual([]);
});

test.each([
    ['cover.jpg', 'http://moved.example/new/cover.jpg'],
    ['//images.example/cover.jpg', 'http://images.example/cover.jpg'],
])('og:image %s is resolved against the final URL', async (reference, expectedUrl) => {
    const head = `<meta property="og:image" content="${reference}">`;
    const finalUrl = 'http://moved.example/new/page';

    const link = await loadLink({ body: createHtml({ head }), finalUrl });

    expect(link.pageFetcher.requestedUrls).toEqual([PAGE_URL, expectedUrl]);
});

test.each([
    ['a 1×1 pixel', () => createImageResponse(1, 1)],
    ['not an image', async () => ({ body: 'text', contentType: 'image/jpeg' })],
    ['missing', async () => ({ body: '', status: 404 })],
    [
        'too large',
        async () => ({ body: new Uint8Array(LIMITS.coverByteCount + 1), contentType: 'image/png' }),
    ],
])('an og:image that is %s gives no cover and no retry', async (_, createResponse) => {
    const link = await saveLinkWithCover(await createResponse());

    await link.runJobs();

    expect(await link.readItem()).toMatchObject({ cover: null, pageStatus: 'done' });
    expect(await link.findJob('page')).toBeNull();
});

test('an og:image with a file: URL is not requested', async () => {
    const head = '<meta property="og:image" content="file:///cover.jpg">';

    const link = await loadLink({ body: createHtml({ head }) });

    expect(link.pageFetcher.requestedUrls).toEqual([PAGE_URL]);
});

test('the next candidate is used when the first is unusable', async () => {
    const head = `<meta property="og:image" content="/pixel.gif"><meta name="twitter:image" content="${COVER_URL}">`;
    const link = await saveLinkWithCover(await createImageResponse(600, 400), head);
    link.pageFetcher.setResponse(
        'https://ridges.example/pixel.gif',
        await createImageResponse(1, 1)
    );

    await link.runJobs();

    expect((await link.readItem())?.cover).toMatchObject({ width: 600 });
});

describe('when the image times out', () => {
    async function timeOutCover() {
        const link = await saveLinkWithCover('hang');
        const run = link.runJobs();
        await waitUntil(() => link.pageFetcher.requestedUrls.includes(COVER_URL));
        const itemDuringRequest = await link.readItem();
        link.clock.advanceTime(LIMITS.pageTimeoutMs);
        await run;
        return { link, itemDuringRequest };
    }

    test('title and text are already stored', async () => {
        const { itemDuringRequest } = await timeOutCover();

        expect(itemDuringRequest).toMatchObject({ title: 'Ridge walks', wordCount: 240 });
    });

    test('only the cover is retried', async () => {
        const { link } = await timeOutCover();
        link.pageFetcher.setResponse(COVER_URL, await createImageResponse());

        link.clock.advanceTime(FIRST_RETRY_DELAY_MS);
        await link.runJobs();

        expect(link.pageFetcher.requestedUrls).toEqual([PAGE_URL, COVER_URL, COVER_URL]);
        expect((await link.readItem())?.cover).not.toBeNull();
    });
});

test('the preview image of a share stays when the page has no image', async () => {
    const cover = { path: 'items/preview.jpg', width: 300, height: 200 };

    const link = await loadLink({ body: createHtml() }, { cover });

    expect(await link.readItem()).toMatchObject({ cover, pageStatus: 'done' });
});

test('a post without an image does not take the image that its site declares', async () => {
    const url = 'https://forum.example/t/ridge-walks/42';
    const body = createHtml({ head: COVER_TAG, body: createParagraphs(3) });

    const link = await loadLink({ body }, { url });

    expect(await link.readItem()).toMatchObject({ kind: 'post', cover: null });
    expect(link.pageFetcher.requestedUrls).toEqual([url]);
});
