import type { ContentBlock } from '@/utils/content-blocks';
import { forEachSliced } from './for-each-sliced';

export function getBlockText(block: ContentBlock): string {
    if (block.type === 'image') return '';
    if (block.type === 'code') return block.text;
    return block.spans.map((span) => span.text).join('');
}

/** Returns the plain text of `blocks`, with an empty line between two blocks. */
export async function joinBlockTexts(blocks: ContentBlock[]): Promise<string> {
    const texts: string[] = [];
    await forEachSliced(blocks, (block) => {
        if (block.type !== 'image') texts.push(getBlockText(block));
    });
    return texts.join('\n\n');
}
