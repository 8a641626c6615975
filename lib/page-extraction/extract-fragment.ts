import type { ContentBlock } from '@/utils/content-blocks';
import { joinBlockTexts } from './block-text';
import { buildBlocks } from './build-blocks';
import { measureElements } from './measure-elements';
import { parseDocument } from './parse-document';

export interface ExtractedContent {
    blocks: ContentBlock[];
    /** The plain text for search and summaries, with an empty line between two blocks. */
    text: string;
}

/** Converts all of `html`, which is already an article body. Links resolve against `url`. */
export async function extractFragment(html: string, url: string): Promise<ExtractedContent> {
    const document = await parseDocument(html);
    await measureElements(document.elements);
    const { blocks } = await buildBlocks(document, [document.root], { baseUrl: url });
    return { blocks, text: await joinBlockTexts(blocks) };
}
