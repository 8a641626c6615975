import type { ContentBlock } from '@/utils/content-blocks';
import { BlockBuilder, type BlockOptions } from './block-builder';
import { forEachSliced } from './for-each-sliced';
import type { PageDocument, PageElement, PageNode } from './page-document';

/** A text node may hold a whole parser chunk, so few of them fit into a time slice. */
const NODE_BATCH_SIZE = 16;
const AUTHOR_HEADING_LEVEL = 4;

interface BuildOptions extends BlockOptions {
    /** The name to put above a root's blocks. */
    authors?: Map<PageElement, string>;
}

interface BuiltBlocks {
    blocks: ContentBlock[];
    /** The captions and author names among `blocks`. */
    annotations: Set<ContentBlock>;
}

async function appendSubtree(
    builder: BlockBuilder,
    nodes: PageNode[],
    root: PageElement
): Promise<void> {
    let nodeIndex = root.index;
    let skipEndIndex = 0;
    const visitNode = (node: PageNode): void => {
        if (nodeIndex >= skipEndIndex) {
            builder.closeElements(nodeIndex);
            if (node.type === 'element' && node.isExcluded) skipEndIndex = node.endIndex;
            else builder.appendNode(node);
        }
        nodeIndex += 1;
    };
    await forEachSliced(nodes.slice(root.index, root.endIndex), visitNode, NODE_BATCH_SIZE);
    builder.closeElements(root.endIndex);
    builder.endBlock();
}

/** Converts the subtrees of `roots`, without their excluded elements, into blocks. */
export async function buildBlocks(
    { nodes }: PageDocument,
    roots: PageElement[],
    options: BuildOptions
): Promise<BuiltBlocks> {
    const builder = new BlockBuilder(options);
    const { blocks, annotations } = builder;
    for (const root of roots) {
        const startIndex = blocks.length;
        await appendSubtree(builder, nodes, root);
        const author = options.authors?.get(root);
        if (author === undefined || blocks.length === startIndex) continue;
        const spans = [{ text: author }];
        const heading: ContentBlock = { type: 'heading', level: AUTHOR_HEADING_LEVEL, spans };
        blocks.splice(startIndex, 0, heading);
        annotations.add(heading);
    }
    return { blocks, annotations };
}
