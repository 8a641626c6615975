import { cleanLink } from './clean-link';
import { parseWebUrl, type WebUrl } from './web-url';
import { getYoutubeVideoId } from './youtube-video-id';

/** Parameters that identify a campaign or a click on any site. */
const TRACKING_PARAMETER_PATTERN =
    /^(utm_\w*|fbclid|gclid|gclsrc|gad_source|dclid|gbraid|wbraid|msclkid|yclid|twclid|ttclid|igsh|igshid|mibextid|srsltid|mc_cid|mc_eid|mkt_tok|_hsenc|_hsmi|_ga|_gl|ref_src|ref_url|vero_id|oly_anon_id|oly_enc_id)(=|$)/i;

/** Parameters that one site's share button adds, and that may select content on another site. */
const SITE_TRACKING_PARAMETER_PATTERNS = new Map([
    ['x.com', /^(s|t)=/],
    ['youtube.com', /^(si|feature)=/],
    ['open.spotify.com', /^si=/],
    ['reddit.com', /^(share_id|rdt)=/],
    ['tiktok.com', /^(_r|_t|is_from_webapp|sender_device)=/],
    ['play.google.com', /^(pcampaignid|referrer|hl|gl)=/],
    ['nytimes.com', /^(smid|referringSource)=/],
]);

const CANONICAL_HOSTS = new Map([
    ['twitter.com', 'x.com'],
    ['mobile.twitter.com', 'x.com'],
    ['old.reddit.com', 'reddit.com'],
    ['m.reddit.com', 'reddit.com'],
    ['m.youtube.com', 'youtube.com'],
    ['m.facebook.com', 'facebook.com'],
]);

const DEFAULT_PORTS = ['', '80', '443'];

/**
 * Returns the key under which two URLs of the same page compare equal. Keys are stored and synced,
 * so a change to these rules needs a migration that recomputes them.
 */
export function getLinkKey(url: string): string {
    const parts = parseWebUrl(cleanLink(url) ?? '');
    if (!parts) return url.trim();

    const videoId = getYoutubeVideoId(parts);
    if (videoId !== null) return `youtube.com/watch?v=${videoId}`;

    const host = CANONICAL_HOSTS.get(parts.host) ?? parts.host;
    const port = DEFAULT_PORTS.includes(parts.port) ? '' : `:${parts.port}`;
    const path = decodeEscapes(parts.path).replace(/\/$/, '');
    return host + port + path + normalizeQuery(host, parts.query) + normalizeFragment(parts);
}

function normalizeQuery(host: string, query: string): string {
    if (query === '') return '';
    const sitePattern = SITE_TRACKING_PARAMETER_PATTERNS.get(host);
    const parameters = query
        .split('&')
        .filter((parameter) => parameter !== '' && !TRACKING_PARAMETER_PATTERN.test(parameter))
        .filter((parameter) => !sitePattern?.test(parameter))
        .map(decodeEscapes)
        .sort();
    return parameters.length === 0 ? '' : `?${parameters.join('&')}`;
}

/** Keeps the route of a single-page app (`#/inbox`, `#!sent`, `#inbox/42`) and drops an anchor. */
function normalizeFragment({ fragment }: WebUrl): string {
    const [route = ''] = fragment.split(':~:');
    const isRoute = route.startsWith('!') || route.includes('/');
    const trimmedRoute = route.replace(/^!?\/?$|\/$/, '');
    return isRoute && trimmedRoute !== '' ? `#${decodeEscapes(trimmedRoute)}` : '';
}

/** Makes `caf%C3%A9` equal `café`. Escaped delimiters such as `%2F` and invalid escapes stay. */
function decodeEscapes(text: string): string {
    if (!text.includes('%')) return text;
    try {
        return decodeURI(text);
    } catch {
        return text;
    }
}
