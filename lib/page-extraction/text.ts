const WHITESPACE_PATTERN = /\s+/g;
/** Leaves single spaces alone, because each match is slow on Hermes. */
const COLLAPSIBLE_PATTERN = /\s{2,}|[\t\n\r\f]/g;
const PUNCTUATION_PATTERN = /[^\p{L}\p{N}]+/gu;
const CJK_START_CODE = 0x3000;
const CJK_END_CODE = 0xd7af;
/** A CJK character carries about as much as this many Latin characters. */
const CJK_CHARACTER_WEIGHT = 3;

export function createWordSet(words: string): ReadonlySet<string> {
    return new Set(words.trim().split(WHITESPACE_PATTERN));
}

export function collapseWhitespace(text: string): string {
    return text.replace(COLLAPSIBLE_PATTERN, ' ').trim();
}

/** Reduces a title or name to lower-case letters and digits, for comparison. */
export function createComparisonKey(text: string): string {
    return text.toLowerCase().replace(PUNCTUATION_PATTERN, '');
}

export function splitWords(text: string): string[] {
    return text.toLowerCase().split(PUNCTUATION_PATTERN).filter(Boolean);
}

/** Estimates the length of `text` in Latin characters. Its middle character decides the script. */
export function estimateTextLength(text: string): number {
    const trimmedText = text.trim();
    const code = trimmedText.charCodeAt(trimmedText.length >> 1);
    const isCjk = code >= CJK_START_CODE && code <= CJK_END_CODE;
    return trimmedText.length * (isCjk ? CJK_CHARACTER_WEIGHT : 1);
}
