import { excludeElements, type RemainingContent } from './exclude-boilerplate';
import { findPosts } from './find-posts';
import { filterSliced, findHighestScoring } from './for-each-sliced';
import { containsElement, HEADING_TAGS, type PageElement } from './page-document';

export interface ContentSelection {
    layout: 'article' | 'thread' | 'listing';
    /** The elements that hold the main content, in document order: one, or each post of a thread. */
    roots: PageElement[];
}

const LINK_PENALTY = 0.5;
const LABEL_PENALTY = 0.2;
const BODY_CLASS_PATTERN = /(?:article|entry|post|story)[-_]*(?:body|content|text)/i;
const BODY_NAME_FACTOR = 1.2;
/** An inner element with this share of the content stands for the element around it. */
const CORE_SHARE = 0.85;
const MIN_MAIN_LENGTH = 200;
const MIN_ARTICLE_PROSE_LENGTH = 500;
const MIN_CARD_COUNT = 5;
const MAX_CARD_LENGTH = 1200;
const LINK_LIST_TAGS = ['ul', 'div', 'section', 'p'];
const MAX_LINK_LIST_PROSE_LENGTH = 40;

function scoreArticle({ attributes, textLength, linkLength, proseLength }: PageElement): number {
    const labelLength = textLength - linkLength - proseLength;
    const score = proseLength - LINK_PENALTY * linkLength - LABEL_PENALTY * labelLength;
    const isBody =
        score > 0 &&
        (attributes.itemprop === 'articleBody' || BODY_CLASS_PATTERN.test(attributes.class ?? ''));
    return isBody ? score * BODY_NAME_FACTOR : score;
}

/** Returns the innermost element that has nearly all of the `measure` of `outer`. */
async function findCore(
    blocks: PageElement[],
    outer: PageElement,
    measure: 'textLength' | 'proseLength'
): Promise<PageElement> {
    const minLength = Math.max(1, outer[measure] * CORE_SHARE);
    const cores = await filterSliced(
        blocks,
        (block) =>
            block[measure] >= minLength && block.name !== 'p' && containsElement(outer, block)
    );
    return cores[cores.length - 1] ?? outer;
}

async function findMainLandmark(blocks: PageElement[]): Promise<PageElement | undefined> {
    const landmarks = await filterSliced(
        blocks,
        ({ name, attributes, textLength }) =>
            textLength > MIN_MAIN_LENGTH && (name === 'main' || attributes.role === 'main')
    );
    return landmarks[0];
}

/** Returns whether `article` is the point of `area`, and not one of its many cards or sections. */
function isDominant(article: PageElement, area: PageElement, isDeclaredArticle: boolean): boolean {
    const { proseLength, textLength } = article;
    const isLandmark = area.parent !== null;
    if (isLandmark && !isDeclaredArticle) return proseLength >= area.textLength * 0.5;
    const isLongProse = proseLength > Math.max(MIN_ARTICLE_PROSE_LENGTH, textLength * 0.6);
    const hasMostProse = proseLength > area.proseLength * 0.5;
    return (isLongProse && hasMostProse) || proseLength >= area.textLength * 0.4;
}

/** Landing pages and manuals spread their text between the title and their largest section. */
function extendToTitle(article: PageElement, titleHeading: PageElement): PageElement {
    let ancestor = article;
    while (ancestor.parent && !containsElement(ancestor, titleHeading)) ancestor = ancestor.parent;
    return ancestor.textLength < 2 * article.textLength ? ancestor : article;
}

function isMostlyLinks({ linkLength, textLength }: PageElement): boolean {
    return linkLength > textLength * 0.7;
}

/** Returns whether `container` is a series of cards, each with a linked heading. */
function isCardList(container: PageElement, linkBlocks: PageElement[]): boolean {
    const cardCount = linkBlocks.filter(({ name }) => HEADING_TAGS.has(name)).length;
    return cardCount >= MIN_CARD_COUNT && container.textLength / cardCount < MAX_CARD_LENGTH;
}

/** Excludes lists of related links, unless links are what `article` is about. */
async function excludeLinkLists(article: PageElement, linkBlocks: PageElement[]): Promise<void> {
    if (article.linkLength >= article.textLength * 0.25) return;
    const linkLists = await filterSliced(
        linkBlocks,
        ({ name, proseLength, parent }) =>
            LINK_LIST_TAGS.includes(name) &&
            proseLength < MAX_LINK_LIST_PROSE_LENGTH &&
            parent?.name !== 'td'
    );
    await excludeElements(linkLists);
}

/** Chooses the posts of a thread, the cards of a listing or the body of an article. */
export async function selectContent(
    content: RemainingContent,
    titleHeading: PageElement | null,
    isDeclaredArticle: boolean
): Promise<ContentSelection> {
    const { root, elements, labels, isThread } = content;
    const posts = isThread ? await findPosts(content, titleHeading) : [];
    if (posts.length > 0) return { layout: 'thread', roots: posts };

    const blocks = await filterSliced(elements, (element) => element.textLength > 0);
    const bestBlock = (await findHighestScoring(blocks, scoreArticle)) ?? root;
    let article = await findCore(blocks, bestBlock, 'proseLength');
    const area = (await findMainLandmark(blocks)) ?? root;
    if (!isDominant(article, area, isDeclaredArticle)) {
        return { layout: 'listing', roots: [await findCore(blocks, area, 'textLength')] };
    }

    // A paragraph alone would leave out the images beside it.
    if (article.name === 'p') article = article.parent ?? root;
    if (titleHeading && !isDeclaredArticle) article = extendToTitle(article, titleHeading);
    const linkBlocks = await filterSliced(
        blocks,
        (block) => isMostlyLinks(block) && containsElement(article, block)
    );
    if (isCardList(article, linkBlocks)) return { layout: 'listing', roots: [article] };
    await excludeLinkLists(article, linkBlocks);
    await excludeElements(await filterSliced(labels, (label) => !containsElement(label, article)));
    return { layout: 'article', roots: [article] };
}
