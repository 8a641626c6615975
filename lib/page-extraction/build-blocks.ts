import { decodeHTML } from 'entities/decode';
import type { ContentBlock, TextSpan } from '@/utils/content-blocks';
import { type BlockContext, enterElement, ROOT_CONTEXT } from './block-context';
import { forEachSliced } from './for-each-sliced';
import { getAttribute, type PageDocument, type PageElement, type PageNode } from './page-document';
import { SpanBuilder } from './span-builder';
import { getContentImageUrl } from './urls';

const CELL_SEPARATOR = ' | ';
const MAX_DATA_CELL_LENGTH = 300;

function createTextBlock(context: BlockContext, spans: TextSpan[]): ContentBlock {
    const { headingLevel, listItem, isQuote } = context;
    if (headingLevel !== null) return { type: 'heading', level: headingLevel, spans };
    if (listItem !== null && !listItem.hasMarker) {
        listItem.hasMarker = true;
        const { depth, ordinal } = listItem;
        return { type: 'listItem', depth, ...(ordinal === null ? {} : { ordinal }), spans };
    }
    return { type: isQuote ? 'quote' : 'paragraph', spans };
}

/** A short table cell shares a paragraph with its row. A long one is page layout. */
function isDataCell({ name, textLength }: PageElement): boolean {
    return (name === 'td' || name === 'th') && textLength <= MAX_DATA_CELL_LENGTH;
}

/** Turns nodes, visited in document order, into blocks. */
class BlockBuilder {
    readonly blocks: ContentBlock[] = [];
    private readonly openElements: { element: PageElement; outerContext: BlockContext }[] = [];
    private readonly spanBuilder = new SpanBuilder();
    private readonly imageUrls = new Set<string>();
    private context = ROOT_CONTEXT;
    private code = '';

    constructor(private readonly baseUrl: string) {}

    appendNode(node: PageNode): void {
        if (node.type === 'element') this.openElement(node);
        else if (this.context.isPreformatted) this.code += decodeHTML(node.source);
        else this.spanBuilder.appendText(decodeHTML(node.source), this.context.style);
    }

    /** Closes the elements that end at or before the node at `nodeIndex`. */
    closeElements(nodeIndex: number): void {
        let last = this.openElements[this.openElements.length - 1];
        while (last !== undefined && last.element.endIndex <= nodeIndex) {
            this.markBoundary(last.element);
            this.context = last.outerContext;
            this.openElements.pop();
            last = this.openElements[this.openElements.length - 1];
        }
    }

    endBlock(): void {
        if (!this.spanBuilder.isEmpty()) {
            this.blocks.push(createTextBlock(this.context, this.spanBuilder.takeSpans()));
        }
        if (this.code === '') return;
        const text = this.code.replaceAll('\r\n', '\n').replace(/^\n+/, '').trimEnd();
        if (text !== '') this.blocks.push({ type: 'code', text });
        this.code = '';
    }

    private openElement(element: PageElement): void {
        if (element.name === 'br') {
            this.appendLineBreak();
        } else if (element.name === 'img') {
            this.appendImage(element);
        } else {
            this.markBoundary(element);
            this.openElements.push({ element, outerContext: this.context });
            this.context = enterElement(this.context, element, this.baseUrl);
        }
    }

    private markBoundary(element: PageElement): void {
        if (!element.isBlock) return;
        if (this.context.isPreformatted && element.name !== 'pre') {
            if (this.code !== '' && !this.code.endsWith('\n')) this.code += '\n';
        } else if (isDataCell(element)) {
            this.spanBuilder.setSeparator(CELL_SEPARATOR);
        } else {
            this.endBlock();
        }
    }

    /** Older pages separate paragraphs with two line breaks. */
    private appendLineBreak(): void {
        if (this.context.isPreformatted) this.code += '\n';
        else if (this.spanBuilder.hasPendingLineBreak()) this.endBlock();
        else this.spanBuilder.setSeparator('\n');
    }

    private appendImage(image: PageElement): void {
        const url = getContentImageUrl(image, this.baseUrl);
        if (url === null || this.imageUrls.has(url)) return;
        this.imageUrls.add(url);
        this.endBlock();
        this.blocks.push({ type: 'image', url, alt: getAttribute(image, 'alt') });
    }
}

/** Converts the subtrees of `roots`, without their excluded elements, into blocks. */
export async function buildBlocks(
    { nodes }: PageDocument,
    roots: PageElement[],
    baseUrl: string
): Promise<ContentBlock[]> {
    const builder = new BlockBuilder(baseUrl);
    for (const root of roots) {
        let nodeIndex = root.index;
        let skipEndIndex = 0;
        await forEachSliced(nodes.slice(root.index, root.endIndex), (node) => {
            if (nodeIndex >= skipEndIndex) {
                builder.closeElements(nodeIndex);
                if (node.type === 'element' && node.isExcluded) skipEndIndex = node.endIndex;
                else builder.appendNode(node);
            }
            nodeIndex += 1;
        });
        builder.closeElements(root.endIndex);
        builder.endBlock();
    }
    return builder.blocks;
}
