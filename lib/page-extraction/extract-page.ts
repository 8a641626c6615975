import { decodeHTML } from 'entities/decode';
import type { LinkKind } from '@/utils/item-kinds';
import { joinBlockTexts } from './block-text';
import { buildBlocks } from './build-blocks';
import type { ExtractedContent } from './extract-fragment';
import { measureElements } from './measure-elements';
import { getAttribute } from './page-document';
import { parseDocument } from './parse-document';
import { collapseWhitespace } from './text';
import { resolveHttpUrl } from './urls';

export interface ExtractedPage extends ExtractedContent {
    /** Without the site name. */
    title: string | null;
    siteName: string | null;
    /** Absolute http or https URLs, best first. For a post, only its own images. */
    coverUrls: string[];
    /** What the page's markup declares. The URL may say more. */
    kind: LinkKind;
    /** The developer of an app. */
    developer: string | null;
    /** The forum or board of a post. */
    community: string | null;
    /** The JSON oEmbed URL that the page names. It may be on another host. */
    oembedUrl: string | null;
    /** A bot check, consent wall or login page. No other field describes the saved link then. */
    isBlocked: boolean;
    /** A thread or listing, to which the page's scripts may add entries. */
    isExtendable: boolean;
}

/** Reads the metadata and main content of `html`. `url` is the page's URL after redirects. */
export async function extractPage(html: string, url: string): Promise<ExtractedPage> {
    const document = await parseDocument(html);
    await measureElements(document);
    const getMetaContent = (property: string): string => {
        const meta = document.elements.find(({ attributes }) => attributes.property === property);
        return meta ? getAttribute(meta, 'content') : '';
    };
    const blocks = await buildBlocks(document, [document.root], url);
    const coverUrl = resolveHttpUrl(getMetaContent('og:image'), url);
    return {
        title:
            getMetaContent('og:title') ||
            collapseWhitespace(decodeHTML(document.titleSource)) ||
            null,
        siteName: getMetaContent('og:site_name') || null,
        coverUrls: coverUrl === null ? [] : [coverUrl],
        kind: 'web',
        developer: null,
        community: null,
        oembedUrl: null,
        isBlocked: false,
        isExtendable: false,
        blocks,
        text: await joinBlockTexts(blocks),
    };
}
