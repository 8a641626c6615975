import sumBy from 'lodash/sumBy';
import { splitText } from './split-text';
import { yieldWhenDue } from './time-slicing';

const CHUNK_LENGTH = 8192;

/** Scripts that are written without spaces, with the usual number of characters in a word. */
const UNSPACED_SCRIPTS = [
    { pattern: /[\u3040-\u30ff\u3400-\u9fff]+/g, wordLength: 1.7 },
    { pattern: /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]+/g, wordLength: 4 },
];

/** A run of non-space characters that starts with a letter or digit of a script with spaces. */
const SPACED_WORD =
    /[0-9A-Za-z\u00c0-\u0dff\u10a0-\u177f\u1e00-\u1fff\uac00-\ud7af][^\s\u3000-\u9fff]*/g;

function countChunkWords(chunk: string): number {
    const unspacedWordCount = sumBy(
        UNSPACED_SCRIPTS,
        ({ pattern, wordLength }) => sumBy(chunk.match(pattern), 'length') / wordLength
    );
    return (chunk.match(SPACED_WORD)?.length ?? 0) + unspacedWordCount;
}

/** Counts the words of `text`; for scripts without spaces, the count is an estimate. */
export async function countWords(text: string): Promise<number> {
    let wordCount = 0;
    for (const chunk of splitText(text, CHUNK_LENGTH)) {
        wordCount += countChunkWords(chunk);
        await yieldWhenDue();
    }
    return Math.round(wordCount);
}
