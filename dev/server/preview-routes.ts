import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { z } from 'zod';
import { createPageFetcher } from '@/platform/page-fetcher';
import { handlePageProxyRequest } from './page-proxy';
import { PAGE_PROXY_PATH } from './page-proxy-protocol';
import { pictureNameSchema, renderPicture } from './render-picture';
import { addSampleSites } from './sample-sites';

type RouteHandler = (request: IncomingMessage, response: ServerResponse, url: URL) => Promise<void>;

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const SQLITE_DIRECTORY = 'node_modules/@sqlite.org/sqlite-wasm/dist';

const pageFetcher = addSampleSites(
    createPageFetcher(fetch, { 'User-Agent': 'Mozilla/5.0 (compatible; Bowerbird preview)' })
);

const pictureQuerySchema = z.object({
    name: pictureNameSchema,
    maxWidth: z.coerce.number().int().positive(),
    maxHeight: z.coerce.number().int().positive(),
});

const handlePictureRequest: RouteHandler = async (_request, response, url) => {
    const { name, ...bounds } = pictureQuerySchema.parse(Object.fromEntries(url.searchParams));
    const body = await renderPicture(name, bounds);
    response.writeHead(200, { 'content-type': 'image/jpeg' }).end(body);
};

function createFileHandler(filePath: string, contentType: string): RouteHandler {
    return async (_request, response) => {
        const body = await readFile(path.join(REPOSITORY_ROOT, filePath));
        response.writeHead(200, { 'content-type': contentType }).end(body);
    };
}

const ROUTES: Record<string, RouteHandler> = {
    [PAGE_PROXY_PATH]: (request, response) =>
        handlePageProxyRequest(pageFetcher, request, response),
    '/preview/picture': handlePictureRequest,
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
    const url = new URL(request.url ?? '/', 'http://localhost');
    const handleRoute = ROUTES[url.pathname];
    if (handleRoute) handleRoute(request, response, url).catch(next);
    else next();
}
