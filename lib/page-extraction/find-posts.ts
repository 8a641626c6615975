import type { RemainingContent } from './exclude-boilerplate';
import { filterSliced, findHighestScoring, forEachSliced } from './for-each-sliced';
import type { PageElement } from './page-document';

/** Elements that one template produced. None is inside another. */
interface ElementGroup {
    members: PageElement[];
    /** How many of `members` have text. */
    textMemberCount: number;
    textLength: number;
    proseLength: number;
    hasBodyName: boolean;
}

const BODY_NAME_PATTERN = /content|body|text|message|msg|prose/i;
const BODY_NAME_FACTOR = 1.1;
const NON_PROSE_PENALTY = 0.2;
const MIN_POSTS_PROSE_SHARE = 0.3;
const MIN_OPENING_POST_PROSE_LENGTH = 60;
const MAX_CLASS_NAME_COUNT = 12;

/** Returns the names that `element` may share with the same part of every other post. */
function getTemplateNames({ attributes, parent }: PageElement): string[] {
    const names = attributes.class?.split(/\s+/, MAX_CLASS_NAME_COUNT).filter(Boolean) ?? [];
    if (attributes.itemprop) names.push(`@${attributes.itemprop}`);
    if (attributes.id) names.push(`#${attributes.id.replace(/\d+/g, '')}`);
    if (names.length === 0 && parent?.attributes.class) names.push(`>${parent.attributes.class}`);
    return names;
}

async function groupByTemplate(elements: PageElement[]): Promise<ElementGroup[]> {
    const groups = new Map<string, ElementGroup>();
    await forEachSliced(elements, (element) => {
        const isInlineText = !element.isBlock && element.textLength === 0;
        if (isInlineText || element.name === 'li') return;
        if (element.name === 'p' && element.attributes.class === undefined) return;
        for (const name of getTemplateNames(element)) {
            const key = `${element.name}.${name}`;
            const group = groups.get(key) ?? {
                members: [],
                textMemberCount: 0,
                textLength: 0,
                proseLength: 0,
                hasBodyName: BODY_NAME_PATTERN.test(name),
            };
            groups.set(key, group);
            if (element.index < (group.members[group.members.length - 1]?.endIndex ?? 0)) continue;
            group.members.push(element);
            if (element.textLength > 0) group.textMemberCount += 1;
            group.textLength += element.textLength;
            group.proseLength += element.proseLength;
        }
    });
    return filterSliced([...groups.values()], (group) => group.textMemberCount > 1);
}

function scoreProse({ textLength, proseLength }: ElementGroup | PageElement): number {
    return proseLength - NON_PROSE_PENALTY * (textLength - proseLength);
}

/** Question-and-answer sites and link aggregators give the opening post a template of its own. */
async function findOpeningPost(
    elements: PageElement[],
    titleHeading: PageElement,
    firstReply: PageElement
): Promise<PageElement | undefined> {
    const candidates = await filterSliced(
        elements,
        ({ index, endIndex, proseLength }) =>
            index >= titleHeading.endIndex &&
            endIndex <= firstReply.index &&
            proseLength > MIN_OPENING_POST_PROSE_LENGTH
    );
    return findHighestScoring(candidates, scoreProse);
}

/** Returns the bodies of a thread's posts: the repeated element with most prose and least else. */
export async function findPosts(
    { root, elements }: RemainingContent,
    titleHeading: PageElement | null
): Promise<PageElement[]> {
    const titleIndex = titleHeading?.index ?? 0;
    const elementsAfterTitle = await filterSliced(elements, ({ index }) => index > titleIndex);
    const bodies = await findHighestScoring(
        await groupByTemplate(elementsAfterTitle),
        (group) => scoreProse(group) * (group.hasBodyName ? BODY_NAME_FACTOR : 1)
    );
    if (!bodies || bodies.proseLength <= root.proseLength * MIN_POSTS_PROSE_SHARE) return [];
    const [firstBody] = bodies.members;
    const openingPost =
        titleHeading && firstBody && (await findOpeningPost(elements, titleHeading, firstBody));
    return openingPost ? [openingPost].concat(bodies.members) : bodies.members;
}
