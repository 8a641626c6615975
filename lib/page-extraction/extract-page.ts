import type { LinkKind } from '@/utils/item-kinds';
import { isBlockedPage } from './detect-blocked-page';
import { extractContent } from './extract-content';
import type { ExtractedContent } from './extract-fragment';
import { findCommunity, findDeveloper } from './find-attribution';
import { findCoverUrls } from './find-cover-urls';
import { findKind, isDeclaredArticle, isForumPage, isLikelyThread } from './find-kind';
import { findSiteName } from './find-site-name';
import { findTitle } from './find-title';
import { parseDocument } from './parse-document';
import { readDeclarations } from './read-declarations';
import { resolveHttpUrl } from './urls';

export interface ExtractedPage extends ExtractedContent {
    /** Without the site name. */
    title: string | null;
    siteName: string | null;
    /** Absolute http or https URLs, best first. For a post, only its own images. */
    coverUrls: string[];
    /** What the URL shows (`getLinkKind`), or else what the markup declares or shows. */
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
    const declarations = await readDeclarations(document, url);
    const { baseUrl, links } = declarations;
    const siteName = findSiteName(declarations, url);
    const title = findTitle(declarations, siteName, url);
    const declaredKind = findKind(declarations, title.text, url);
    const content = await extractContent(document, {
        baseUrl,
        title,
        isLikelyThread: isLikelyThread(declarations, declaredKind, url),
        isDeclaredArticle: isDeclaredArticle(declarations),
    });
    const isForumThread = content.layout === 'thread' && isForumPage(declarations, url);
    const kind = declaredKind === 'web' && isForumThread ? 'post' : declaredKind;
    return {
        title: title.text,
        siteName,
        coverUrls: await findCoverUrls(document, declarations, kind, content),
        kind,
        developer: kind === 'app' ? findDeveloper(document, declarations, title) : null,
        community: kind === 'post' ? findCommunity(document, declarations, title, url) : null,
        oembedUrl: resolveHttpUrl(links.get('application/json+oembed') ?? '', baseUrl),
        isBlocked: isBlockedPage(declarations, content.text, url),
        isExtendable: content.layout !== 'article' || kind === 'post',
        blocks: content.blocks,
        text: content.text,
    };
}
