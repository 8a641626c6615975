const TOKENS_PER_ASCII_CHARACTER = 1 / 3;
/** Accented Latin, Greek, Cyrillic, Hebrew and Arabic. */
const TOKENS_PER_ALPHABETIC_CHARACTER = 1 / 2;

function estimateCharacterTokens(codeUnit: number): number {
    if (codeUnit < 0x80) return TOKENS_PER_ASCII_CHARACTER;
    return codeUnit < 0x800 ? TOKENS_PER_ALPHABETIC_CHARACTER : 1;
}

/** Returns a high estimate. A character of CJK, Thai or an Indic script counts as one token. */
export function estimateTokenCount(text: string): number {
    let tokenCount = 0;
    for (let index = 0; index < text.length; index++) {
        tokenCount += estimateCharacterTokens(text.charCodeAt(index));
    }
    return Math.ceil(tokenCount);
}

/** Returns the longest start of `text` with at most `maxTokenCount` tokens. */
export function truncateToTokenCount(text: string, maxTokenCount: number): string {
    let tokenCount = 0;
    let length = 0;
    for (const character of text) {
        tokenCount += estimateCharacterTokens(character.charCodeAt(0)) * character.length;
        if (tokenCount > maxTokenCount) break;
        length += character.length;
    }
    return text.slice(0, length);
}
