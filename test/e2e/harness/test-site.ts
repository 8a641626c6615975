import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export type TestSiteFiles = Record<string, { contentType: string; body: string | Uint8Array }>;

/** Serves `files`, keyed by path, on loopback until the process ends. Returns the site's origin. */
export async function startTestSite(files: TestSiteFiles): Promise<string> {
    const server = createServer((request, response) => {
        const file = files[request.url ?? ''];
        response.writeHead(file ? 200 : 404, {
            'content-type': file?.contentType ?? 'text/plain',
            connection: 'close',
        });
        response.end(file?.body);
    });
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
