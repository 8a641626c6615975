import { parseWebUrl } from './web-url';

/** Returns the lowercase host of `url` without `www.`, or an empty string. */
export function getUrlHost(url: string | null): string {
    return parseWebUrl(url ?? '')?.host ?? '';
}
