import { filterSliced, findHighestScoring } from './for-each-sliced';
import { containsElement, type PageElement } from './page-document';

const LINK_PENALTY = 0.5;
const LABEL_PENALTY = 0.2;
const BODY_CLASS_PATTERN = /(?:article|entry|post|story)[-_]*(?:body|content|text)/i;
const BODY_NAME_FACTOR = 1.2;
/** For text before the title or outside the main landmark. */
const MISPLACED_FACTOR = 0.3;
/** An inner element with this share of the content stands for the element around it. */
const CORE_SHARE = 0.85;
const MIN_LONG_PROSE_LENGTH = 500;
/** The least share that an article's prose has of each of these lengths. */
const MIN_PROSE_SHARES = { ownText: 0.6, areaProse: 0.5, areaText: 0.4, undeclaredAreaText: 0.5 };

export interface ArticleSearch {
    /** The elements that have text, in document order. */
    candidates: PageElement[];
    /** The main landmark, or else the root. */
    area: PageElement;
    titleHeading: PageElement | null;
    isDeclaredArticle: boolean;
}

function scoreArticle(element: PageElement, { area, titleHeading }: ArticleSearch): number {
    const { attributes, textLength, linkLength, proseLength, endIndex } = element;
    const labelLength = textLength - linkLength - proseLength;
    const score = proseLength - LINK_PENALTY * linkLength - LABEL_PENALTY * labelLength;
    if (score <= 0) return score;
    const isBody =
        attributes.itemprop === 'articleBody' || BODY_CLASS_PATTERN.test(attributes.class ?? '');
    const isMisplaced = endIndex <= (titleHeading?.index ?? 0) || !containsElement(area, element);
    return score * (isBody ? BODY_NAME_FACTOR : 1) * (isMisplaced ? MISPLACED_FACTOR : 1);
}

/** Returns the innermost of `candidates` that has nearly all of the `measure` of `outer`. */
export async function findCore(
    candidates: PageElement[],
    outer: PageElement,
    measure: 'textLength' | 'proseLength'
): Promise<PageElement> {
    const minLength = Math.max(1, outer[measure] * CORE_SHARE);
    const cores = await filterSliced(
        candidates,
        (element) =>
            element[measure] >= minLength && element.name !== 'p' && containsElement(outer, element)
    );
    return cores[cores.length - 1] ?? outer;
}

/** Returns whether `article` is the point of the page, and not one of its cards or sections. */
function isDominant(article: PageElement, { area, isDeclaredArticle }: ArticleSearch): boolean {
    const { proseLength, textLength } = article;
    const isLong = proseLength >= MIN_LONG_PROSE_LENGTH;
    if (!isLong && !containsElement(area, article)) return false;
    const isLandmark = area.parent !== null;
    if (isLandmark && !isDeclaredArticle) {
        return proseLength >= area.textLength * MIN_PROSE_SHARES.undeclaredAreaText;
    }
    if (proseLength >= area.textLength * MIN_PROSE_SHARES.areaText) return true;
    // An older page surrounds its article with more unmarked links than the article has text.
    return (
        isLong &&
        proseLength > textLength * MIN_PROSE_SHARES.ownText &&
        proseLength > area.proseLength * MIN_PROSE_SHARES.areaProse
    );
}

/** Landing pages and manuals spread their text between the title and their largest section. */
function extendToTitle(article: PageElement, titleHeading: PageElement): PageElement {
    let ancestor = article;
    while (ancestor.parent && !containsElement(ancestor, titleHeading)) ancestor = ancestor.parent;
    return ancestor.textLength < 2 * article.textLength ? ancestor : article;
}

/** Returns the element with most prose and least else, or null when none dominates the page. */
export async function findArticle(search: ArticleSearch): Promise<PageElement | null> {
    const { candidates, area, titleHeading, isDeclaredArticle } = search;
    const best = await findHighestScoring(candidates, (element) => scoreArticle(element, search));
    const core = await findCore(candidates, best ?? area, 'proseLength');
    if (!isDominant(core, search)) return null;
    // A paragraph alone would leave out the images beside it.
    const article = core.name === 'p' ? (core.parent ?? core) : core;
    return titleHeading && !isDeclaredArticle ? extendToTitle(article, titleHeading) : article;
}
