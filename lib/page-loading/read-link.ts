import { decodePage } from '@/lib/page-extraction/decode-page';
import { LIMITS } from '@/utils/limits';
import { getSharedPageHtmlPath } from '@/utils/media-paths';
import type { LinkedPage, PageResult } from './linked-page';
import type { PageServices } from './page-context';
import { readHtml, readResponse } from './read-response';
import { completeRedditPost, parseRedditPost } from './reddit';
import { sendRequest } from './requests';
import { isVideoSiteShell, readVideoPage } from './video-sites';

export interface SavedLink {
    itemId: string;
    url: string;
}

/** Returns the page that was open in Safari when the link was shared, if it is usable. */
async function readSharedPage(
    { fileStore }: PageServices,
    { itemId, url }: SavedLink
): Promise<LinkedPage | null> {
    const path = getSharedPageHtmlPath(itemId);
    if (!(await fileStore.getByteCount(path))) return null;
    const bytes = (await fileStore.readBytes(path)).subarray(0, LIMITS.pageByteCount);
    const result = await readHtml(await decodePage(bytes, 'text/html; charset=utf-8'), url);
    // Safari has already run the page's scripts.
    return result.status === 'read' ? { ...result.page, isRenderable: false } : null;
}

async function fetchPage(
    services: PageServices,
    url: string,
    signal: AbortSignal
): Promise<PageResult> {
    const response = await sendRequest(services, {
        url,
        accept: 'text/html,application/xhtml+xml,*/*;q=0.8',
        maxByteCount: LIMITS.pageByteCount,
        signal,
    });
    const result = await readResponse(response);
    if (result.status === 'read' && isVideoSiteShell(url, result.page))
        return { status: 'refused' };
    const redditPost = parseRedditPost(response?.finalUrl ?? url) ?? parseRedditPost(url);
    return redditPost ? completeRedditPost(services, redditPost, result, signal) : result;
}

/** Reads what `link` points to from the best source. It writes nothing and runs no page script. */
export async function readLink(
    services: PageServices,
    link: SavedLink,
    signal: AbortSignal
): Promise<PageResult> {
    // A video site changes pages without a reload, so Safari's HTML may describe an earlier video.
    const page =
        (await readVideoPage(services, link.url, signal)) ?? (await readSharedPage(services, link));
    return page ? { status: 'read', page } : fetchPage(services, link.url, signal);
}
