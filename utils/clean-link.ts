import { getQueryParameter, parseWebUrl } from './web-url';

const MAX_WRAPPER_DEPTH = 5;

/** Redirect pages that carry their target in a parameter. `address` matches host and path. */
const REDIRECT_WRAPPERS: readonly { address: RegExp; parameterNames: readonly string[] }[] = [
    { address: /^google(\.com?)?(\.[a-z]{2})?\/url$/, parameterNames: ['q', 'url'] },
    { address: /^((l|lm|m)\.)?(facebook|messenger)\.com\/l\.php$/, parameterNames: ['u'] },
    { address: /^l\.(instagram\.com|threads\.(net|com))\/$/, parameterNames: ['u'] },
    { address: /^(m\.)?youtube\.com\/redirect$/, parameterNames: ['q'] },
    { address: /^out\.reddit\.com\//, parameterNames: ['url'] },
    { address: /^[\w-]+\.safelinks\.protection\.outlook\.com\//, parameterNames: ['url'] },
    { address: /^linkedin\.com\/(redir\/redirect|safety\/go)\/?$/, parameterNames: ['url'] },
    { address: /^duckduckgo\.com\/l\/?$/, parameterNames: ['uddg'] },
    { address: /^slack-redir\.net\/link$/, parameterNames: ['url'] },
    { address: /^steamcommunity\.com\/linkfilter\/?$/, parameterNames: ['url', 'u'] },
    { address: /^getpocket\.com\/redirect$/, parameterNames: ['url'] },
    { address: /^medium\.com\/r\/?$/, parameterNames: ['url'] },
    { address: /^t\.umblr\.com\/redirect$/, parameterNames: ['z'] },
    { address: /^((m|away)\.)?vk\.com\/away\.php$/, parameterNames: ['to'] },
    { address: /^link\.zhihu\.com\/$/, parameterNames: ['target'] },
    { address: /^go\.bsky\.app\/redirect$/, parameterNames: ['u'] },
];

/**
 * Returns the URL to store for `input`: trimmed, and with redirect wrappers replaced by their
 * target. Returns `null` unless `input` is an absolute `http` or `https` URL.
 */
export function cleanLink(input: string): string | null {
    let url = input.trim();
    if (!parseWebUrl(url)) return null;
    for (let depth = 0; depth < MAX_WRAPPER_DEPTH; depth++) {
        const target = findRedirectTarget(url);
        if (target === null) break;
        url = target;
    }
    return url;
}

function findRedirectTarget(url: string): string | null {
    const parts = parseWebUrl(url);
    if (!parts?.query.includes('=http')) return null;
    const wrapper = REDIRECT_WRAPPERS.find(({ address }) => address.test(parts.host + parts.path));
    for (const name of wrapper?.parameterNames ?? []) {
        const target = getQueryParameter(parts.query, name);
        if (target !== null && parseWebUrl(target)) return target;
    }
    return null;
}
