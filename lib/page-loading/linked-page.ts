import type { ExtractedPage } from '@/lib/page-extraction/extract-page';
import { parseWebUrl } from '@/utils/web-url';

/** A page with fewer words may be a shell whose scripts load the text. */
export const MIN_FULL_TEXT_WORD_COUNT = 200;

/** What is known of a link's target, from its HTML, its site's oEmbed answer or its URL. */
export interface LinkedPage extends Omit<ExtractedPage, 'oembedUrl' | 'isBlocked'> {
    /** Derived from the URL. It replaces only a title that is the URL itself. */
    fallbackTitle: string | null;
    /** Whether the URL after redirects is a site's home page. */
    isHomePage: boolean;
    /** Whether a web view could show more than this source did. */
    isRenderable: boolean;
}

/**
 * `gone`: the site says that the page does not exist. `refused`: it answered with another error,
 * a bot check, a consent wall, a login page or a parked domain. `unreachable`: no answer arrived in
 * time.
 */
export type PageFailure = 'gone' | 'refused' | 'unreachable';

export type PageResult =
    | { status: 'read'; page: LinkedPage }
    /** `fallbackPage` is what the URL alone shows. */
    | { status: PageFailure; fallbackPage?: LinkedPage };

export const EMPTY_PAGE: LinkedPage = {
    title: null,
    fallbackTitle: null,
    siteName: null,
    kind: 'web',
    developer: null,
    community: null,
    coverUrls: [],
    blocks: [],
    text: '',
    isExtendable: false,
    isHomePage: false,
    isRenderable: false,
};

export function isHomePageUrl(url: string | null): boolean {
    const parts = parseWebUrl(url ?? '');
    return parts?.path === '/' && parts.query === '';
}
