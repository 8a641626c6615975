import { cleanLink } from '@/utils/clean-link';
import type { InboxManifest } from '@/utils/inbox-manifest';
import { getLinkKey } from '@/utils/link-key';
import { findUrls, findWholeUrl, type UrlMatch } from './find-urls';

/** Longer text is never a link with a title, so it is not searched for URLs. */
const MAX_SEARCHED_LENGTH = 4000;
const MAX_TITLE_LENGTH = 200;
const MAX_TITLE_LINE_COUNT = 2;
const MAX_TITLE_SENTENCE_COUNT = 2;

const TEXT_FRAGMENT_PATTERN = /#[^#]*:~:text=/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;
/** The three letters keep `U.S.` and `Dr.` from ending a sentence. */
const SENTENCE_BREAK_PATTERN = /[\p{L}\p{N}]{3}[.!?]\s+(?=\S)|[。！？](?=\S)/u;
/** What share buttons append after the URL: `via @name`, or hashtags. */
const ATTRIBUTION_PATTERN = /^\s*((via\s+)?[@#]\S+(\s+|$))+$/;

export interface SharedLink {
    type: 'link';
    url: string;
    /** The text that came with the URL; it may be empty. */
    caption: string;
}

export type SharedText = SharedLink | { type: 'text'; bodyText: string; sourceUrl: string | null };

type TextFacts = Pick<InboxManifest, 'text' | 'subject' | 'url'>;

/** Decides whether a share's text is a link or text. Returns `null` when there is none. */
export function interpretText(facts: TextFacts): SharedText | null {
    const subject = facts.subject?.trim() ?? '';
    const text = facts.text?.trim() ?? '';
    const url = cleanLink(facts.url ?? '');
    if (url !== null) return interpretUrlWithText(url, text, subject);

    // A URL of another scheme, such as `mailto:`, is kept as text.
    const otherUrl = facts.url?.trim() ?? '';
    const fullText = text.includes(otherUrl) ? text : `${text}\n${otherUrl}`.trim();
    if (fullText === '') return null;
    return (
        findQuotation(fullText, subject) ??
        findLink(fullText, subject) ?? { type: 'text', bodyText: fullText, sourceUrl: null }
    );
}

/** The source app named `url` as the thing to share, so any length of `text` is its caption. */
function interpretUrlWithText(url: string, text: string, subject: string): SharedText {
    const link = findLink(text, subject);
    const isSameLink = link !== null && getLinkKey(link.url) === getLinkKey(url);
    const caption = isSameLink ? link.caption : text;
    return toQuotation(caption, url, subject) ?? { type: 'link', url, caption };
}

/** Browsers share a selection as the quoted text followed by a URL with a text fragment. */
function findQuotation(text: string, subject: string): SharedText | null {
    const urlIndex = Math.max(text.lastIndexOf(' '), text.lastIndexOf('\n')) + 1;
    const url = cleanLink(text.slice(urlIndex));
    return url === null ? null : toQuotation(text.slice(0, urlIndex).trim(), url, subject);
}

function toQuotation(text: string, url: string, subject: string): SharedText | null {
    if (text === '' || text === subject || !TEXT_FRAGMENT_PATTERN.test(url)) return null;
    const bodyText = /^["“„«「]([^"“”«»「」]+)["”“»」]$/.exec(text)?.[1]?.trim() || text;
    return { type: 'text', bodyText, sourceUrl: url };
}

function findLink(text: string, subject: string): SharedLink | null {
    const wholeUrl = findWholeUrl(text);
    if (wholeUrl !== null) return { type: 'link', url: wholeUrl, caption: '' };
    if (text.length > MAX_SEARCHED_LENGTH) return null;

    const [match, ...otherMatches] = findUrls(text);
    if (!match || otherMatches.length > 0) return null;
    const caption = getCaption(text, match);
    if (caption === null || (caption !== subject && !isTitleLike(caption))) return null;
    return { type: 'link', url: match.url, caption };
}

/** Returns the text around the URL, or `null` when the URL stands inside a sentence. */
function getCaption(text: string, { startIndex, endIndex }: UrlMatch): string | null {
    const before = text.slice(0, startIndex);
    const after = text.slice(endIndex).replace(ATTRIBUTION_PATTERN, '');
    const hasWordsBefore = WORD_CHARACTER_PATTERN.test(before);
    const hasWordsAfter = WORD_CHARACTER_PATTERN.test(after);
    if (!hasWordsBefore) return hasWordsAfter ? trimSeparators(after) : '';
    if (!hasWordsAfter) return trimSeparators(removeEnclosingBracket(before, after));

    const isOnOwnLine = /\n[ \t]*$/.test(before) && /^[ \t]*\r?\n/.test(after);
    return isOnOwnLine ? `${before.trim()}\n${after.trim()}` : null;
}

/** Turns `(see ` into `see `, and Markdown's `[Title](` into `Title`. */
function removeEnclosingBracket(before: string, after: string): string {
    const markdownTitle = /^\[(.+)\]\($/.exec(before)?.[1];
    if (markdownTitle !== undefined) return markdownTitle;
    return /^[)\]）]/.test(after) ? before.replace(/[([（]([^()[\]（）]*)$/, '$1') : before;
}

function trimSeparators(text: string): string {
    return text.replace(/^[\s\-–—|:：,，.。)>」]+/, '').replace(/[\s\-–—|:：,，(<「]+$/, '');
}

/** Tells a title from a paragraph or a list. */
export function isTitleLike(caption: string): boolean {
    return (
        caption.length <= MAX_TITLE_LENGTH &&
        caption.split(/\s*\n\s*/).length <= MAX_TITLE_LINE_COUNT &&
        caption.split(SENTENCE_BREAK_PATTERN).length <= MAX_TITLE_SENTENCE_COUNT
    );
}
