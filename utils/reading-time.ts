const WORDS_PER_MINUTE = 230;

/** Returns the whole minutes that `wordCount` words take to read; 0 for a few sentences. */
export function getReadingMinutes(wordCount: number): number {
    return Math.round(wordCount / WORDS_PER_MINUTE);
}
