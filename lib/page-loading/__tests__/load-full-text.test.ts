import { loadFullText } from '@/lib/page-loading/load-full-text';
import { LIMITS } from '@/utils/limits';
import {
    COVER_TAG,
    COVER_URL,
    createHtml,
    createImageResponse,
    createParagraphs,
    loadLink,
    PAGE_URL,
    saveLink,
    waitUntil,
} from './page-fixtures';

const THREAD_URL = 'https://forum.example/t/ridge-walks/42';
const SHORT_PAGE = { body: createHtml({ body: createParagraphs(2) }) };
const LONG_PAGE = { html: createHtml({ body: createParagraphs(30) }) };

type TestLink = Awaited<ReturnType<typeof saveLink>>;

function requestText({ context, itemId }: TestLink, signal = new AbortController().signal) {
    return loadFullText(context, itemId, signal);
}

test('the page job never uses the web view', async () => {
    const link = await loadLink(SHORT_PAGE);

    expect(link.pageRenderer.renderedUrls).toEqual([]);
});

test('a stored article needs no request and no web view', async () => {
    const link = await loadLink({ body: createHtml() });

    expect(await requestText(link)).toBe('complete');

    expect(link.pageFetcher.requestedUrls).toEqual([PAGE_URL]);
    expect(link.pageRenderer.renderedUrls).toEqual([]);
});

test('a link that is still queued is fetched', async () => {
    const link = await saveLink();
    link.pageFetcher.setResponse(PAGE_URL, { body: createHtml() });

    expect(await requestText(link)).toBe('complete');

    expect(await link.readItem()).toMatchObject({ title: 'Ridge walks', wordCount: 240 });
});

test.each([
    ['has too little text', PAGE_URL, SHORT_PAGE],
    ['is a thread', THREAD_URL, { body: createHtml() }],
    ['refuses plain requests', PAGE_URL, { status: 403, body: '' }],
])('a page that %s gets its rendered text', async (_, url, response) => {
    const link = await loadLink(response, { url });
    link.pageRenderer.setPage(url, LONG_PAGE);

    expect(await requestText(link)).toBe('complete');

    expect(await link.readItem()).toMatchObject({ wordCount: 600, pageStatus: 'done' });
});

test('a rendered page gives a cover to an item without one', async () => {
    const link = await loadLink({ status: 403, body: '' });
    link.pageRenderer.setPage(PAGE_URL, { html: createHtml({ head: COVER_TAG }) });
    link.pageFetcher.setResponse(COVER_URL, await createImageResponse());

    await requestText(link);
    await link.runJobs();

    expect((await link.readItem())?.cover).not.toBeNull();
});

test('the stored text stays when the rendered page has less', async () => {
    const link = await loadLink({ body: createHtml() }, { url: THREAD_URL });
    link.pageRenderer.setPage(THREAD_URL, { html: SHORT_PAGE.body });

    await requestText(link);

    expect(await link.readItem()).toMatchObject({ wordCount: 240 });
});

test('a rendered bot check is not used as text', async () => {
    const link = await loadLink({ status: 403, body: '' });
    const html = createHtml({ title: 'Just a moment...', body: '<p>Verify you are human.</p>' });
    link.pageRenderer.setPage(PAGE_URL, { html });

    expect(await requestText(link)).toBe('unreachable');

    expect(await link.readText()).toBeNull();
});

test('a page is rendered once', async () => {
    const link = await loadLink(SHORT_PAGE);
    link.pageRenderer.setPage(PAGE_URL, { html: SHORT_PAGE.body });

    await requestText(link);
    await requestText(link);

    expect(link.pageRenderer.renderedUrls).toEqual([PAGE_URL]);
});

test.each([
    ['a PDF', { body: '%PDF-1.7', contentType: 'application/pdf' }, 'complete'],
    ['a page that is gone', { status: 404, body: '' }, 'gone'],
])('%s is not rendered', async (_, response, expectedStatus) => {
    const link = await loadLink(response);

    expect(await requestText(link)).toBe(expectedStatus);

    expect(link.pageRenderer.renderedUrls).toEqual([]);
});

test('nothing is rendered while offline', async () => {
    const link = await loadLink(SHORT_PAGE);
    link.networkMonitor.setState('offline');

    expect(await requestText(link)).toBe('offline');

    expect(link.pageRenderer.renderedUrls).toEqual([]);
});

describe('a page that never finishes rendering', () => {
    async function startHangingRequest() {
        const link = await loadLink(SHORT_PAGE);
        link.pageRenderer.setPage(PAGE_URL, 'hang');
        const controller = new AbortController();
        const status = requestText(link, controller.signal);
        await waitUntil(() => link.pageRenderer.renderedUrls.length > 0);
        return { link, controller, status };
    }

    test('ends at the timeout', async () => {
        const { link, status } = await startHangingRequest();

        link.clock.advanceTime(LIMITS.renderTimeoutMs);

        expect(await status).toBe('unreachable');
    });

    test('ends when the caller aborts', async () => {
        const { controller, status } = await startHangingRequest();

        controller.abort();

        expect(await status).toBe('unreachable');
    });
});
