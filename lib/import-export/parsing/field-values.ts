import { test as isLink } from 'linkifyjs';
import escapeHtml from 'lodash/escape';
import { cleanLink } from '@/utils/clean-link';

/** Containers that an app or browser creates by itself. They say nothing about the subject. */
const BUILT_IN_CONTAINERS = new Set([
    ...['bookmarks', 'bookmarks bar', 'bookmarks menu', 'bookmarks toolbar', 'favorites bar'],
    ...['other bookmarks', 'other favorites', 'mobile bookmarks', 'reading list'],
    ...['starred', 'unorganized', 'unread', 'unsorted', 'unsorted bookmarks'],
]);

const QUOTED_STRING = /"((?:[^"\\]|\\.)*)"|'((?:[^'\\]|\\.)*)'/g;

export function getTopicName(containerName: string | null | undefined): string | null {
    const name = containerName?.trim();
    return name && !BUILT_IN_CONTAINERS.has(name.toLowerCase()) ? name : null;
}

function unescapeString(text: string): string {
    return text.replace(/\\(?:u([\da-f]{4})|(.))/gi, (_, codeUnit?: string, character = '') =>
        codeUnit ? String.fromCharCode(Number.parseInt(codeUnit, 16)) : character
    );
}

/** Reads a JSON array or a Python list literal of strings, or else splits at `separator`. */
export function parseTagList(text: string, separator: string | RegExp): string[] {
    const isListLiteral = /^\[[\s,]*\]$/.test(text.replace(QUOTED_STRING, ''));
    if (!isListLiteral) return text.split(separator);
    return [...text.matchAll(QUOTED_STRING)].map((match) =>
        unescapeString(match[1] ?? match[2] ?? '')
    );
}

/** The inverse of `parseTagList` with a comma: a JSON array only where commas would be ambiguous. */
export function formatTagList(tags: readonly string[]): string {
    return tags.some((tag) => /^\[|,/.test(tag)) ? JSON.stringify(tags) : tags.join(',');
}

export function isTrue(value: string | number | boolean | null | undefined): boolean {
    return /^(1|true|yes|y|x)$/i.test(String(value).trim());
}

export function joinParagraphs(paragraphs: readonly (string | null | undefined)[]): string {
    return paragraphs.filter(Boolean).join('\n\n');
}

export function convertTextToHtml(text: string): string {
    return text
        .split('\n')
        .map((line) => `<p>${escapeHtml(line)}</p>`)
        .join('');
}

/** Returns the `http` or `https` URL that `text` is, adding a scheme to `example.com/a`. */
export function getWebUrl(text: string): string | null {
    const lacksScheme = /^[^\s:/@]{1,253}(\/\S{0,2048})?$/.test(text) && isLink(text, 'url');
    return cleanLink(lacksScheme ? `https://${text}` : text);
}
