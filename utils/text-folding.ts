const NON_ASCII_RUN = /[^\0-\x7f]+/g;

/** Accents, Hebrew and Arabic vowel points, variation selectors and invisible format characters. */
const IGNORED_CHARACTER =
    /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf\u05c1\u05c2]|[\u064b-\u065f]|\u0670|\u0640|[\ufe00-\ufe0f]|\u00ad|\u200c|\u200d|\u2060/g;

/** Letters that Unicode does not decompose, with the letters that people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ħ: 'h',
    ı: 'i',
    ς: 'σ',
};
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

const SEPARATOR_RUN = /[^\p{L}\p{M}\p{N}\p{Extended_Pictographic}]+/gu;
const EMOJI = /\p{Extended_Pictographic}/gu;

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: a word may start at any character. */
const UNSPACED_RUN =
    /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{2ffff}]+/gu;

/** The suffix of names such as C++ and C#, which would otherwise equal the prefix query "c". */
const LANGUAGE_NAME = /\b([a-z])(\+\+|#)/g;

/** What the `ascii` tokenizer of FTS5 reads as one token. */
const TOKEN = /[a-z0-9\x80-\uffff]+/g;

function foldNonAsciiRun(run: string): string {
    return run
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_CHARACTER, '')
        .normalize('NFC')
        .replace(REPLACED_LETTER, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
        .replace(SEPARATOR_RUN, ' ')
        .replace(EMOJI, ' $& ');
}

/** Returns `run` as overlapping pairs of characters, followed by its last character. */
function splitIntoBigrams(run: string): string {
    const characters = [...run];
    const bigrams = characters.map((character, index) => character + (characters[index + 1] ?? ''));
    return ` ${bigrams.join(' ')} `;
}

/** Lowercases `text`, removes accents and turns non-ASCII punctuation into spaces. */
export function foldText(text: string): string {
    return text.replace(NON_ASCII_RUN, foldNonAsciiRun).toLowerCase();
}

export function hasUnspacedScript(text: string): boolean {
    return text.search(UNSPACED_RUN) >= 0;
}

/**
 * Returns `text` as the search index reads it: folded, and segmented so that the `ascii`
 * tokenizer finds the words of any script. Documents and queries both pass through it.
 */
export function createIndexText(text: string): string {
    return text
        .replace(NON_ASCII_RUN, (run) =>
            foldNonAsciiRun(run).replace(UNSPACED_RUN, splitIntoBigrams)
        )
        .toLowerCase()
        .replace(LANGUAGE_NAME, (_, letter, suffix) => letter + (suffix === '#' ? '♯' : '⁺⁺'));
}

/** Returns the tokens of a result of `foldText` or `createIndexText`. */
export function splitIntoTokens(foldedText: string): string[] {
    return foldedText.match(TOKEN) ?? [];
}
