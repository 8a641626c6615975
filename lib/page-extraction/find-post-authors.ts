import { forEachSliced } from './for-each-sliced';
import { getLabelText, type PageDocument, type PageElement } from './page-document';

const USER_NAME_CLASS_PATTERN = /user-?name|author-?name|nickname/i;
const USER_LINK_CLASS_PATTERN = /author|user\b/i;
const PROFILE_URL_PATTERN =
    /\b(?:u|users?|members?|profile|people)(?:\/.|\.php)|\buid\b|viewprofile/;
const LETTER_PATTERN = /\p{L}/u;
const MAX_AUTHOR_LENGTH = 30;
const MAX_AUTHOR_NODE_COUNT = 8;

function isAuthorElement({ name, attributes, index, endIndex }: PageElement): boolean {
    if (endIndex - index > MAX_AUTHOR_NODE_COUNT) return false;
    const { href = '', class: classNames = '' } = attributes;
    if (USER_NAME_CLASS_PATTERN.test(classNames)) return true;
    return (
        name === 'a' && (PROFILE_URL_PATTERN.test(href) || USER_LINK_CLASS_PATTERN.test(classNames))
    );
}

/** Returns the node index at which the largest element with `body` and no other post starts. */
function findPostStartIndex(body: PageElement, previous?: PageElement, next?: PageElement): number {
    const previousEndIndex = previous?.endIndex ?? 0;
    const nextIndex = next?.index ?? Number.POSITIVE_INFINITY;
    let post = body;
    while (
        post.parent &&
        post.parent.index >= previousEndIndex &&
        post.parent.endIndex <= nextIndex
    ) {
        post = post.parent;
    }
    return post.index;
}

/** Returns the author of each of `bodies`: the first user name or profile link above the body. */
export async function findPostAuthors(
    document: PageDocument,
    bodies: PageElement[]
): Promise<Map<PageElement, string>> {
    const authors = new Map<PageElement, string>();
    let bodyIndex = -1;
    let startIndex = 0;
    await forEachSliced(document.elements, (element) => {
        let body = bodies[bodyIndex];
        if (bodyIndex < 0 || (body && element.index >= body.endIndex)) {
            bodyIndex += 1;
            body = bodies[bodyIndex];
            if (body)
                startIndex = findPostStartIndex(body, bodies[bodyIndex - 1], bodies[bodyIndex + 1]);
        }
        if (!body || element.index < startIndex || element.index >= body.index) return;
        if (authors.has(body) || !isAuthorElement(element)) return;
        const name = getLabelText(document, element);
        // One letter is the initial on an avatar.
        const isName =
            name.length > 1 && name.length <= MAX_AUTHOR_LENGTH && LETTER_PATTERN.test(name);
        if (isName) authors.set(body, name);
    });
    return authors;
}
