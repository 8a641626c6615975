import { parseWebUrl } from '@/utils/web-url';
import { EMPTY_PAGE, type LinkedPage, type PageResult } from './linked-page';
import { fetchOembed } from './oembed';
import type { PageServices } from './page-context';
import { createTitleFromSegment } from './url-title';

const OEMBED_ENDPOINT = 'https://www.reddit.com/oembed?url=';
const HOST_PATTERN = /^(\w+\.)?reddit\.com$/;
/** Captures the community and the title's slug. An `/s/` link redirects to a `/comments/` path. */
const POST_PATH_PATTERN = /^\/(?:(r\/\w+)\/|u(?:ser)?\/[^/]+\/)?(?:comments|s)\/\w+(?:\/([^/]+))?/;
/** The title of the shell that Reddit serves in place of a post. */
const SITE_TITLE_PATTERN = /^reddit(\s+[-–]\s.*)?$|^the heart of the internet$/i;

export interface RedditPost {
    /** Without the query. */
    url: string;
    /** What the URL alone shows. */
    page: LinkedPage;
}

export function parseRedditPost(url: string): RedditPost | null {
    const parts = parseWebUrl(url);
    const match = parts && HOST_PATTERN.test(parts.host) && POST_PATH_PATTERN.exec(parts.path);
    if (!parts || !match) return null;
    const [, community = null, slug = ''] = match;
    return {
        url: `https://www.reddit.com${parts.path}`,
        page: {
            ...EMPTY_PAGE,
            kind: 'post',
            siteName: 'Reddit',
            community,
            fallbackTitle: slug === 'comment' ? null : createTitleFromSegment(slug),
            isExtendable: true,
            isRenderable: true,
        },
    };
}

/** Reddit refuses most page requests. Its oEmbed answer comes next, and then the URL's slug. */
export async function completeRedditPost(
    services: PageServices,
    post: RedditPost,
    result: PageResult,
    signal: AbortSignal
): Promise<PageResult> {
    if (result.status === 'read' && !SITE_TITLE_PATTERN.test(result.page.title ?? 'Reddit')) {
        const community = post.page.community ?? result.page.community;
        return { status: 'read', page: { ...result.page, siteName: 'Reddit', community } };
    }
    if (result.status === 'gone') return { status: 'gone', fallbackPage: post.page };
    const oembed = await fetchOembed(services, OEMBED_ENDPOINT, post.url, signal);
    if (oembed) return { status: 'read', page: { ...post.page, title: oembed.title } };
    return {
        status: result.status === 'read' ? 'refused' : result.status,
        fallbackPage: post.page,
    };
}
