import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { PageFetcher } from '@/services/page-fetcher';
import {
    PAGE_PROXY_RESULT_HEADER,
    type PageProxyResult,
    pageProxyRequestSchema,
} from './page-proxy-protocol';

const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

/** `Origin` excludes other sites, and `Host` a site whose name resolves to loopback. */
function isPreviewRequest({ method, headers: { host, origin } }: IncomingMessage): boolean {
    return (
        method === 'POST' && LOOPBACK_HOST_PATTERN.test(host ?? '') && origin === `http://${host}`
    );
}

function sendResult(response: ServerResponse, result: PageProxyResult, body?: Uint8Array): void {
    response.writeHead(200, {
        'content-type': 'application/octet-stream',
        [PAGE_PROXY_RESULT_HEADER]: encodeURIComponent(JSON.stringify(result)),
    });
    response.end(body);
}

/** Fetches a resource for the preview, which the same-origin policy keeps from doing so itself. */
export async function handlePageProxyRequest(
    pageFetcher: PageFetcher,
    request: IncomingMessage,
    response: ServerResponse
): Promise<void> {
    if (!isPreviewRequest(request)) {
        response.writeHead(403).end('The page proxy accepts only POST requests from the preview.');
        return;
    }
    const abortController = new AbortController();
    response.once('close', () => abortController.abort());
    try {
        const { bytes, ...result } = await pageFetcher.fetchResource({
            ...pageProxyRequestSchema.parse(await json(request)),
            signal: abortController.signal,
        });
        sendResult(response, result, bytes);
    } catch (error) {
        // An error status would appear in the browser console as a fault of the preview itself.
        sendResult(response, { errorMessage: String(error) });
    }
}
