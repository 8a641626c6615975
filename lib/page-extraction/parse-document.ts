import { type Handler, Parser } from 'htmlparser2';
import { yieldWhenDue } from '@/utils/time-slicing';
import { forEachSliced } from './for-each-sliced';
import { HEADING_TAGS, type PageDocument, type PageElement } from './page-document';
import { createWordSet, estimateTextLength } from './text';

const CHUNK_LENGTH = 4096;
const OPEN_END_INDEX = -1;
const MAX_REFERENCE_LENGTH = 40;

const INLINE_TAGS = createWordSet(`
    a abbr acronym b bdi bdo big br cite code data del dfn em font i img ins kbd label mark nobr
    picture q ruby s samp small source span strike strong sub sup time tt u var wbr`);

/** Elements whose content is never shown as text. */
const NON_TEXT_TAGS = createWordSet(`
    annotation audio canvas datalist iframe noembed noframes object rp rt script select style svg
    template textarea title video`);

function createElement(
    name: string,
    attributes: PageElement['attributes'],
    parent: PageElement | null,
    index: number
): PageElement {
    return {
        type: 'element',
        name,
        attributes,
        parent,
        isBlock: !INLINE_TAGS.has(name),
        index,
        endIndex: OPEN_END_INDEX,
        ownTextLength: 0,
        ownLinkLength: 0,
        textLength: 0,
        linkLength: 0,
        proseLength: 0,
        isExcluded: false,
    };
}

/** A heading that links to itself is not navigation. */
function isLink({ name, attributes, parent }: PageElement): boolean {
    if (name !== 'a' || attributes.href === undefined) return false;
    return !(attributes.href.startsWith('#') && HEADING_TAGS.has(parent?.name ?? ''));
}

class DocumentBuilder implements Partial<Handler> {
    private current = createElement('#root', {}, null, 0);
    readonly document: PageDocument = {
        root: this.current,
        nodes: [this.current],
        elements: [this.current],
        titleSource: '',
        jsonLdSources: [],
    };
    private readonly openBlocks = [this.current];
    private linkDepth = 0;
    private nonTextDepth = 0;
    /** Collects the source of the open `<title>` or JSON-LD script; otherwise null. */
    private capturedSource: string | null = null;

    onopentag(name: string, attributes: PageElement['attributes']): void {
        if (this.nonTextDepth > 0) {
            this.nonTextDepth += 1;
        } else if (NON_TEXT_TAGS.has(name)) {
            this.nonTextDepth = 1;
            const isCaptured = name === 'title' || attributes.type === 'application/ld+json';
            this.capturedSource = isCaptured ? '' : null;
        } else {
            const { nodes, elements } = this.document;
            this.current = createElement(name, attributes, this.current, nodes.length);
            nodes.push(this.current);
            elements.push(this.current);
            if (this.current.isBlock) this.openBlocks.push(this.current);
            if (isLink(this.current)) this.linkDepth += 1;
        }
    }

    ontext(source: string): void {
        if (this.nonTextDepth > 0) {
            if (this.capturedSource !== null) this.capturedSource += source;
            return;
        }
        this.document.nodes.push({ type: 'text', source });
        const length = estimateTextLength(source);
        if (length === 0) return;
        const block = this.openBlocks[this.openBlocks.length - 1] ?? this.current;
        block.ownTextLength += length;
        if (this.linkDepth > 0) block.ownLinkLength += length;
    }

    onclosetag(name: string): void {
        if (this.nonTextDepth > 0) {
            this.nonTextDepth -= 1;
            if (this.capturedSource !== null) this.storeCapturedSource(name, this.capturedSource);
            return;
        }
        const element = this.current;
        if (element.parent === null) return;
        element.endIndex = this.document.nodes.length;
        if (element.isBlock) this.openBlocks.pop();
        if (isLink(element)) this.linkDepth -= 1;
        this.current = element.parent;
    }

    /** Replaces `Parser.end`, which closes any number of open elements without yielding. */
    async closeOpenElements(): Promise<void> {
        const { elements, nodes } = this.document;
        await forEachSliced(elements, (element) => {
            if (element.endIndex === OPEN_END_INDEX) element.endIndex = nodes.length;
        });
    }

    private storeCapturedSource(name: string, source: string): void {
        if (name === 'title') this.document.titleSource ||= source;
        else this.document.jsonLdSources.push(source);
        this.capturedSource = null;
    }
}

/** Returns the end of the chunk at `startIndex`, before a character reference that it would cut. */
function findChunkEnd(html: string, startIndex: number): number {
    const tailIndex = startIndex + CHUNK_LENGTH - MAX_REFERENCE_LENGTH;
    const ampersandIndex = html.slice(tailIndex, startIndex + CHUNK_LENGTH).lastIndexOf('&');
    return ampersandIndex < 0 ? startIndex + CHUNK_LENGTH : tailIndex + ampersandIndex;
}

export async function parseDocument(html: string): Promise<PageDocument> {
    const builder = new DocumentBuilder();
    const parser = new Parser(builder, {
        // Most text is discarded, so character references are decoded later, in the kept text.
        decodeEntities: false,
        detachStrings: false,
        // Otherwise an XHTML page's `<script/>` or `<iframe/>` contains the rest of the page.
        recognizeSelfClosing: true,
    });
    for (let startIndex = 0; startIndex < html.length;) {
        const endIndex = findChunkEnd(html, startIndex);
        parser.write(html.slice(startIndex, endIndex));
        startIndex = endIndex;
        await yieldWhenDue();
    }
    await builder.closeOpenElements();
    return builder.document;
}
