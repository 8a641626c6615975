import { getSearchedTexts } from '@/stores/db/item-queries';
import type { RowReader } from '@/stores/db/transaction';
import { splitText } from '@/utils/split-text';
import { foldText } from '@/utils/text-folding';
import { yieldWhenDue } from '@/utils/time-slicing';
import { findWordOffsets, highlightWords, type TextSegment } from './highlight';

/** The text is searched in chunks of this length; only the matching chunk is highlighted. */
const CHUNK_LENGTH = 400;
const LENGTH_BEFORE_MATCH = 14;
const LENGTH_FROM_MATCH = 90;

function containsWord(text: string, word: string): boolean {
    return findWordOffsets(foldText(text), word).length > 0;
}

/** Returns the end of `text` that leads up to a match, from a word's start where there is one. */
function createLeadingText(text: string, isTextStart: boolean): string {
    const line = text.slice(text.lastIndexOf('\n') + 1);
    const isLineStart = isTextStart || line.length < text.length;
    if (isLineStart && line.length <= LENGTH_BEFORE_MATCH) return line;
    const tail = [...line].slice(-LENGTH_BEFORE_MATCH).join('');
    return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

async function createSnippetText(text: string, word: string): Promise<string | null> {
    let chunkOffset = 0;
    for (const chunk of splitText(text, CHUNK_LENGTH)) {
        if (containsWord(chunk, word)) {
            const window = text.slice(chunkOffset, chunkOffset + chunk.length + LENGTH_FROM_MATCH);
            const segments = highlightWords(window, [word]);
            const leadingText = segments[0]?.isMatch ? '' : (segments.shift()?.text ?? '');
            const rest = [...segments.map((segment) => segment.text).join('')];
            const ellipsis = rest.length > LENGTH_FROM_MATCH ? '…' : '';
            const matchText = rest.slice(0, LENGTH_FROM_MATCH).join('').replace(/\s+/g, ' ');
            return createLeadingText(leadingText, chunkOffset === 0) + matchText + ellipsis;
        }
        chunkOffset += chunk.length;
        await yieldWhenDue();
    }
    return null;
}

/**
 * Returns a passage of an item's searched texts around the first of `words` that `visibleText`, the
 * text already on its card, lacks. Returns `null` when there is none.
 */
export async function getSearchSnippet(
    reader: RowReader,
    itemId: string,
    visibleText: string,
    words: readonly string[]
): Promise<TextSegment[] | null> {
    const hiddenWords = words.filter((word) => !containsWord(visibleText, word));
    if (hiddenWords.length === 0) return null;
    const texts = await getSearchedTexts(reader, itemId);
    for (const word of hiddenWords) {
        for (const text of texts) {
            const snippetText = await createSnippetText(text, word);
            if (snippetText !== null) return highlightWords(snippetText, words);
        }
    }
    return null;
}
