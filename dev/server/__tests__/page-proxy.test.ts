import { once } from 'node:events';
import { createServer, type IncomingMessage, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { handlePageProxyRequest } from '@/dev/server/page-proxy';
import { PAGE_PROXY_RESULT_HEADER } from '@/dev/server/page-proxy-protocol';
import { addSampleSites } from '@/dev/server/sample-sites';
import { addCleanup } from '@/test/cleanup';

const PREVIEW_HEADERS = { host: 'localhost:8081', origin: 'http://localhost:8081' };
const SAMPLE_PAGE_URL = 'https://slowkitchen.example/creme-brulee';

/** Posts to a proxy that serves the sample sites and has no network behind it. */
async function postToProxy(url: string, headers: Record<string, string>): Promise<IncomingMessage> {
    const pageFetcher = addSampleSites({
        fetchResource: () => Promise.reject(new Error('No network')),
    });
    const server = createServer((proxyRequest, response) =>
        handlePageProxyRequest(pageFetcher, proxyRequest, response)
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    addCleanup(() => server.close().closeAllConnections());

    const { port } = server.address() as AddressInfo;
    const body = JSON.stringify({ url, accept: 'text/html', maxByteCount: 100_000 });
    const clientRequest = request({ host: '127.0.0.1', port, method: 'POST', headers }).end(body);
    const [response] = await once(clientRequest, 'response');
    return response;
}

test('returns the page to the preview', async () => {
    const response = await postToProxy(SAMPLE_PAGE_URL, PREVIEW_HEADERS);

    expect(await text(response)).toContain('<title>Crème brûlée with roasted figs</title>');
});

test('reports a failed fetch in the result header', async () => {
    const response = await postToProxy('https://unknown.example/', PREVIEW_HEADERS);

    const result = JSON.parse(
        decodeURIComponent(String(response.headers[PAGE_PROXY_RESULT_HEADER]))
    );
    expect(result).toEqual({ errorMessage: expect.stringContaining('https://unknown.example/') });
});

test.each([
    ['another origin', { ...PREVIEW_HEADERS, origin: 'https://other.example' }],
    ['no origin', { host: PREVIEW_HEADERS.host }],
    [
        'a host that is not loopback',
        { host: 'other.example:8081', origin: 'http://other.example:8081' },
    ],
])('refuses a request with %s', async (_description, headers) => {
    const response = await postToProxy(SAMPLE_PAGE_URL, headers);

    expect(response.statusCode).toBe(403);
});
