import { randomBytes } from 'node:crypto';
import { createNodeFileStore } from '@/dev/node/file-store';
import { REQUEST_TIMEOUT_MS } from '@/platform/google-drive/drive-connection';
import { createDriveSyncStore } from '@/platform/google-drive/drive-sync-store';
import { CHUNK_BYTE_COUNT } from '@/platform/google-drive/drive-transfer';
import type { Clock } from '@/services/clock';
import type { FileStore } from '@/services/file-store';
import type { SyncStore } from '@/services/sync-store';
import { createTemporaryDirectory } from '@/test/cleanup';
import { createErrorResponse } from '@/test/fakes/drive-api';
import {
    createFakeDriveAuthorization,
    type DriveServer,
    startDriveServer,
} from '@/test/fakes/drive-server';

const BYTES = Uint8Array.of(1, 2, 3);
const VIDEO = randomBytes(CHUNK_BYTE_COUNT * 2 + 1000);

let server: DriveServer;
let fileStore: FileStore;
let store: SyncStore;
let backoffDelaysMs: number[];
let expireRequest: () => void;

/** Records backoff delays without waiting. A request times out through `expireRequest`. */
const clock: Clock = {
    getTime: () => 0,
    startTimer(delayMs, callback) {
        if (delayMs === REQUEST_TIMEOUT_MS) {
            expireRequest = callback;
        } else {
            backoffDelaysMs.push(delayMs);
            callback();
        }
        return () => {};
    },
};

function createStore(tokenSource = createFakeDriveAuthorization(server.api)): SyncStore {
    return createDriveSyncStore({ apiOrigin: server.origin, fetch, tokenSource, fileStore, clock });
}

function addDuplicates(name: string, contents: string[]): void {
    for (const content of contents) {
        server.api.files.push({
            id: content,
            name,
            parents: ['appDataFolder'],
            appProperties: { collection: 'changes' },
            content: Buffer.from(content),
        });
    }
}

async function uploadVideo(): Promise<void> {
    await fileStore.writeBytes('video.mp4', VIDEO);
    await store.uploadMediaFile('video', 'video.mp4');
}

function getHeaderValues(name: string): unknown[] {
    return server.requests.flatMap(({ headers }) => headers[name] ?? []);
}

beforeEach(async () => {
    server = await startDriveServer();
    fileStore = createNodeFileStore(createTemporaryDirectory());
    store = createStore();
    backoffDelaysMs = [];
});
afterEach(() => server.close());

describe('authorization', () => {
    test('is signed out and sends no request before the user consents', async () => {
        store = createStore(createFakeDriveAuthorization(server.api, { isGranted: false }));

        expect(await store.getStatus()).toEqual({ state: 'signedOut' });
        expect(server.requests).toEqual([]);
    });

    test('is available after the user consents', async () => {
        store = createStore(createFakeDriveAuthorization(server.api, { isGranted: false }));

        expect(await store.connectAccount()).toMatchObject({ state: 'available' });
    });

    test('reports the id of another account', async () => {
        await store.getStatus();
        server.api.accountId = 'second-account';

        expect(await store.getStatus()).toMatchObject({ accountId: 'second-account' });
    });

    test('replaces a token that expires during an upload', async () => {
        server.interceptRequests('PUT', 1, (request) => {
            server.api.validToken = 'second-token';
            return server.api.handleRequest(request);
        });

        await store.pushChanges('a', BYTES);

        expect(await store.pullChanges('a')).toEqual(BYTES);
    });

    test('is signed out when a new token is rejected too', async () => {
        server.interceptRequests('GET', 2, () => createErrorResponse(401, 'authError'));

        expect(await store.getStatus()).toEqual({ state: 'signedOut' });
    });

    test('is unreachable, not signed out, when Play services fails', async () => {
        const getAccessToken = () => Promise.reject(new Error('NETWORK_ERROR'));
        store = createStore({ ...createFakeDriveAuthorization(server.api), getAccessToken });

        expect(await store.getStatus()).toEqual({ state: 'unreachable' });
    });
});

describe('listing', () => {
    test('follows every page', async () => {
        server.api.maxPageSize = 2;
        const names = ['a', 'b', 'c', 'd', 'e'];
        for (const name of names) await store.pushChanges(name, BYTES);

        expect((await store.listChangeFiles()).map(({ name }) => name)).toEqual(names);
    });

    test('rejects a malformed response and does not report an empty cloud', async () => {
        server.interceptRequests('GET', 1, () => ({ status: 200, body: '<html>Sign in</html>' }));

        await expect(store.listChangeFiles()).rejects.toMatchObject({ reason: 'unreachable' });
    });

    test('lists duplicates once and reads the newest', async () => {
        addDuplicates('a', ['older', 'newer']);

        expect(await store.listChangeFiles()).toHaveLength(1);
        expect(await store.pullChanges('a')).toEqual(new TextEncoder().encode('newer'));
    });

    test('deletes every duplicate of a name', async () => {
        addDuplicates('a', ['older', 'newer']);

        await store.deleteChangeFile('a');

        expect(server.api.files).toEqual([]);
    });

    test('keeps a file that two devices replace at once', async () => {
        addDuplicates('a', ['older']);

        await Promise.all([store.pushChanges('a', BYTES), createStore().pushChanges('a', BYTES)]);

        expect(await store.pullChanges('a')).toEqual(BYTES);
    });
});

describe('errors', () => {
    test.each([
        [403, 'userRateLimitExceeded'],
        [403, 'rateLimitExceeded'],
        [429, 'rateLimitExceeded'],
        [500, 'backendError'],
        [503, 'backendError'],
    ])('retries after status %i with reason %s', async (status, reason) => {
        server.interceptRequests('GET', 2, () => createErrorResponse(status, reason));

        expect(await store.listChangeFiles()).toEqual([]);
    });

    test('doubles the backoff and is unreachable after five attempts', async () => {
        server.interceptRequests('GET', 5, () => ({ status: 502, body: 'Bad Gateway' }));

        await expect(store.listChangeFiles()).rejects.toMatchObject({ reason: 'unreachable' });
        expect(backoffDelaysMs.map((delayMs) => Math.floor(delayMs / 1000))).toEqual([1, 2, 4, 8]);
    });

    test('waits as long as Retry-After asks', async () => {
        server.interceptRequests('GET', 1, () => ({
            status: 429,
            headers: { 'Retry-After': '30' },
        }));

        await store.listChangeFiles();

        expect(backoffDelaysMs).toEqual([30_000]);
    });

    test('fails at once when Retry-After exceeds the longest backoff', async () => {
        server.interceptRequests('GET', 1, () => ({
            status: 429,
            headers: { 'Retry-After': '900' },
        }));

        await expect(store.listChangeFiles()).rejects.toMatchObject({ reason: 'unreachable' });
    });

    test('reports full storage without retrying', async () => {
        server.api.quotaByteCount = 0;

        await expect(store.pushChanges('a', BYTES)).rejects.toMatchObject({
            reason: 'storageFull',
        });
        expect(backoffDelaysMs).toEqual([]);
    });

    test('reports any other status 403 as refused', async () => {
        server.interceptRequests('GET', 1, () => createErrorResponse(403, 'domainPolicy'));

        await expect(store.listChangeFiles()).rejects.toMatchObject({ reason: 'refused' });
    });

    test('aborts a request at its timeout and retries it', async () => {
        server.interceptRequests('GET', 1, () => {
            expireRequest();
            return 'noResponse';
        });

        expect(await store.listChangeFiles()).toEqual([]);
    });
});

describe('transfers', () => {
    test('uploads at most one chunk a request', async () => {
        await uploadVideo();

        const chunkRequests = server.requests.filter(({ method }) => method === 'PUT');
        expect(chunkRequests.map(({ body }) => body.length)).toEqual([
            CHUNK_BYTE_COUNT,
            CHUNK_BYTE_COUNT,
            1000,
        ]);
    });

    test('downloads at most one chunk a request', async () => {
        await uploadVideo();

        await store.downloadMediaFile('video', 'copy.mp4');

        expect(getHeaderValues('range')).toEqual([
            'bytes=0-2097151',
            'bytes=2097152-4194303',
            'bytes=4194304-4195303',
        ]);
    });

    test('resumes an interrupted upload at the first byte that Drive lacks', async () => {
        server.interceptRequests('PUT', 1, (request) => {
            server.api.handleRequest({ ...request, body: request.body.subarray(0, 262_144) });
            return 'disconnect';
        });

        await uploadVideo();

        expect(getHeaderValues('content-range').slice(1, 3)).toEqual([
            'bytes */4195304',
            'bytes 262144-2359295/4195304',
        ]);
        expect(server.api.files[0]?.content.equals(VIDEO)).toBe(true);
    });

    test('creates one file when the last response is lost', async () => {
        server.interceptRequests('PUT', 1, (request) => {
            server.api.handleRequest(request);
            return 'disconnect';
        });

        await store.pushChanges('a', BYTES);

        expect(server.api.files).toHaveLength(1);
    });

    test('stops an upload that makes no progress', async () => {
        server.interceptRequests('PUT', 100, () => ({ status: 308 }));

        await expect(store.pushChanges('a', BYTES)).rejects.toMatchObject({
            reason: 'unreachable',
        });
    });

    test('keeps the previous file when the session of its replacement expires', async () => {
        await store.pushChanges('a', BYTES);
        server.interceptRequests('PUT', 1, () => createErrorResponse(404, 'notFound'));

        await expect(store.pushChanges('a', BYTES)).rejects.toMatchObject({ reason: 'refused' });
        expect(await store.pullChanges('a')).toEqual(BYTES);
    });

    test('leaves no partial file when a download is truncated', async () => {
        await uploadVideo();
        await store.listMediaFiles();
        server.interceptRequests('GET', 1, server.api.handleRequest);
        server.interceptRequests('GET', 1, () => ({ status: 206, body: 'truncated' }));

        await expect(store.downloadMediaFile('video', 'copy.mp4')).rejects.toThrow('received 9');
        expect(await fileStore.getByteCount('copy.mp4')).toBeNull();
    });
});
