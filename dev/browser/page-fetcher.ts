import {
    PAGE_PROXY_PATH,
    PAGE_PROXY_RESULT_HEADER,
    type PageProxyRequest,
    type PageProxyResult,
} from '@/dev/server/page-proxy-protocol';
import type { PageFetcher } from '@/services/page-fetcher';
import { networkSetting } from './network-monitor';

/** Fetches through the preview server's page proxy. */
export const proxyPageFetcher: PageFetcher = {
    async fetchResource({ signal, ...request }) {
        if (networkSetting.getValue() === 'offline') {
            throw new Error(`The network setting is offline; ${request.url} was not requested.`);
        }
        const response = await fetch(PAGE_PROXY_PATH, {
            method: 'POST',
            body: JSON.stringify(request satisfies PageProxyRequest),
            signal,
        });
        const resultHeader = response.headers.get(PAGE_PROXY_RESULT_HEADER);
        if (!resultHeader) throw new Error(`The page proxy returned status ${response.status}.`);

        const result: PageProxyResult = JSON.parse(decodeURIComponent(resultHeader));
        if ('errorMessage' in result) throw new Error(result.errorMessage);
        return { ...result, bytes: new Uint8Array(await response.arrayBuffer()) };
    },
};
