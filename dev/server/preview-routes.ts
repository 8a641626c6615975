import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { createPageFetcher } from '@/platform/page-fetcher';
import { handlePageProxyRequest } from './page-proxy';
import { PAGE_PROXY_PATH } from './page-proxy-protocol';

type RouteHandler = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const SQLITE_DIRECTORY = 'node_modules/@sqlite.org/sqlite-wasm/dist';

const httpPageFetcher = createPageFetcher(fetch, {
    'User-Agent': 'Mozilla/5.0 (compatible; Bowerbird preview)',
});

function createFileHandler(filePath: string, contentType: string): RouteHandler {
    return async (_request, response) => {
        const body = await readFile(path.join(REPOSITORY_ROOT, filePath));
        response.writeHead(200, { 'content-type': contentType }).end(body);
    };
}

const ROUTES: Record<string, RouteHandler> = {
    [PAGE_PROXY_PATH]: (request, response) =>
        handlePageProxyRequest(httpPageFetcher, request, response),
    // Metro cannot bundle SQLite's WebAssembly build, so the worker loads it from here.
    '/preview/sqlite3.wasm': createFileHandler(
        `${SQLITE_DIRECTORY}/sqlite3.wasm`,
        'application/wasm'
    ),
    '/preview/sqlite3.mjs': createFileHandler(`${SQLITE_DIRECTORY}/index.mjs`, 'text/javascript'),
    '/preview/logo.svg': createFileHandler('assets/logo.svg', 'image/svg+xml'),
};

/** Metro middleware that answers the paths in `ROUTES` and passes on every other request. */
export function handlePreviewRequest(
    request: IncomingMessage,
    response: ServerResponse,
    next: (error?: unknown) => void
): void {
    const handleRoute = ROUTES[new URL(request.url ?? '/', 'http://localhost').pathname];
    if (handleRoute) handleRoute(request, response).catch(next);
    else next();
}
