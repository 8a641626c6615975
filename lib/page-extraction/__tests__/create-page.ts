import { type ExtractedPage, extractPage } from '@/lib/page-extraction/extract-page';

export const PAGE_URL = 'https://example.com/walks/ridge';

/** Returns a paragraph's worth of prose that starts with `marker`. */
export function createProse(marker: string): string {
    return `${marker} follows the ridge past the old quarry, crosses two streams and drops to the village, where the last bus leaves shortly before dusk.`;
}

export const ARTICLE_BODY = ['First', 'Second', 'Third', 'Fourth']
    .map((marker) => `<p>${createProse(marker)}</p>`)
    .join('');

export function createMeta(property: string, content: string): string {
    return `<meta property="${property}" content="${content}">`;
}

export function createJsonLd(value: unknown): string {
    return `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
}

export function createPost(author: string, body: string): string {
    return `<div class="post">
        <div class="profile"><a href="/members/${author}">${author}</a><div>Posts: 1,204</div></div>
        <div class="post-body">${body}</div>
    </div>`;
}

export function extractTestPage({
    head = '',
    body = `<article>${ARTICLE_BODY}</article>`,
    url = PAGE_URL,
}): Promise<ExtractedPage> {
    return extractPage(`<!doctype html><html><head>${head}</head><body>${body}</body></html>`, url);
}
