import type { z } from 'zod';
import type { DriveAuthorizationModule } from '@/modules/drive-authorization/drive-authorization-module';
import type { Clock } from '@/services/clock';
import { SyncStoreError } from '@/utils/sync-store-error';
import { waitForDelay } from '@/utils/wait-for-delay';
import {
    createResponseError,
    type DriveResponse,
    parseJsonBody,
    TransientDriveError,
} from './drive-errors';

export const REQUEST_TIMEOUT_MS = 60_000;
const MAX_ATTEMPT_COUNT = 5;
const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 64_000;

export interface DriveRequest {
    method: 'GET' | 'POST' | 'PUT' | 'DELETE';
    url: string;
    headers?: Record<string, string>;
    body?: string | Uint8Array<ArrayBuffer>;
    /** Any other status is an error. */
    expectedStatuses: number[];
}

/** The part of the Fetch API that the client uses. */
export type Fetch = (
    url: string,
    init: Pick<DriveRequest, 'method' | 'headers' | 'body'> & {
        signal: AbortSignal;
        credentials: 'omit';
        redirect: 'follow' | 'manual';
    }
) => Promise<Omit<DriveResponse, 'bytes'> & { arrayBuffer(): Promise<ArrayBuffer> }>;

export interface DriveConnectionOptions {
    /** Such as `https://www.googleapis.com`. */
    apiOrigin: string;
    fetch: Fetch;
    tokenSource: DriveAuthorizationModule;
    clock: Clock;
}

/** Authorized HTTP to the Drive API. Every call rejects only with `SyncStoreError`. */
export interface DriveConnection {
    createUrl(path: string, query?: Record<string, string>): string;
    /** Makes one attempt, and replaces an expired token on the way. */
    sendRequestOnce(request: DriveRequest): Promise<DriveResponse>;
    /** Repeats `operation` with exponential backoff while it throws `TransientDriveError`. */
    retryWithBackoff<Result>(operation: (isRetry: boolean) => Promise<Result>): Promise<Result>;
    sendRequest(request: DriveRequest): Promise<DriveResponse>;
    getJson<Body>(url: string, schema: z.ZodType<Body>): Promise<Body>;
}

export function createDriveConnection(options: DriveConnectionOptions): DriveConnection {
    const { apiOrigin, fetch, tokenSource, clock } = options;
    let cachedToken: string | null = null;

    async function getToken(): Promise<string> {
        cachedToken ??= await tokenSource.getAccessToken().catch(throwAuthorizationError);
        if (cachedToken === null) {
            throw new SyncStoreError('signedOut', 'The user has not granted Google Drive access');
        }
        return cachedToken;
    }

    async function fetchResponse(request: DriveRequest, token: string): Promise<DriveResponse> {
        const controller = new AbortController();
        const cancelTimeout = clock.startTimer(REQUEST_TIMEOUT_MS, () => controller.abort());
        try {
            const response = await fetch(request.url, {
                method: request.method,
                headers: { ...request.headers, Authorization: `Bearer ${token}` },
                body: request.body,
                signal: controller.signal,
                credentials: 'omit',
                // An upload's status 308 means "resume incomplete" and is not a redirect.
                redirect: request.method === 'PUT' ? 'manual' : 'follow',
            });
            const bytes = new Uint8Array(await response.arrayBuffer());
            return { status: response.status, headers: response.headers, bytes };
        } catch (cause) {
            const message = `Google Drive sent no complete response to a ${request.method} request`;
            throw new TransientDriveError(message, 0, { cause });
        } finally {
            cancelTimeout();
        }
    }

    async function sendRequestOnce(
        request: DriveRequest,
        hasNewToken = false
    ): Promise<DriveResponse> {
        const token = await getToken();
        const response = await fetchResponse(request, token);
        if (request.expectedStatuses.includes(response.status)) return response;

        const error = createResponseError(response);
        if (error.reason !== 'signedOut') throw error;
        cachedToken = null;
        await tokenSource.clearAccessToken(token).catch(throwAuthorizationError);
        if (hasNewToken) throw error;
        return sendRequestOnce(request, true);
    }

    async function retryWithBackoff<Result>(
        operation: (isRetry: boolean) => Promise<Result>
    ): Promise<Result> {
        for (let attemptCount = 1; ; attemptCount += 1) {
            try {
                return await operation(attemptCount > 1);
            } catch (error) {
                if (!(error instanceof TransientDriveError)) throw error;
                const delayMs = Math.max(getBackoffMs(attemptCount), error.retryAfterMs);
                if (attemptCount === MAX_ATTEMPT_COUNT || delayMs > MAX_BACKOFF_MS) throw error;
                await waitForDelay(clock, delayMs);
            }
        }
    }

    function sendRequest(request: DriveRequest): Promise<DriveResponse> {
        return retryWithBackoff(() => sendRequestOnce(request));
    }

    return {
        createUrl: (path, query) =>
            query ? `${apiOrigin}${path}?${new URLSearchParams(query)}` : `${apiOrigin}${path}`,
        sendRequestOnce,
        retryWithBackoff,
        sendRequest,
        async getJson(url, schema) {
            const response = await sendRequest({ method: 'GET', url, expectedStatuses: [200] });
            const body = parseJsonBody(response, schema);
            if (body === null) {
                throw new SyncStoreError('unreachable', `The response of ${url} is malformed`);
            }
            return body;
        },
    };
}

/** The jitter keeps devices that failed together from retrying together. */
function getBackoffMs(attemptCount: number): number {
    return FIRST_BACKOFF_MS * (2 ** (attemptCount - 1) + Math.random());
}

function throwAuthorizationError(cause: unknown): never {
    throw new SyncStoreError('unreachable', 'Google authorization failed', { cause });
}
