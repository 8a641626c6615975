import { decodePage } from '@/lib/page-extraction/decode-page';
import { SNAPSHOT_SCRIPT } from '@/platform/page-renderer/page-scripts';
import type { PageRenderer } from '@/services/page-renderer';
import { LIMITS } from '@/utils/limits';
import { proxyPageFetcher } from './page-fetcher';

const FRAME_HEAD = `
    <meta http-equiv="Content-Security-Policy"
        content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'">
    <script>
        window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
        ${SNAPSHOT_SCRIPT}
    </script>`;

/** Returns `html` with the phone's snapshot script and without references to other resources. */
function createFrameHtml(html: string): string {
    const page = new DOMParser().parseFromString(html, 'text/html');
    const selector = 'script[src], link:not([rel=canonical]), iframe, meta[http-equiv]';
    for (const element of page.querySelectorAll(selector)) element.remove();
    // The extractor reads `data-src` too, and the browser does not request it.
    for (const image of page.images) {
        image.dataset.src ??= image.getAttribute('src') ?? '';
        image.removeAttribute('src');
        image.removeAttribute('srcset');
    }
    page.head.insertAdjacentHTML('afterbegin', FRAME_HEAD);
    return page.documentElement.outerHTML;
}

async function runInlineScripts(html: string, signal: AbortSignal): Promise<string> {
    const frame = document.createElement('iframe');
    const listeners = new AbortController();
    frame.hidden = true;
    frame.sandbox.add('allow-scripts');
    frame.srcdoc = createFrameHtml(html);
    try {
        return await new Promise((resolve, reject) => {
            const handleMessage = ({ source, data }: MessageEvent): void => {
                if (source !== frame.contentWindow || typeof data !== 'string') return;
                resolve(data.slice(data.indexOf('\n') + 1));
            };
            window.addEventListener('message', handleMessage, { signal: listeners.signal });
            signal.addEventListener('abort', () => reject(new Error('signal was aborted.')));
            document.body.append(frame);
        });
    } finally {
        listeners.abort();
        frame.remove();
    }
}

/** Runs a page's inline scripts in a sandboxed frame that loads no further resources. */
export const framePageRenderer: PageRenderer = {
    Host: () => null,
    async renderPage(url, signal) {
        const { status, bytes, contentType, finalUrl } = await proxyPageFetcher.fetchResource({
            url,
            accept: 'text/html',
            maxByteCount: LIMITS.pageByteCount,
            signal,
        });
        if (status >= 400) throw new Error(`${url} returned status ${status}.`);
        return {
            html: await runInlineScripts(await decodePage(bytes, contentType), signal),
            finalUrl,
        };
    },
};
