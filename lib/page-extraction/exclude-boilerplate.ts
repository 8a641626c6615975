import { hasBoilerplateSemantics, isHidden } from './boilerplate-markup';
import { forEachSliced } from './for-each-sliced';
import { measureElements } from './measure-elements';
import { createHintReader } from './name-hints';
import { containsElement, type PageDocument, type PageElement } from './page-document';

/** What remains of a page without its boilerplate. */
export interface RemainingContent {
    root: PageElement;
    /** In document order, and measured. */
    elements: PageElement[];
    /** Bylines, dates and buttons. They are content on a listing's cards only. */
    labels: PageElement[];
    /** The comments were kept, as the replies of a thread. */
    isThread: boolean;
}

interface Suspects {
    regionsByName: Map<string, PageElement[]>;
    labels: PageElement[];
    comments: PageElement[];
}

/** Markup is often wrong, so an element with more than this share of the page's prose stays. */
const MAX_PROSE_SHARES = { semantic: 0.7, named: 0.5, aroundTitle: 0.1 };
const WRAPPER_TAGS = ['html', 'body', 'main'];
const MAX_LABEL_LENGTH = 300;
const MAX_FORM_PROSE_LENGTH = 200;
const MAX_FORM_TEXT_SHARE = 0.3;
/** With less prose than this beside its comments, a page is a thread. */
const MIN_ARTICLE_PROSE_LENGTH = 300;
/** Reading class names takes longer than the other passes over elements. */
const HINT_BATCH_SIZE = 64;

class BoilerplateFilter {
    constructor(
        private readonly root: PageElement,
        private readonly titleHeading: PageElement | null,
        private readonly isThread: boolean
    ) {}

    /** Excludes what tags, roles and styles mark, and returns what class names only suggest. */
    async excludeByMarkup(elements: PageElement[]): Promise<Suspects> {
        const getHint = createHintReader();
        const suspects: Suspects = { regionsByName: new Map(), labels: [], comments: [] };
        let skipEndIndex = 0;
        const visitElement = (element: PageElement): void => {
            if (element.index < skipEndIndex) return;
            const hint = getHint(element);
            if (hasBoilerplateSemantics(element) || isHidden(element, hint)) {
                element.isExcluded = !this.isWrapper(element, MAX_PROSE_SHARES.semantic);
            } else if (this.isSmallForm(element)) {
                element.isExcluded = true;
            } else if (hint?.role === 'region') {
                const regions = suspects.regionsByName.get(hint.name) ?? [];
                regions.push(element);
                suspects.regionsByName.set(hint.name, regions);
            } else if (hint?.role === 'label' && element.textLength < MAX_LABEL_LENGTH) {
                suspects.labels.push(element);
            } else if (hint?.role === 'comments' && !this.containsTitle(element)) {
                suspects.comments.push(element);
            }
            // A syntax highlighter's class names, such as `comment`, describe the code.
            const isCode = element.name === 'pre' || element.name === 'code';
            if (element.isExcluded || isCode) skipEndIndex = element.endIndex;
        };
        await forEachSliced(elements, visitElement, HINT_BATCH_SIZE);
        return suspects;
    }

    /** Excludes named regions, unless those with one name together hold most of the prose. */
    async excludeRegions(regionsByName: Suspects['regionsByName']): Promise<void> {
        const maxProseLength = this.root.proseLength * MAX_PROSE_SHARES.named;
        const boilerplateRegions: PageElement[][] = [];
        await forEachSliced([...regionsByName.values()], (regions) => {
            const isContent = regions.length > 2 && sumOutermostProse(regions) > maxProseLength;
            if (!isContent) boilerplateRegions.push(regions);
        });
        await forEachSliced(boilerplateRegions.flat(), (region) => {
            region.isExcluded ||= !this.isWrapper(region, MAX_PROSE_SHARES.named);
        });
    }

    private containsTitle(element: PageElement): boolean {
        if (WRAPPER_TAGS.includes(element.name)) return true;
        return this.titleHeading !== null && containsElement(element, this.titleHeading);
    }

    private isWrapper(element: PageElement, maxProseShare: number): boolean {
        if (WRAPPER_TAGS.includes(element.name)) return true;
        const share = this.containsTitle(element) ? MAX_PROSE_SHARES.aroundTitle : maxProseShare;
        return element.proseLength > this.root.proseLength * share;
    }

    /** Forums and older sites wrap their content in a form. */
    private isSmallForm({ name, proseLength, textLength }: PageElement): boolean {
        if (name !== 'form' || this.isThread) return false;
        const maxTextLength = this.root.textLength * MAX_FORM_TEXT_SHARE;
        return proseLength < MAX_FORM_PROSE_LENGTH && textLength < maxTextLength;
    }
}

function sumOutermostProse(elements: PageElement[]): number {
    let proseLength = 0;
    let skipEndIndex = 0;
    for (const element of elements) {
        if (element.isExcluded || element.index < skipEndIndex) continue;
        proseLength += element.proseLength;
        skipEndIndex = element.endIndex;
    }
    return proseLength;
}

export async function excludeElements(elements: PageElement[]): Promise<void> {
    await forEachSliced(elements, (element) => {
        element.isExcluded = true;
    });
}

/** Excludes navigation, adverts and other page regions, and the comments below an article. */
export async function excludeBoilerplate(
    { root, elements: allElements }: PageDocument,
    titleHeading: PageElement | null,
    isLikelyThread: boolean
): Promise<RemainingContent> {
    const filter = new BoilerplateFilter(root, titleHeading, isLikelyThread);
    await measureElements(allElements);
    const { regionsByName, labels, comments } = await filter.excludeByMarkup(allElements);
    let elements = await measureElements(allElements);
    await filter.excludeRegions(regionsByName);
    elements = await measureElements(elements);

    const commentLength = sumOutermostProse(comments);
    const articleLength = root.proseLength - commentLength;
    const isThread =
        isLikelyThread || articleLength < Math.min(MIN_ARTICLE_PROSE_LENGTH, commentLength / 2);
    const excludedElements = isThread ? labels : comments;
    if (excludedElements.length > 0) {
        await excludeElements(excludedElements);
        elements = await measureElements(elements);
    }
    return { root, elements, labels, isThread };
}
