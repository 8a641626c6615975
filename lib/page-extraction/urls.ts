import { getAttribute, type PageElement } from './page-document';

/** Lazy loaders keep the real address in one of these, and a placeholder in `src`. */
const IMAGE_URL_ATTRIBUTES = ['data-src', 'data-lazy-src', 'data-original', 'data-lazy', 'src'];
const SOURCE_SET_ATTRIBUTES = ['data-srcset', 'data-lazy-srcset', 'srcset'];
const MIN_IMAGE_SIZE = 100;
const DECORATION_PATTERN = /avatar|emoji|emoticon|smil(?:ie|ey)|spacer|sprite|\bicons?\b|\blogo\b/i;

/** Returns `reference` as an absolute URL, or null unless it is a valid http or https URL. */
export function resolveHttpUrl(reference: string, baseUrl: string): string | null {
    if (reference === '') return null;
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

function isDecoration({ attributes }: PageElement, reference: string): boolean {
    const isSmall = [attributes.width, attributes.height].some(
        (size) => size && Number(size) < MIN_IMAGE_SIZE
    );
    return isSmall || DECORATION_PATTERN.test(`${attributes.class} ${reference}`);
}

/** Returns the URL of an `<img>`, or null for an icon, avatar, logo or tracking pixel. */
export function getContentImageUrl(image: PageElement, baseUrl: string): string | null {
    const reference = [
        ...IMAGE_URL_ATTRIBUTES.map((name) => getAttribute(image, name)),
        ...SOURCE_SET_ATTRIBUTES.map((name) => getLastSource(getAttribute(image, name))),
    ].find((value) => value !== '' && !value.startsWith('data:'));
    if (reference === undefined || isDecoration(image, reference)) return null;
    return resolveHttpUrl(reference, baseUrl);
}
