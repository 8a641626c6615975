import { excludeElements, type RemainingContent } from './exclude-boilerplate';
import { findArticle, findCore } from './find-article';
import { findPosts } from './find-posts';
import { filterSliced } from './for-each-sliced';
import { containsElement, HEADING_TAGS, type PageElement } from './page-document';

export interface ContentSelection {
    layout: 'article' | 'thread' | 'listing';
    /** The elements that hold the main content, in document order: one, or a thread's posts. */
    roots: PageElement[];
}

const MIN_MAIN_LENGTH = 200;
const MIN_TITLED_MAIN_LENGTH = 80;
const MIN_CARD_COUNT = 5;
const MAX_CARD_LENGTH = 1200;
const MIN_LINK_BLOCK_SHARE = 0.7;
/** An article with a larger share of links is about its links. */
const MAX_ARTICLE_LINK_SHARE = 0.25;
const LINK_LIST_TAGS = ['ul', 'div', 'section', 'p'];
const MAX_LINK_LIST_PROSE_LENGTH = 40;

/** Returns the `<main>` element, unless it is nearly empty. */
async function findMainLandmark(
    candidates: PageElement[],
    titleHeading: PageElement | null
): Promise<PageElement | undefined> {
    const landmarks = await filterSliced(candidates, (element) => {
        if (element.name !== 'main' && element.attributes.role !== 'main') return false;
        const hasTitle = titleHeading !== null && containsElement(element, titleHeading);
        return element.textLength > (hasTitle ? MIN_TITLED_MAIN_LENGTH : MIN_MAIN_LENGTH);
    });
    return landmarks[0];
}

/** Returns whether `container` is a series of cards, each with a linked heading. */
async function isCardList(container: PageElement, linkBlocks: PageElement[]): Promise<boolean> {
    const headings = await filterSliced(linkBlocks, ({ name }) => HEADING_TAGS.has(name));
    const cardCount = headings.length;
    return cardCount >= MIN_CARD_COUNT && container.textLength / cardCount < MAX_CARD_LENGTH;
}

function isLinkList({ name, proseLength, parent }: PageElement): boolean {
    const isTableData = parent?.name === 'td';
    return (
        LINK_LIST_TAGS.includes(name) && proseLength < MAX_LINK_LIST_PROSE_LENGTH && !isTableData
    );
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

    const candidates = await filterSliced(elements, (element) => element.textLength > 0);
    const area = (await findMainLandmark(candidates, titleHeading)) ?? root;
    const article = await findArticle({ candidates, area, titleHeading, isDeclaredArticle });
    if (article === null) {
        return { layout: 'listing', roots: [await findCore(candidates, area, 'textLength')] };
    }

    const linkBlocks = await filterSliced(
        candidates,
        (element) =>
            element.linkLength > element.textLength * MIN_LINK_BLOCK_SHARE &&
            containsElement(article, element)
    );
    if (await isCardList(article, linkBlocks)) return { layout: 'listing', roots: [article] };
    if (article.linkLength < article.textLength * MAX_ARTICLE_LINK_SHARE) {
        await excludeElements(await filterSliced(linkBlocks, isLinkList));
    }
    await excludeElements(await filterSliced(labels, (label) => !containsElement(label, article)));
    return { layout: 'article', roots: [article] };
}
