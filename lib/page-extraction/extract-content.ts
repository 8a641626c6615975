import type { ContentBlock } from '@/utils/content-blocks';
import { getBlockText, joinBlockTexts } from './block-text';
import { buildBlocks } from './build-blocks';
import { excludeBoilerplate } from './exclude-boilerplate';
import { findPostAuthors } from './find-post-authors';
import type { PageTitle } from './find-title';
import { filterSliced } from './for-each-sliced';
import type { PageDocument } from './page-document';
import { type ContentSelection, selectContent } from './select-content';
import { createComparisonKey } from './text';

export interface ContentOptions {
    baseUrl: string;
    title: PageTitle;
    isLikelyThread: boolean;
    isDeclaredArticle: boolean;
}

export interface MainContent extends ContentSelection {
    blocks: ContentBlock[];
    text: string;
}

/** How many blocks at the start may repeat the title. */
const LEADING_BLOCK_COUNT = 3;
const MAX_TITLE_BLOCK_LENGTH = 400;

/** The reader shows the title above the blocks. */
function removeTitleBlock(blocks: ContentBlock[], title: string): void {
    const titleKey = createComparisonKey(title);
    const titleIndex = blocks.slice(0, LEADING_BLOCK_COUNT).findIndex((block) => {
        const text = getBlockText(block).slice(0, MAX_TITLE_BLOCK_LENGTH);
        return titleKey !== '' && createComparisonKey(text) === titleKey;
    });
    if (titleIndex >= 0) blocks.splice(titleIndex, 1);
}

/** Returns the main content of `document`, and marks its other elements as excluded. */
export async function extractContent(
    document: PageDocument,
    { baseUrl, title, isLikelyThread, isDeclaredArticle }: ContentOptions
): Promise<MainContent> {
    const remainingContent = await excludeBoilerplate(document, title.heading, isLikelyThread);
    const { layout, roots } = await selectContent(
        remainingContent,
        title.heading,
        isDeclaredArticle
    );
    const { blocks, annotations } = await buildBlocks(document, roots, {
        baseUrl,
        authors: layout === 'thread' ? await findPostAuthors(document, roots) : undefined,
        separatesInlineElements: layout === 'listing',
    });
    removeTitleBlock(blocks, title.text ?? '');
    // In a gallery, the captions are the content.
    const bodyBlocks =
        layout === 'listing'
            ? blocks
            : await filterSliced(blocks, (block) => !annotations.has(block));
    return { layout, roots, blocks, text: await joinBlockTexts(bodyBlocks, layout !== 'article') };
}
