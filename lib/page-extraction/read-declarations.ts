import { decodeHTML } from 'entities/decode';
import { forEachSliced } from './for-each-sliced';
import { getAttribute, getLabelText, type PageDocument, type PageElement } from './page-document';
import { type Entity, getEntityTypes, parseEntities } from './structured-data';
import { collapseWhitespace, createComparisonKey } from './text';
import { resolveHttpUrl } from './urls';

export interface PageHeading {
    element: PageElement;
    text: string;
    /** The comparison key of `text`. */
    key: string;
}

/** What a page states about itself in its title, meta tags, links, microdata and JSON-LD. */
export interface PageDeclarations {
    documentTitle: string;
    /** The URL that relative references resolve against. */
    baseUrl: string;
    /** The first `content` for each lower-case `property` or `name` of a meta tag. */
    meta: Map<string, string>;
    /** The first `href` for each `type` and each `rel` of a link tag. */
    links: Map<string, string>;
    entities: Entity[];
    /** The schema.org types of `entities` and of microdata, such as `QAPage`. */
    schemaTypes: Set<string>;
    /** The first element for each `itemprop`. */
    microdata: Map<string, PageElement>;
    /** The first `h1`, `h2` and `h3` elements. */
    headings: PageHeading[];
    hasPasswordField: boolean;
}

const TITLE_HEADING_TAGS = ['h1', 'h2', 'h3'];
const MAX_HEADING_COUNT = 20;
const MAX_TITLE_SOURCE_LENGTH = 1000;
/** Manuals append a link with one of these signs to each heading. */
const PERMALINK_PATTERN = /\s*[¶\u200b]$|\s#$/;

function addFirstValue(
    values: Map<string, string>,
    key: string | undefined,
    element: PageElement,
    attributeName: string
): void {
    const lowerCaseKey = key?.toLowerCase();
    if (lowerCaseKey === undefined || values.has(lowerCaseKey)) return;
    const value = getAttribute(element, attributeName);
    if (value !== '') values.set(lowerCaseKey, value);
}

export async function readDeclarations(
    document: PageDocument,
    url: string
): Promise<PageDeclarations> {
    const entities = await parseEntities(document.jsonLdSources);
    const declarations: PageDeclarations = {
        documentTitle: collapseWhitespace(
            decodeHTML(document.titleSource.slice(0, MAX_TITLE_SOURCE_LENGTH))
        ),
        baseUrl: url,
        meta: new Map(),
        links: new Map(),
        entities,
        schemaTypes: new Set(entities.flatMap(getEntityTypes)),
        microdata: new Map(),
        headings: [],
        hasPasswordField: false,
    };
    const { meta, links, schemaTypes, microdata, headings } = declarations;
    await forEachSliced(document.elements, (element) => {
        const { name, attributes } = element;
        const { itemtype, itemprop } = attributes;
        if (itemtype) schemaTypes.add(itemtype.slice(itemtype.lastIndexOf('/') + 1));
        if (itemprop && !microdata.has(itemprop)) microdata.set(itemprop, element);
        if (name === 'meta') {
            addFirstValue(meta, attributes.property, element, 'content');
            addFirstValue(meta, attributes.name, element, 'content');
        } else if (name === 'link') {
            addFirstValue(links, attributes.type, element, 'href');
            addFirstValue(links, attributes.rel, element, 'href');
        } else if (name === 'base') {
            addFirstValue(links, 'base', element, 'href');
        } else if (name === 'input') {
            declarations.hasPasswordField ||= attributes.type === 'password';
        } else if (TITLE_HEADING_TAGS.includes(name)) {
            // Menus hold many subheadings, which must not crowd out a later `h1`.
            const maxCount = name === 'h1' ? 2 * MAX_HEADING_COUNT : MAX_HEADING_COUNT;
            if (headings.length < maxCount) {
                const text = getLabelText(document, element).replace(PERMALINK_PATTERN, '');
                headings.push({ element, text, key: createComparisonKey(text) });
            }
        }
    });
    declarations.baseUrl = resolveHttpUrl(links.get('base') ?? '', url) ?? url;
    return declarations;
}
