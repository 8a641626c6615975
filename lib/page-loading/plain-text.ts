import type { ContentBlock } from '@/utils/content-blocks';
import { splitText } from '@/utils/split-text';
import { yieldWhenDue } from '@/utils/time-slicing';

const CHUNK_LENGTH = 16_384;
/** A line break before a lowercase letter comes from wrapping at a fixed column. */
const WRAPPED_LINE_PATTERN = /\r?\n[ \t]*(?=\p{Ll})/gu;

/** Splits plain `text` into paragraphs at its empty lines. */
export async function splitIntoParagraphs(text: string): Promise<ContentBlock[]> {
    const blocks: ContentBlock[] = [];
    for (const chunk of splitText(text, CHUNK_LENGTH)) {
        for (const paragraph of chunk.split(/\n\s*\n/)) {
            const spanText = paragraph.replace(WRAPPED_LINE_PATTERN, ' ').trim();
            if (spanText) blocks.push({ type: 'paragraph', spans: [{ text: spanText }] });
        }
        await yieldWhenDue();
    }
    return blocks;
}
