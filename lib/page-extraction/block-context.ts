import { getAttribute, type PageElement } from './page-document';
import type { SpanStyle } from './span-builder';
import { resolveHttpUrl } from './urls';

/** The formatting that a node inherits from its ancestors. */
export interface BlockContext {
    style: SpanStyle;
    headingLevel: number | null;
    isQuote: boolean;
    isCaption: boolean;
    isPreformatted: boolean;
    isInDataCell: boolean;
    /** The innermost list. `nextOrdinal` is null when it is unordered. */
    list: { depth: number; nextOrdinal: number | null } | null;
    /** The innermost list item. Only its first block has the marker. */
    listItem: { depth: number; ordinal: number | null; hasMarker: boolean } | null;
}

export const ROOT_CONTEXT: BlockContext = {
    style: {},
    headingLevel: null,
    isQuote: false,
    isCaption: false,
    isPreformatted: false,
    isInDataCell: false,
    list: null,
    listItem: null,
};

/** `text-caption` is a font size. */
const CAPTION_CLASS_PATTERN = /(?<!text-)caption/;
const MAX_CAPTION_LENGTH = 400;
const MAX_DATA_CELL_LENGTH = 300;
const MAX_DATA_CELL_NODE_COUNT = 20;
/** Deeper indentation leaves no room for text on a phone. */
const MAX_LIST_DEPTH = 5;

/** A small table cell shares a paragraph with its row. A large one is page layout. */
export function isDataCell({ name, textLength, index, endIndex }: PageElement): boolean {
    if (name !== 'td' && name !== 'th') return false;
    return textLength <= MAX_DATA_CELL_LENGTH && endIndex - index <= MAX_DATA_CELL_NODE_COUNT;
}

function isCaption({ name, attributes, isBlock, textLength }: PageElement): boolean {
    if (name === 'figcaption') return true;
    const isShortBlock = isBlock && textLength <= MAX_CAPTION_LENGTH;
    return isShortBlock && CAPTION_CLASS_PATTERN.test(attributes.class ?? '');
}

function addStyle(context: BlockContext, style: SpanStyle): BlockContext {
    return { ...context, style: { ...context.style, ...style } };
}

function enterLink(context: BlockContext, link: PageElement, baseUrl: string): BlockContext {
    const reference = getAttribute(link, 'href');
    // The reader has no anchors, so a link within the page is plain text.
    const href = reference.startsWith('#') ? null : resolveHttpUrl(reference, baseUrl);
    return href === null ? context : addStyle(context, { href });
}

function enterList(context: BlockContext, list: PageElement): BlockContext {
    const depth = context.list === null ? 0 : Math.min(context.list.depth + 1, MAX_LIST_DEPTH);
    const start = Number.parseInt(list.attributes.start ?? '', 10);
    const firstOrdinal = Number.isSafeInteger(start) ? start : 1;
    return { ...context, list: { depth, nextOrdinal: list.name === 'ol' ? firstOrdinal : null } };
}

function enterListItem(context: BlockContext): BlockContext {
    const { list } = context;
    const ordinal = list?.nextOrdinal ?? null;
    if (list !== null && ordinal !== null) list.nextOrdinal = ordinal + 1;
    return { ...context, listItem: { depth: list?.depth ?? 0, ordinal, hasMarker: false } };
}

/** Returns the context of the children of `element`, given the `context` of its parent. */
export function enterElement(
    context: BlockContext,
    element: PageElement,
    baseUrl: string
): BlockContext {
    if (isCaption(element)) return { ...addStyle(context, { isItalic: true }), isCaption: true };
    switch (element.name) {
        case 'a':
            return enterLink(context, element, baseUrl);
        case 'b':
        case 'strong':
        case 'dt':
        case 'summary':
            return addStyle(context, { isBold: true });
        case 'i':
        case 'em':
            return addStyle(context, { isItalic: true });
        case 'code':
        case 'kbd':
        case 'samp':
        case 'tt':
            return addStyle(context, { isCode: true });
        case 'h1':
        case 'h2':
        case 'h3':
        case 'h4':
        case 'h5':
        case 'h6':
            return { ...context, headingLevel: Number(element.name.charAt(1)) };
        case 'blockquote':
            return { ...context, isQuote: true };
        case 'pre':
            return { ...context, isPreformatted: true };
        case 'td':
            return { ...context, isInDataCell: isDataCell(element) };
        case 'th':
            return { ...addStyle(context, { isBold: true }), isInDataCell: isDataCell(element) };
        case 'ul':
        case 'ol':
            return enterList(context, element);
        case 'li':
            return enterListItem(context);
        default:
            return context;
    }
}
