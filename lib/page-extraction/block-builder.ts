import { decodeHTML } from 'entities/decode';
import type { ContentBlock, TextSpan } from '@/utils/content-blocks';
import { type BlockContext, enterElement, isDataCell, ROOT_CONTEXT } from './block-context';
import { getAttribute, type PageElement, type PageNode } from './page-document';
import { SpanBuilder } from './span-builder';
import { getContentImageUrl } from './urls';

const CELL_SEPARATOR = ' | ';
/** After this much text, one line break is the end of a paragraph. */
const MIN_PARAGRAPH_LENGTH = 300;
/** The text of the link that manuals append to each heading. */
const PERMALINK_TEXTS = ['#', '¶', '§', '🔗', '\u200b'];

export interface BlockOptions {
    /** Links and images resolve against it. */
    baseUrl: string;
    /** Cards lay out adjacent inline elements, such as a price and a name, with CSS alone. */
    separatesInlineElements?: boolean;
}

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

/** Turns nodes, visited in document order, into blocks. */
export class BlockBuilder {
    readonly blocks: ContentBlock[] = [];
    readonly annotations = new Set<ContentBlock>();
    private readonly openElements: { element: PageElement; outerContext: BlockContext }[] = [];
    private readonly spanBuilder = new SpanBuilder();
    private readonly imageUrls = new Set<string>();
    private context = ROOT_CONTEXT;
    private codeParts: string[] = [];
    /** The `<source>` before the next `<img>` of a `<picture>`. */
    private pictureSource: PageElement | null = null;

    constructor(private readonly options: BlockOptions) {}

    appendNode(node: PageNode): void {
        if (node.type === 'element') this.openElement(node);
        else if (this.context.isPreformatted) this.appendCode(decodeHTML(node.source));
        else this.appendText(decodeHTML(node.source));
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
        if (this.spanBuilder.length > 0) {
            const block = createTextBlock(this.context, this.spanBuilder.takeSpans());
            this.blocks.push(block);
            if (this.context.isCaption) this.annotations.add(block);
        }
        if (this.codeParts.length === 0) return;
        const text = this.codeParts.join('').replace(/^\n+/, '').trimEnd();
        if (text !== '') this.blocks.push({ type: 'code', text });
        this.codeParts = [];
    }

    private appendCode(text: string): void {
        this.codeParts.push(text.replaceAll('\r', ''));
    }

    private appendText(text: string): void {
        if (this.context.headingLevel !== null && PERMALINK_TEXTS.includes(text)) return;
        this.spanBuilder.appendText(text, this.context.style);
    }

    private openElement(element: PageElement): void {
        if (element.name === 'br') {
            this.appendLineBreak();
        } else if (element.name === 'img') {
            this.appendImage(element);
        } else if (element.name === 'source') {
            this.pictureSource = element;
        } else {
            this.markBoundary(element);
            this.openElements.push({ element, outerContext: this.context });
            this.context = enterElement(this.context, element, this.options.baseUrl);
        }
    }

    private markBoundary(element: PageElement): void {
        const { name, isBlock, attributes } = element;
        if (!isBlock) {
            const isStyled = attributes.class !== undefined;
            if (isStyled && this.options.separatesInlineElements) this.spanBuilder.appendSpace();
        } else if (this.context.isPreformatted && name !== 'pre') {
            if (!this.codeParts[this.codeParts.length - 1]?.endsWith('\n')) this.appendCode('\n');
        } else if (isDataCell(element)) {
            this.spanBuilder.setSeparator(CELL_SEPARATOR);
        } else if (this.context.isInDataCell && (name === 'p' || name === 'div')) {
            this.spanBuilder.appendSpace();
        } else {
            this.endBlock();
        }
    }

    /** Older pages separate paragraphs with two line breaks. */
    private appendLineBreak(): void {
        const isParagraphEnd =
            this.spanBuilder.hasPendingLineBreak() ||
            this.spanBuilder.length > MIN_PARAGRAPH_LENGTH;
        if (this.context.isPreformatted) this.appendCode('\n');
        else if (isParagraphEnd) this.endBlock();
        else this.spanBuilder.setSeparator('\n');
    }

    private appendImage(image: PageElement): void {
        const url = getContentImageUrl(image, this.options.baseUrl, this.pictureSource);
        this.pictureSource = null;
        if (url === null || this.imageUrls.has(url)) return;
        this.imageUrls.add(url);
        this.endBlock();
        this.blocks.push({ type: 'image', url, alt: getAttribute(image, 'alt') });
    }
}
