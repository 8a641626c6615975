import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { DriveAuthorizationModule } from '@/modules/drive-authorization/drive-authorization-module';
import { type ApiRequest, type ApiResponse, createDriveApi, type DriveApi } from './drive-api';

/** Returns a response, closes the connection, or never answers. */
export type Interceptor = (request: ApiRequest) => ApiResponse | 'disconnect' | 'noResponse';

export interface DriveServer {
    origin: string;
    api: DriveApi;
    requests: ApiRequest[];
    /** Lets `interceptor` answer the next `count` requests with `method` in place of the API. */
    interceptRequests(method: string, count: number, interceptor: Interceptor): void;
    close(): Promise<void>;
}

/** Serves the fake Drive API on a free loopback port. */
export async function startDriveServer(): Promise<DriveServer> {
    const api = createDriveApi();
    const requests: ApiRequest[] = [];
    const interceptorsByMethod = new Map<string, Interceptor[]>();

    const server = createServer(async (incoming, outgoing) => {
        const { method = 'GET', headers, url = '/' } = incoming;
        const request = {
            method,
            headers,
            url: new URL(url, origin),
            body: await buffer(incoming),
        };
        requests.push(request);
        const response = (interceptorsByMethod.get(method)?.shift() ?? api.handleRequest)(request);
        if (response === 'disconnect') outgoing.destroy();
        else if (response !== 'noResponse') {
            outgoing.writeHead(response.status, response.headers).end(response.body);
        }
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

    return {
        origin,
        api,
        requests,
        interceptRequests(method, count, interceptor) {
            const queued = interceptorsByMethod.get(method) ?? [];
            interceptorsByMethod.set(method, [...queued, ...Array(count).fill(interceptor)]);
        },
        async close() {
            server.closeAllConnections();
            await once(server.close(), 'close');
        },
    };
}

/** Like Play services, it repeats a token until that token is cleared. */
export function createFakeDriveAuthorization(
    api: DriveApi,
    { isGranted } = { isGranted: true }
): DriveAuthorizationModule {
    let token = isGranted ? api.validToken : null;
    async function issueToken(): Promise<void> {
        token = api.validToken;
    }
    return {
        getAccessToken: async () => token,
        requestConsent: issueToken,
        clearAccessToken: issueToken,
    };
}
