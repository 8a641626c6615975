import { decodePage } from '@/lib/page-extraction/decode-page';
import { extractPage } from '@/lib/page-extraction/extract-page';
import type { ResourceResponse } from '@/services/page-fetcher';
import type { ContentBlock } from '@/utils/content-blocks';
import { splitText } from '@/utils/split-text';
import { yieldWhenDue } from '@/utils/time-slicing';
import { parseWebUrl } from '@/utils/web-url';
import { EMPTY_PAGE, type LinkedPage, type PageResult } from './linked-page';
import { getMimeType, isGone, isSuccessful } from './requests';
import { createTitleFromSegment } from './url-title';

const HTML_TYPES = ['text/html', 'application/xhtml+xml', ''];
const PDF_SIGNATURE = '%PDF-';
const TEXT_CHUNK_LENGTH = 16_384;

/** `url` is the page's URL after redirects. */
export async function readHtml(html: string, url: string): Promise<PageResult> {
    const { isBlocked, oembedUrl: _, ...page } = await extractPage(html, url);
    if (isBlocked) return { status: 'refused' };
    return { status: 'read', page: { ...page, fallbackTitle: null, isRenderable: true } };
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
    return readHtml(decodePage(bytes, contentType), finalUrl);
}

async function readFile(response: ResourceResponse): Promise<LinkedPage> {
    const { bytes, contentType, finalUrl } = response;
    const mimeType = getMimeType(response);
    const fileName = parseWebUrl(finalUrl)?.path.split('/').at(-1) ?? '';
    const text = mimeType === 'text/plain' ? decodePage(bytes, contentType).trim() : '';
    return {
        ...EMPTY_PAGE,
        fallbackTitle: createTitleFromSegment(fileName.replace(/\.[a-z][a-z\d]{1,3}$/i, '')),
        kind: mimeType.startsWith('video/') ? 'video' : 'web',
        coverUrls: mimeType.startsWith('image/') ? [finalUrl] : [],
        blocks: await splitIntoParagraphs(text),
        text,
    };
}

async function splitIntoParagraphs(text: string): Promise<ContentBlock[]> {
    const blocks: ContentBlock[] = [];
    for (const chunk of splitText(text, TEXT_CHUNK_LENGTH)) {
        for (const paragraph of chunk.split(/\n\s*\n/)) {
            const spanText = paragraph.replace(/\s+/g, ' ').trim();
            if (spanText) blocks.push({ type: 'paragraph', spans: [{ text: spanText }] });
        }
        await yieldWhenDue();
    }
    return blocks;
}
