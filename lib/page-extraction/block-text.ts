import type { ContentBlock } from '@/utils/content-blocks';
import { forEachSliced } from './for-each-sliced';

export function getBlockText(block: ContentBlock): string {
    if (block.type === 'image') return '';
    if (block.type === 'code') return block.text;
    return block.spans.map((span) => span.text).join('');
}

/**
 * Returns the plain text of `blocks`, with an empty line between two blocks. With `isDistinct`, a
 * repeated block, such as a quoted post or a card's "Read more", is written once.
 */
export async function joinBlockTexts(blocks: ContentBlock[], isDistinct = false): Promise<string> {
    const texts: string[] = [];
    const seenTexts = new Set<string>();
    await forEachSliced(blocks, (block) => {
        const text = getBlockText(block);
        if (text === '' || seenTexts.has(text)) return;
        if (isDistinct) seenTexts.add(text);
        texts.push(text);
    });
    return texts.join('\n\n');
}
