import { forEachSliced } from './for-each-sliced';
import { getLabelText, type PageDocument, type PageElement } from './page-document';

const AUTHOR_NAME_PATTERN = /author|user-?name|user\b|creator|nickname/i;
const PROFILE_URL_PATTERN =
    /\b(?:u|users?|members?|profile|people)\/|memberlist|member\.php|[?&-]uid\b/;
const MAX_AUTHOR_LENGTH = 30;
const MAX_AUTHOR_NODE_COUNT = 6;

function isAuthorElement({ name, attributes, index, endIndex }: PageElement): boolean {
    if (endIndex - index > MAX_AUTHOR_NODE_COUNT) return false;
    if (name === 'a' && PROFILE_URL_PATTERN.test(attributes.href ?? '')) return true;
    return (
        name !== 'div' && AUTHOR_NAME_PATTERN.test(attributes.itemprop ?? attributes.class ?? '')
    );
}

/** Returns each post's author: the last user name or profile link since the previous post. */
export async function findPostAuthors(
    document: PageDocument,
    posts: PageElement[]
): Promise<Map<PageElement, string>> {
    const authors = new Map<PageElement, string>();
    let postIndex = 0;
    await forEachSliced(document.elements, (element) => {
        while (element.index >= (posts[postIndex]?.endIndex ?? Number.POSITIVE_INFINITY)) {
            postIndex += 1;
        }
        const post = posts[postIndex];
        if (post === undefined || element.index >= post.index || !isAuthorElement(element)) return;
        const name = getLabelText(document, element);
        // One letter is an avatar's initial, and a number is a count of posts.
        const isName =
            name.length > 1 && name.length <= MAX_AUTHOR_LENGTH && !/^[\d.,]+$/.test(name);
        if (isName) authors.set(post, name);
    });
    return authors;
}
