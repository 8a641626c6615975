import type { ResourceRequest, ResourceResponse } from '@/services/page-fetcher';
import { LIMITS } from '@/utils/limits';
import { runWithTimeout } from '@/utils/run-with-timeout';
import type { PageServices } from './page-context';

type RequestServices = Pick<PageServices, 'clock' | 'pageFetcher'>;

const GONE_STATUSES = [404, 410];

/** Returns `null` when no complete response arrives within the page timeout. */
export function sendRequest(
    { clock, pageFetcher }: RequestServices,
    request: ResourceRequest
): Promise<ResourceResponse | null> {
    return runWithTimeout(clock, LIMITS.pageTimeoutMs, request.signal, (signal) =>
        pageFetcher.fetchResource({ ...request, signal }).catch(() => null)
    );
}

export function isSuccessful({ status }: ResourceResponse): boolean {
    return status >= 200 && status < 300;
}

export function isGone({ status }: ResourceResponse): boolean {
    return GONE_STATUSES.includes(status);
}

/** Returns the lowercase MIME type of `response` without parameters, or an empty string. */
export function getMimeType({ contentType }: ResourceResponse): string {
    return contentType?.split(';')[0]?.trim().toLowerCase() ?? '';
}

/** Returns the bytes at `url`, `unusable` when a retry cannot help, or else `unavailable`. */
export async function downloadImage(
    services: RequestServices,
    url: string,
    signal: AbortSignal
): Promise<Uint8Array | 'unusable' | 'unavailable'> {
    const response = await sendRequest(services, {
        url,
        accept: 'image/webp,image/jpeg,image/png,image/*;q=0.8',
        maxByteCount: LIMITS.coverByteCount,
        signal,
    });
    if (!response) return 'unavailable';
    if (!isSuccessful(response)) return isGone(response) ? 'unusable' : 'unavailable';
    if (response.isTruncated || getMimeType(response) === 'text/html') return 'unusable';
    return response.bytes;
}
