import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { collapseWhitespace, createWordSet } from './text';

export const HEADING_TAGS = createWordSet('h1 h2 h3 h4 h5 h6');

export interface PageElement {
    type: 'element';
    name: string;
    /** Values still hold character references; `getAttribute` decodes them. */
    attributes: Record<string, string | undefined>;
    parent: PageElement | null;
    isBlock: boolean;
    /** The descendants are `nodes[index + 1]` to `nodes[endIndex - 1]`. */
    index: number;
    endIndex: number;
    /** Length of the inline text whose nearest block is this element, and its part inside links. */
    ownTextLength: number;
    ownLinkLength: number;
    /** Totals over the subtree, without excluded elements. `measureElements` updates them. */
    textLength: number;
    linkLength: number;
    proseLength: number;
    /** The element and its subtree are not content. */
    isExcluded: boolean;
}

export interface PageText {
    type: 'text';
    /** Still holds character references. */
    source: string;
}

export type PageNode = PageElement | PageText;

/** A page as flat arrays in document order, so that no pass recurses on the nesting depth. */
export interface PageDocument {
    root: PageElement;
    nodes: PageNode[];
    elements: PageElement[];
    /** Source text of the `<title>` element. */
    titleSource: string;
    jsonLdSources: string[];
}

/** A longer value is embedded data, such as a `data:` URL. */
const MAX_ATTRIBUTE_LENGTH = 4096;

/** Returns the decoded value, or an empty string when it is missing or too long. */
export function getAttribute(element: PageElement, name: string): string {
    const source = element.attributes[name];
    if (source === undefined || source.length > MAX_ATTRIBUTE_LENGTH) return '';
    return decodeHTMLAttribute(source).trim();
}

export function containsElement(ancestor: PageElement, element: PageElement): boolean {
    return ancestor.index <= element.index && element.index < ancestor.endIndex;
}

const MAX_LABEL_NODE_COUNT = 60;
const MAX_LABEL_LENGTH = 1000;

/** Returns the start of the text of `element`, in constant time. For headings and other labels. */
export function getLabelText({ nodes }: PageDocument, element: PageElement): string {
    const endIndex = Math.min(element.endIndex, element.index + MAX_LABEL_NODE_COUNT);
    let source = '';
    for (const node of nodes.slice(element.index, endIndex)) {
        if (node.type === 'text') source += node.source;
        else if (node.isBlock || node.name === 'br') source += ' ';
    }
    return collapseWhitespace(decodeHTML(source.slice(0, MAX_LABEL_LENGTH)));
}
