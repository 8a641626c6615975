import { getAttribute, type PageElement } from './page-document';

/** Lazy loaders keep the real address in one of these, and a placeholder in `src`. */
const IMAGE_URL_ATTRIBUTES = ['data-src', 'data-lazy-src', 'data-original', 'data-lazy', 'src'];
const SOURCE_SET_ATTRIBUTES = ['data-srcset', 'data-lazy-srcset', 'srcset'];
const NORMALIZED_URL_PATTERN = /^https?:\/\/[a-z\d.-]+\/[\w\-.~/?#&=%+,:;@!()]*$/;
const MAX_URL_LENGTH = 4096;
const MIN_IMAGE_SIZE = 100;
const DECORATION_PATTERN =
    /avatar|emoji|emoticon|smil(?:ie|ey)|spacer|sprite|(?<![a-z])(?:icons?|logo)(?![a-z])|(?:blank|clear|pixel)\.gif/i;

/** Returns `reference` as an absolute URL, or null unless it is a valid http or https URL. */
export function resolveHttpUrl(reference: string, baseUrl: string): string | null {
    if (reference === '' || reference.length > MAX_URL_LENGTH) return null;
    // The phone's `URL` is a slow polyfill, and most references need no parsing.
    const isRootRelative = reference.startsWith('/') && !reference.startsWith('//');
    const url = isRootRelative ? `${baseUrl.split('/', 3).join('/')}${reference}` : reference;
    if (NORMALIZED_URL_PATTERN.test(url)) return url;
    try {
        const { protocol, href } = new URL(reference, baseUrl);
        return protocol === 'https:' || protocol === 'http:' ? href : null;
    } catch {
        return null;
    }
}

/** Returns the last candidate of a `srcset` value, which by convention is the largest. */
function getLastSource(sourceSet: string): string {
    const candidates = sourceSet.split(', ');
    return candidates[candidates.length - 1]?.trim().split(' ')[0] ?? '';
}

/** Returns whether an image's URL or class name marks it as an icon, avatar or logo. */
export function isDecorationName(name: string): boolean {
    return DECORATION_PATTERN.test(name);
}

function isDecoration({ attributes }: PageElement, url: string): boolean {
    const path = url.slice(url.indexOf('/', 'https://'.length));
    const isSmall = [attributes.width, attributes.height].some(
        (size) => size && Number(size.replace('px', '')) < MIN_IMAGE_SIZE
    );
    return isSmall || isDecorationName(`${attributes.class ?? ''} ${path}`);
}

/** Returns the URL of an `<img>`, or null for an icon, avatar, logo or tracking pixel. */
export function getContentImageUrl(
    image: PageElement,
    baseUrl: string,
    pictureSource: PageElement | null = null
): string | null {
    const reference = [
        ...IMAGE_URL_ATTRIBUTES.map((name) => getAttribute(image, name)),
        ...SOURCE_SET_ATTRIBUTES.map((name) => getLastSource(getAttribute(image, name))),
        pictureSource ? getLastSource(getAttribute(pictureSource, 'srcset')) : '',
    ].find((value) => value !== '' && !value.startsWith('data:'));
    const url = resolveHttpUrl(reference ?? '', baseUrl);
    return url === null || isDecoration(image, url) ? null : url;
}
