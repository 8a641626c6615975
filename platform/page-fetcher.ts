import type { PageFetcher, ResourceRequest, ResourceResponse } from '@/services/page-fetcher';
import { LIMITS } from '@/utils/limits';
import { parseWebUrl } from '@/utils/web-url';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

interface BodyReader {
    read(): Promise<{ done: boolean; value?: Uint8Array }>;
}

/** The part of `fetch` that expo/fetch and Node share. */
export type Fetch = (
    url: string,
    options: {
        headers: Record<string, string>;
        credentials: 'omit';
        redirect: 'manual';
        signal: AbortSignal;
    }
) => Promise<{
    status: number;
    headers: { get(name: string): string | null };
    body: { getReader(): BodyReader } | null;
}>;

/** Sends `headers` with every request. Follows redirects itself, so that it can check each hop. */
export function createPageFetcher(fetch: Fetch, headers: Record<string, string>): PageFetcher {
    /** Returns the response to `url`, or the URL that it redirects to. */
    async function fetchHop(
        url: string,
        { accept, maxByteCount, signal }: ResourceRequest
    ): Promise<ResourceResponse | { redirectUrl: string }> {
        if (!parseWebUrl(url)) throw new Error(`url must be http or https, got ${url}`);
        if (signal.aborted) throw new Error(`The request for ${url} was aborted`);
        const controller = new AbortController();
        const abortRequest = (): void => controller.abort();
        signal.addEventListener('abort', abortRequest);
        try {
            const response = await fetch(url, {
                headers: { ...headers, Accept: accept },
                credentials: 'omit',
                redirect: 'manual',
                signal: controller.signal,
            });
            const location = response.headers.get('location');
            if (location !== null && REDIRECT_STATUSES.includes(response.status)) {
                return { redirectUrl: new URL(location, url).href };
            }
            return {
                status: response.status,
                finalUrl: url,
                contentType: response.headers.get('content-type'),
                ...(await readBody(response.body?.getReader(), maxByteCount)),
            };
        } finally {
            signal.removeEventListener('abort', abortRequest);
            // Ends the download of a body that was not read to its end.
            abortRequest();
        }
    }

    return {
        async fetchResource(request) {
            let url = new URL(request.url).href;
            for (let count = 0; count <= LIMITS.pageRedirectCount; count++) {
                const result = await fetchHop(url, request);
                if (!('redirectUrl' in result)) return result;
                url = result.redirectUrl;
            }
            throw new Error(`${request.url} has more than ${LIMITS.pageRedirectCount} redirects`);
        },
    };
}

async function readBody(
    reader: BodyReader | undefined,
    maxByteCount: number
): Promise<Pick<ResourceResponse, 'bytes' | 'isTruncated'>> {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    while (reader && byteCount <= maxByteCount) {
        const { value: chunk } = await reader.read();
        if (!chunk) break;
        chunks.push(chunk);
        byteCount += chunk.length;
    }
    const bytes = new Uint8Array(Math.min(byteCount, maxByteCount));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk.subarray(0, bytes.length - offset), offset);
        offset += chunk.length;
    }
    return { bytes, isTruncated: byteCount > maxByteCount };
}
