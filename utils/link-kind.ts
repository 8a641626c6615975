import type { LinkKind } from './item-kinds';
import { parseWebUrl } from './web-url';
import { getYoutubeVideoId } from './youtube-video-id';

/** Each pattern matches `host/path?query`. A site's home page, profiles and lists stay `web`. */
const VIDEO_PATTERNS = [
    /^youtube\.com\/clip\/./,
    /^(player\.)?vimeo\.com\/(video\/|channels\/[^/]+\/|groups\/[^/]+\/videos\/)?\d+/,
    /^(m\.)?tiktok\.com\/(@[^/]+\/video|t|v)\/./,
    /^(vm|vt)\.tiktok\.com\/\w/,
    /^instagram\.com\/(reels?|tv)\/./,
    /^(m\.)?facebook\.com\/(watch\/?\?v=|reel\/|share\/[rv]\/|[^/]+\/videos\/)./,
    /^(m\.)?twitch\.tv\/(videos|[^/]+\/clip)\/./,
    /^((m\.)?bilibili\.com|dailymotion\.com|rutube\.ru)\/video\/./,
    /^(fb\.watch|dai\.ly|clips\.twitch\.tv|v\.redd\.it|streamable\.com)\/\w/,
    /^(ted\.com\/talks|nicovideo\.jp\/watch|loom\.com\/share|nebula\.tv\/videos)\/./,
];

const APP_PATTERNS = [
    /^(apps|itunes)\.apple\.com\/([a-z]{2}\/)?app\/./,
    /^play\.google\.com\/store\/apps\/details/,
    /^f-droid\.org\/([\w-]+\/)?packages\/./,
    /^apps\.microsoft\.com\/(store\/)?detail\/./,
    /^galaxystore\.samsung\.com\/detail\/./,
];

const POST_PATTERNS = [
    /^(\w+\.)?reddit\.com\/((r|u|user)\/[^/]+\/)?(comments|s|gallery)\/./,
    /^redd\.it\/\w/,
    /^news\.ycombinator\.com\/item\?/,
    /^lobste\.rs\/s\/./,
    /^([\w-]+\.)*(stackoverflow|stackexchange|superuser|serverfault|askubuntu)\.com\/(questions|q|a)\/\d/,
    /^(lemmy\.[a-z.]+|beehaw\.org|programming\.dev)\/post\/\d/,
    /^tildes\.net\/~[^/]+\/./,
    /^github\.com\/[^/]+\/[^/]+\/discussions\/\d/,
    // Discourse, XenForo, phpBB and vBulletin, which run on any host.
    /^[^/]+\/t\/[^/]+\/\d+(\/|\?|$)/,
    /^[^?]+\/threads\/[^/]+\.\d+(\/|\?|$)/,
    /^[^?]+\/(viewtopic|showthread)\.php\?/,
];

/** Returns the kind that `url` itself shows: a well-known video, app store or forum address. */
export function getLinkKind(url: string): LinkKind {
    const parts = parseWebUrl(url);
    if (!parts) return 'web';
    if (getYoutubeVideoId(parts) !== null) return 'video';

    const address = `${parts.host}${parts.path}${parts.query && `?${parts.query}`}`;
    const isMatch = (pattern: RegExp): boolean => pattern.test(address);
    if (VIDEO_PATTERNS.some(isMatch)) return 'video';
    if (APP_PATTERNS.some(isMatch)) return 'app';
    if (POST_PATTERNS.some(isMatch)) return 'post';
    return 'web';
}
