import type { LinkKind } from '@/utils/item-kinds';
import { getLinkKind } from '@/utils/link-kind';
import type { PageDeclarations } from './read-declarations';
import { type Entity, getEntityTypes, getPropertyText } from './structured-data';
import { createComparisonKey } from './text';

const POST_TYPES = ['DiscussionForumPosting', 'QAPage'];
const APP_TYPES = ['SoftwareApplication', 'MobileApplication'];
const ARTICLE_TYPES = ['Article', 'NewsArticle', 'BlogPosting', 'TechArticle', 'Recipe'];
const EDITORIAL_TYPES = ['NewsArticle', 'BlogPosting'];
/** Forums that declare no type name themselves in their host or in a path segment. */
const FORUM_URL_PATTERN =
    /(?:\/\/[^/]*(?:forum|bbs\.|boards?\.|discuss)|\/(?:forums?|bbs|discussions?|(?:view|show)?threads?)(?:[/.?]|-\d)).*\d/i;
/** Forums use these too, but so do other sites. */
const THREAD_URL_PATTERN =
    /(?:[/.](?:community|club|answers)[./]|\/(?:t|topics?|questions?)\/).*\d/i;
const FORUM_SOFTWARE_PATTERN =
    /discourse|discuz|vbulletin|phpbb|phpwind|mybb|nodebb|flarum|vanilla/i;

export function findAppEntity({ entities }: PageDeclarations): Entity | undefined {
    return entities.find((entity) =>
        getEntityTypes(entity).some((type) => APP_TYPES.includes(type))
    );
}

/** Articles embed videos and vendors describe their app on every page, so the name must match. */
function isPageSubject(entity: Entity | undefined, title: string | null): boolean {
    const key = createComparisonKey(getPropertyText(entity?.name));
    return key !== '' && key === createComparisonKey(title ?? '');
}

export function findKind(
    declarations: PageDeclarations,
    title: string | null,
    url: string
): LinkKind {
    const { meta, entities, schemaTypes } = declarations;
    const hasType = (types: string[]): boolean => types.some((type) => schemaTypes.has(type));
    const linkKind = getLinkKind(url);
    if (linkKind !== 'web') return linkKind;
    if (hasType(POST_TYPES)) return 'post';
    if (meta.get('og:type')?.startsWith('video')) return 'video';
    if (hasType(ARTICLE_TYPES)) return 'web';
    if (isPageSubject(findAppEntity(declarations), title)) return 'app';
    const video = entities.find((entity) => getEntityTypes(entity).includes('VideoObject'));
    return isPageSubject(video, title) ? 'video' : 'web';
}

export function isDeclaredArticle({ meta, schemaTypes }: PageDeclarations): boolean {
    if (meta.get('og:type') === 'article' || meta.has('article:published_time')) return true;
    return ARTICLE_TYPES.some((type) => schemaTypes.has(type));
}

function isEditorial({ schemaTypes }: PageDeclarations): boolean {
    return EDITORIAL_TYPES.some((type) => schemaTypes.has(type));
}

/** Returns whether `url` or the `generator` meta tag names a forum. */
export function isForumPage(declarations: PageDeclarations, url: string): boolean {
    if (isEditorial(declarations)) return false;
    const generator = declarations.meta.get('generator') ?? '';
    return FORUM_URL_PATTERN.test(url) || FORUM_SOFTWARE_PATTERN.test(generator);
}

/** Returns whether replies belong to the content. Below an article, they do not. */
export function isLikelyThread(
    declarations: PageDeclarations,
    kind: LinkKind,
    url: string
): boolean {
    if (kind === 'post' || isForumPage(declarations, url)) return true;
    return !isEditorial(declarations) && THREAD_URL_PATTERN.test(url);
}
