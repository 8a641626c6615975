import type { LinkKind } from '@/utils/item-kinds';
import type { MainContent } from './extract-content';
import { findAppEntity } from './find-kind';
import { forEachSliced } from './for-each-sliced';
import { containsElement, getAttribute, type PageDocument } from './page-document';
import type { PageDeclarations } from './read-declarations';
import { getPropertyText } from './structured-data';
import { getContentImageUrl, isDecorationName, resolveHttpUrl } from './urls';

const SHARE_IMAGE_PROPERTIES = [
    'og:image',
    'og:image:secure_url',
    'og:image:url',
    'twitter:image',
    'twitter:image:src',
];
const MAX_CONTENT_IMAGE_COUNT = 2;
const LEADING_BLOCK_COUNT = 100;
const MAX_COVER_COUNT = 5;

function getDeclaredImageUrls(declarations: PageDeclarations, kind: LinkKind): string[] {
    const { meta, links, entities, microdata, baseUrl } = declarations;
    const microdataImage = microdata.get('image');
    const microdataReference =
        microdataImage &&
        (getAttribute(microdataImage, 'content') || getAttribute(microdataImage, 'src'));
    const appIconReference = getPropertyText(findAppEntity(declarations)?.image, 'url');
    return [
        ...(kind === 'app' ? [appIconReference, microdataReference] : []),
        ...SHARE_IMAGE_PROPERTIES.map((property) => meta.get(property)),
        ...entities.map((entity) => getPropertyText(entity.image ?? entity.thumbnailUrl, 'url')),
        links.get('image_src'),
        microdataReference,
    ]
        .filter(Boolean)
        .slice(0, 2 * MAX_COVER_COUNT)
        .flatMap((reference) => resolveHttpUrl(reference ?? '', baseUrl) ?? []);
}

/**
 * Returns a post's own images. A forum declares its logo for a post without an image, so a declared
 * image counts only when the content shows or links it too. The images of replies never count.
 */
async function findPostImageUrls(
    { elements }: PageDocument,
    { layout, roots: [openingPost] }: MainContent,
    declaredUrl: string | undefined,
    baseUrl: string
): Promise<string[]> {
    const fileName = declaredUrl?.split('?')[0]?.split('/').pop();
    const postUrls: string[] = [];
    let isDeclaredImageShown = false;
    let skipEndIndex = 0;
    await forEachSliced(elements, (element) => {
        if (element.isExcluded) skipEndIndex = Math.max(skipEndIndex, element.endIndex);
        const { name, attributes, index } = element;
        if (index < skipEndIndex || (name !== 'img' && name !== 'a')) return;
        // An image that links to the home page is the site's logo.
        const isHomeLink = element.parent?.attributes.href === '/';
        if (fileName && !isHomeLink && (attributes.src ?? attributes.href)?.includes(fileName)) {
            isDeclaredImageShown = true;
        }
        const isInPost =
            layout !== 'listing' && openingPost && containsElement(openingPost, element);
        if (name !== 'img' || !isInPost || postUrls.length >= MAX_CONTENT_IMAGE_COUNT) return;
        const url = getContentImageUrl(element, baseUrl);
        if (url !== null) postUrls.push(url);
    });
    const isOwnImage = declaredUrl && isDeclaredImageShown && !isDecorationName(declaredUrl);
    return isOwnImage ? [declaredUrl, ...postUrls] : postUrls;
}

/** Returns the candidates for a card's cover, best first. */
export async function findCoverUrls(
    document: PageDocument,
    declarations: PageDeclarations,
    kind: LinkKind,
    content: MainContent
): Promise<string[]> {
    const declaredUrls = getDeclaredImageUrls(declarations, kind);
    if (kind === 'post') {
        const { baseUrl } = declarations;
        return [...new Set(await findPostImageUrls(document, content, declaredUrls[0], baseUrl))];
    }
    const contentUrls = content.blocks
        .slice(0, LEADING_BLOCK_COUNT)
        .flatMap((block) => (block.type === 'image' ? block.url : []))
        .slice(0, MAX_CONTENT_IMAGE_COUNT);
    return [...new Set([...declaredUrls, ...contentUrls])].slice(0, MAX_COVER_COUNT);
}
