import { findAppEntity } from './find-kind';
import type { PageTitle } from './find-title';
import { getAttribute, getLabelText, type PageDocument } from './page-document';
import type { PageDeclarations } from './read-declarations';
import { getBreadcrumbNames, getPropertyText } from './structured-data';
import { createComparisonKey } from './text';

const MAX_NAME_LENGTH = 80;
const DEVELOPER_URL_PATTERN = /\/(?:dev|developer)[/?]/;
/** How many nodes after the app's name may hold the link to its developer. */
const DEVELOPER_LINK_DISTANCE = 60;
/** Link aggregators put the community in the path, as in `/r/hiking/`. */
const COMMUNITY_PATH_PATTERN = /^https?:\/\/[^/]+\/([rc]\/\w+)\//;

function findName(candidates: (string | undefined)[]): string | null {
    return candidates.find((name) => name && name.length <= MAX_NAME_LENGTH) ?? null;
}

function getMicrodataText(
    document: PageDocument,
    { microdata }: PageDeclarations,
    property: string
): string | undefined {
    const element = microdata.get(property);
    return element && (getAttribute(element, 'content') || getLabelText(document, element));
}

function getDeveloperLinkText(document: PageDocument, { heading }: PageTitle): string | undefined {
    if (heading === null) return undefined;
    const link = document.nodes
        .slice(heading.endIndex, heading.endIndex + DEVELOPER_LINK_DISTANCE)
        .filter((node) => node.type === 'element')
        .find(({ attributes }) => DEVELOPER_URL_PATTERN.test(attributes.href ?? ''));
    const text = link && getLabelText(document, link);
    // A link such as "More by this developer" describes its target without naming it.
    return text?.toLowerCase().includes('developer') ? undefined : text;
}

/** Returns the developer that a store shows below an app's name, or else the declared one. */
export function findDeveloper(
    document: PageDocument,
    declarations: PageDeclarations,
    title: PageTitle
): string | null {
    const app = findAppEntity(declarations);
    return findName([
        getDeveloperLinkText(document, title),
        getPropertyText(app?.author),
        getPropertyText(app?.creator),
        getPropertyText(app?.publisher),
        getMicrodataText(document, declarations, 'author'),
    ]);
}

/** Returns the board of a post, or null when the post names nothing narrower than its site. */
export function findCommunity(
    document: PageDocument,
    declarations: PageDeclarations,
    title: PageTitle,
    url: string
): string | null {
    const { entities, meta } = declarations;
    const titleKey = createComparisonKey(title.text ?? '');
    // The first breadcrumb is the home page, and the last may be the post itself.
    const board = getBreadcrumbNames(entities)
        .slice(1)
        .filter((name) => !createComparisonKey(name).includes(titleKey))
        .pop();
    return findName([
        url.match(COMMUNITY_PATH_PATTERN)?.[1],
        ...entities.map((entity) => getPropertyText(entity.articleSection)),
        getMicrodataText(document, declarations, 'articleSection'),
        meta.get('og:article:section'),
        meta.get('article:section'),
        board,
    ]);
}
