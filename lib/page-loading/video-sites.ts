import { getLinkKind } from '@/utils/link-kind';
import { parseWebUrl } from '@/utils/web-url';
import { getYoutubeVideoId } from '@/utils/youtube-video-id';
import { EMPTY_PAGE, type LinkedPage } from './linked-page';
import { fetchOembed } from './oembed';
import type { PageServices } from './page-context';

interface VideoSource {
    siteName: string;
    endpoint: string;
    videoUrl: string;
    /** Larger than the oEmbed thumbnail, but missing for some videos. */
    largeCoverUrl?: string;
}

function findVideoSource(url: string): VideoSource | null {
    const parts = parseWebUrl(url);
    if (!parts || getLinkKind(url) !== 'video') return null;
    const youtubeId = getYoutubeVideoId(parts);
    if (youtubeId !== null) {
        const encodedId = encodeURIComponent(youtubeId);
        return {
            siteName: 'YouTube',
            endpoint: 'https://www.youtube.com/oembed?format=json&url=',
            videoUrl: `https://www.youtube.com/watch?v=${encodedId}`,
            largeCoverUrl: `https://i.ytimg.com/vi/${encodedId}/maxresdefault.jpg`,
        };
    }
    if (!/^(player\.)?vimeo\.com$/.test(parts.host)) return null;
    const endpoint = 'https://vimeo.com/api/oembed.json?width=960&url=';
    return { siteName: 'Vimeo', endpoint, videoUrl: url };
}

/** Returns a YouTube or Vimeo video as its site's oEmbed answer describes it, or else `null`. */
export async function readVideoPage(
    services: PageServices,
    url: string,
    signal: AbortSignal
): Promise<LinkedPage | null> {
    const source = findVideoSource(url);
    const oembed =
        source && (await fetchOembed(services, source.endpoint, source.videoUrl, signal));
    if (!source || !oembed) return null;
    const text = oembed.description;
    return {
        ...EMPTY_PAGE,
        kind: 'video',
        title: oembed.title,
        siteName: source.siteName,
        coverUrls: [source.largeCoverUrl, oembed.thumbnail_url].flatMap((cover) => cover ?? []),
        blocks: text ? [{ type: 'paragraph', spans: [{ text }] }] : [],
        text,
    };
}

/** Whether `page` is the shell that a video site serves in place of the video at `url`. */
export function isVideoSiteShell(url: string, page: LinkedPage): boolean {
    const source = findVideoSource(url);
    if (!source) return false;
    return !page.title || page.title.replace(/^[\s-]+/, '') === source.siteName;
}
