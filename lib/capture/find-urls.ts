import { find } from 'linkifyjs';
import { cleanLink } from '@/utils/clean-link';

/**
 * What ends a URL in prose, although linkifyjs reads it as part of one: punctuation outside ASCII,
 * a zero-width space, an emoji, and the comma between two URLs.
 */
const DELIMITER_PATTERN =
    /[。．，、；：！？（）【】「」『』《》〈〉“”„‘’«»…؟،؛।\u200b]|\p{Extended_Pictographic}|[,;](?=https?:\/\/)/gu;

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
/** `www.example.com` or `example.com/a`, but not a product name such as `ASP.NET` or `Amazon.com`. */
const SCHEMELESS_URL_PATTERN = /^(www\.|[a-z\d.-]+\/)/;
/** File extensions that are also top-level domains. */
const FILE_NAME_PATTERN = /^[^./]+\.(md|py|sh|zip|mov|java)$/i;

export interface UrlMatch {
    /** As `cleanLink` returns it. */
    url: string;
    startIndex: number;
    endIndex: number;
}

/** Returns the `http` and `https` URLs in `text`, which is trimmed and at most a few pages long. */
export function findUrls(text: string): UrlMatch[] {
    const searchText = text.replace(DELIMITER_PATTERN, (match) => ' '.repeat(match.length));
    return find(searchText, 'url').flatMap(({ value, start, end }) => {
        const url = toWebUrl(value, value === searchText.trim());
        return url === null ? [] : [{ url, startIndex: start, endIndex: end }];
    });
}

/**
 * Returns the URL when `text` is nothing else. Final punctuation is left to `findUrls`, except in
 * a wiki's article name (`/wiki/Yahoo!`, `/wiki/Washington,_D.C.`).
 */
export function findWholeUrl(text: string): string | null {
    if (/\s/.test(text) || text.search(DELIMITER_PATTERN) !== -1) return null;
    const hasFinalPunctuation = /[.,;:!?)\]>"']$/.test(text);
    const isWikiArticle = /\/wiki\/[^()]*$/.test(text.slice(0, 2000));
    return hasFinalPunctuation && !isWikiArticle ? null : cleanLink(text);
}

function toWebUrl(candidate: string, isWholeText: boolean): string | null {
    if (SCHEME_PATTERN.test(candidate)) return cleanLink(candidate);
    const isUrl = isWholeText
        ? !FILE_NAME_PATTERN.test(candidate)
        : SCHEMELESS_URL_PATTERN.test(candidate);
    return isUrl ? cleanLink(`https://${candidate}`) : null;
}
