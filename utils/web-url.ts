/**
 * Splits `http` and `https` URLs with one regular expression. The phone's `URL` is a JavaScript
 * polyfill (whatwg-url-minimum), which is too slow for an import of 50,000 links.
 */
const WEB_URL_PATTERN =
    /^https?:\/\/(?:[^\s/\\?#]*@)?([^\s/\\?#:@<>"|^[\]]+|\[[\da-f:.]+\])(?::(\d{0,5}))?(\/[^?#\r\n]*)?(?:\?([^#\r\n]*))?(?:#(.*))?$/i;

export interface WebUrl {
    /** Lowercase, without `www.` and without a trailing dot. */
    host: string;
    /** Empty when the URL names none. */
    port: string;
    /** Starts with `/`. */
    path: string;
    /** Without the `?`. */
    query: string;
    /** Without the `#`. */
    fragment: string;
}

/** Returns `null` unless `url` is an absolute `http` or `https` URL. */
export function parseWebUrl(url: string): WebUrl | null {
    const match = WEB_URL_PATTERN.exec(url);
    if (!match) return null;
    const [, host = '', port = '', path = '/', query = '', fragment = ''] = match;
    return { host: host.toLowerCase().replace(/^www\.|\.$/g, ''), port, path, query, fragment };
}

/** Returns the percent-decoded value of the first parameter called `name`. */
export function getQueryParameter(query: string, name: string): string | null {
    const parameter = query.split('&').find((candidate) => candidate.startsWith(`${name}=`));
    if (parameter === undefined) return null;
    try {
        return decodeURIComponent(parameter.slice(name.length + 1));
    } catch {
        return null;
    }
}
