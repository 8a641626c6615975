import type { NetworkMonitor } from '@/services/network-monitor';
import type { PageFetcher } from '@/services/page-fetcher';

export interface CannedResponse {
    body: string | Uint8Array;
    status?: number;
    contentType?: string | null;
    finalUrl?: string;
}

export interface FakePageFetcher extends PageFetcher {
    readonly requestedUrls: string[];
    /** With `'hang'`, the request ends only when it is aborted. An unknown URL is unreachable. */
    setResponse(url: string, response: CannedResponse | 'hang'): void;
}

export function createFakePageFetcher(networkMonitor: NetworkMonitor): FakePageFetcher {
    const responses = new Map<string, CannedResponse | 'hang'>();
    const requestedUrls: string[] = [];
    return {
        requestedUrls,
        setResponse: (url, response) => void responses.set(url, response),
        async fetchResource({ url, maxByteCount, signal }) {
            requestedUrls.push(url);
            const response = responses.get(url);
            if (!response || signal.aborted || networkMonitor.getState() === 'offline') {
                throw new Error(`No response from ${url}`);
            }
            if (response === 'hang') {
                return new Promise((_, reject) => {
                    signal.addEventListener('abort', () => reject(new Error(`Aborted ${url}`)));
                });
            }
            const { body, status = 200, contentType = 'text/html; charset=utf-8' } = response;
            const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : body;
            return {
                status,
                contentType,
                finalUrl: response.finalUrl ?? url,
                bytes: bytes.subarray(0, maxByteCount),
                isTruncated: bytes.length > maxByteCount,
            };
        },
    };
}
