import type { PageRenderer } from '@/services/page-renderer';

export interface FakePageRenderer extends PageRenderer {
    readonly renderedUrls: string[];
    /** With `'hang'`, rendering ends only when it is aborted. An unknown URL fails to load. */
    setPage(url: string, page: { html: string } | 'hang'): void;
}

export function createFakePageRenderer(): FakePageRenderer {
    const pages = new Map<string, { html: string } | 'hang'>();
    const renderedUrls: string[] = [];
    return {
        renderedUrls,
        Host: () => null,
        setPage: (url, page) => void pages.set(url, page),
        async renderPage(url, signal) {
            renderedUrls.push(url);
            const page = pages.get(url);
            if (!page || signal.aborted) throw new Error(`${url} failed to load`);
            if (page !== 'hang') return { html: page.html, finalUrl: url };
            return new Promise((_, reject) => {
                signal.addEventListener('abort', () => reject(new Error(`Aborted ${url}`)));
            });
        },
    };
}
