import { foldText, hasUnspacedScript } from '@/utils/text-folding';

export interface TextSegment {
    text: string;
    isMatch: boolean;
}

const WORD_CHARACTER = /[a-z0-9\x80-\uffff]/;

/** Returns the offsets in `foldedText` at which a word starts with `word`. */
export function findWordOffsets(foldedText: string, word: string): number[] {
    const offsets: number[] = [];
    const matchesAnywhere = hasUnspacedScript(word.slice(0, 2));
    let offset = foldedText.indexOf(word);
    while (offset >= 0) {
        const previousCharacter = foldedText.charAt(offset - 1);
        const startsWord =
            !WORD_CHARACTER.test(previousCharacter) || hasUnspacedScript(previousCharacter);
        if (matchesAnywhere || startsWord) offsets.push(offset);
        offset = foldedText.indexOf(word, offset + 1);
    }
    return offsets;
}

/** Splits a short `text` into the parts that match one of the folded `words`, and the rest. */
export function highlightWords(text: string, words: readonly string[]): TextSegment[] {
    // Folding changes lengths, so each character is folded alone and keeps its own offset.
    const characters = [...text.normalize('NFC')];
    const foldedCharacters = characters.map(foldText);
    const foldedText = foldedCharacters.join('');
    const isMatchAtOffset = new Array<boolean>(foldedText.length).fill(false);
    for (const word of words) {
        for (const offset of findWordOffsets(foldedText, word)) {
            isMatchAtOffset.fill(true, offset, offset + word.length);
        }
    }

    const segments: TextSegment[] = [];
    let offset = 0;
    for (const [index, character] of characters.entries()) {
        const foldedLength = foldedCharacters[index]?.length ?? 0;
        const lastSegment = segments.at(-1);
        // A mark that folds to nothing stays with the letter before it.
        const isMatch =
            foldedLength === 0 ? Boolean(lastSegment?.isMatch) : Boolean(isMatchAtOffset[offset]);
        if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
        else segments.push({ text: character, isMatch });
        offset += foldedLength;
    }
    return segments;
}
