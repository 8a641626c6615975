import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createPageFetcher } from '@/platform/page-fetcher';
import type { ResourceRequest, ResourceResponse } from '@/services/page-fetcher';
import { LIMITS } from '@/utils/limits';

let server: Server;

async function startServer(listener: RequestListener): Promise<string> {
    server = createServer(listener).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** `/3` redirects to `/2`, and so on; `/0` answers. */
const countDownRedirects: RequestListener = (request, response) => {
    const remainingCount = Number(request.url?.slice(1));
    if (remainingCount > 0) response.writeHead(302, { Location: `/${remainingCount - 1}` });
    response.end();
};

function fetchUrl(url: string, request: Partial<ResourceRequest> = {}): Promise<ResourceResponse> {
    return createPageFetcher(fetch, {}).fetchResource({
        url,
        accept: 'text/html',
        maxByteCount: 1000,
        signal: new AbortController().signal,
        ...request,
    });
}

afterEach(() => {
    server.closeAllConnections();
    server.close();
});

test('returns the status, content type and body', async () => {
    const origin = await startServer((_, response) =>
        response.writeHead(404, { 'Content-Type': 'text/html' }).end('Gone')
    );

    const response = await fetchUrl(origin);

    expect(response).toMatchObject({ status: 404, contentType: 'text/html', isTruncated: false });
    expect(new TextDecoder().decode(response.bytes)).toBe('Gone');
});

test('follows as many redirects as the limit allows', async () => {
    const origin = await startServer(countDownRedirects);

    const response = await fetchUrl(`${origin}/${LIMITS.pageRedirectCount}`);

    expect(response.finalUrl).toBe(`${origin}/0`);
});

test('rejects one redirect more', async () => {
    const origin = await startServer(countDownRedirects);

    await expect(fetchUrl(`${origin}/${LIMITS.pageRedirectCount + 1}`)).rejects.toThrow(
        /redirects/
    );
});

test('rejects a redirect to another scheme', async () => {
    const origin = await startServer((_, response) =>
        response.writeHead(302, { Location: 'data:text/html,hello' }).end()
    );

    await expect(fetchUrl(origin)).rejects.toThrow(/http or https/);
});

test('does not send back a cookie', async () => {
    const cookies: unknown[] = [];
    const origin = await startServer((request, response) => {
        cookies.push(request.headers.cookie);
        response.setHeader('Set-Cookie', 'session=1');
        countDownRedirects(request, response);
    });

    await fetchUrl(`${origin}/1`);

    expect(cookies).toEqual([undefined, undefined]);
});

test('cuts an endless body at the byte limit and closes the connection', async () => {
    let connectionClosed: Promise<unknown> | undefined;
    const origin = await startServer((_, response) => {
        connectionClosed = once(response, 'close');
        response.write('x'.repeat(5000));
    });

    const response = await fetchUrl(origin, { maxByteCount: 1000 });
    await connectionClosed;

    expect([response.bytes.length, response.isTruncated]).toEqual([1000, true]);
});

test('does not call a body of exactly the limit truncated', async () => {
    const origin = await startServer((_, response) => response.end('x'.repeat(1000)));

    expect(await fetchUrl(origin, { maxByteCount: 1000 })).toMatchObject({ isTruncated: false });
});

test('rejects when the signal aborts a stalled response', async () => {
    const controller = new AbortController();
    const origin = await startServer((_, response) =>
        response.write('x', () => controller.abort())
    );

    await expect(fetchUrl(origin, { signal: controller.signal })).rejects.toThrow(/abort/);
});
