import { decodePage } from '@/lib/page-extraction/decode-page';
import { extractPage } from '@/lib/page-extraction/extract-page';
import type { ResourceResponse } from '@/services/page-fetcher';
import { parseWebUrl } from '@/utils/web-url';
import { EMPTY_PAGE, isHomePageUrl, type LinkedPage, type PageResult } from './linked-page';
import { splitIntoParagraphs } from './plain-text';
import { getMimeType, isGone, isSuccessful } from './requests';
import { createTitleFromSegment } from './url-title';

const HTML_TYPES = ['text/html', 'application/xhtml+xml', ''];
const PDF_SIGNATURE = '%PDF-';

/** `url` is the page's URL after redirects. */
export async function readHtml(html: string, url: string): Promise<PageResult> {
    const { isBlocked, oembedUrl: _, ...page } = await extractPage(html, url);
    if (isBlocked) return { status: 'refused' };
    const isHomePage = isHomePageUrl(url);
    return {
        status: 'read',
        page: { ...page, fallbackTitle: null, isHomePage, isRenderable: true },
    };
}

/** Reads a page, or a file such as a PDF or an image. A missing `response` is `unreachable`. */
export async function readResponse(response: ResourceResponse | null): Promise<PageResult> {
    if (!response) return { status: 'unreachable' };
    if (!isSuccessful(response)) return { status: isGone(response) ? 'gone' : 'refused' };
    const { bytes, contentType, finalUrl } = response;
    const isPdf = String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE.length)) === PDF_SIGNATURE;
    if (isPdf || !HTML_TYPES.includes(getMimeType(response))) {
        return { status: 'read', page: await readFile(response) };
    }
    return readHtml(await decodePage(bytes, contentType), finalUrl);
}

async function readFile(response: ResourceResponse): Promise<LinkedPage> {
    const { bytes, contentType, finalUrl } = response;
    const mimeType = getMimeType(response);
    const fileName = parseWebUrl(finalUrl)?.path.split('/').at(-1) ?? '';
    const text = mimeType === 'text/plain' ? (await decodePage(bytes, contentType)).trim() : '';
    return {
        ...EMPTY_PAGE,
        fallbackTitle: createTitleFromSegment(fileName.replace(/\.[a-z][a-z\d]{1,3}$/i, '')),
        kind: mimeType.startsWith('video/') ? 'video' : 'web',
        coverUrls: mimeType.startsWith('image/') ? [finalUrl] : [],
        blocks: await splitIntoParagraphs(text),
        text,
    };
}
