import { getUrlHost } from '@/utils/url-host';
import type { PageDeclarations } from './read-declarations';
import { getEntityTypes, getPropertyText } from './structured-data';
import { collapseWhitespace, createComparisonKey } from './text';
import { splitTitle } from './title-segments';

const MAX_SITE_NAME_LENGTH = 60;
/** How much of the host, or of one of its labels, a name has to spell. */
const MIN_LABEL_SHARE = 0.6;

/** Returns whether `name` spells the host of `url`, as "The Verge" spells theverge.com. */
export function matchesHost(name: string, url: string): boolean {
    const key = createComparisonKey(name).replace(/^the|^www/, '');
    const host = getUrlHost(url);
    return [host, ...host.split('.').slice(0, -1)]
        .map(createComparisonKey)
        .some((label) => label.includes(key) && key.length >= label.length * MIN_LABEL_SHARE);
}

/** Returns the name that the page gives its site; otherwise the site's part of the title. */
export function findSiteName(declarations: PageDeclarations, url: string): string | null {
    const { meta, entities, documentTitle } = declarations;
    const segments = splitTitle(documentTitle);
    const websites = entities.filter((entity) => getEntityTypes(entity).includes('WebSite'));
    const lastSegment = segments.length > 1 ? segments[segments.length - 1] : undefined;
    const publishers = entities.map((entity) => getPropertyText(entity.publisher));
    const accountName = meta.get('twitter:site')?.replace('@', '');
    const candidates = [
        // `og:site_name` is sometimes the bare domain, where the publisher has the proper name.
        meta.get('og:site_name')?.includes('.')
            ? publishers.find((name) => matchesHost(name, url))
            : undefined,
        meta.get('og:site_name'),
        segments.find((segment) => segments.length > 1 && matchesHost(segment, url)),
        ...publishers,
        ...websites.map((website) => getPropertyText(website.name)),
        meta.get('application-name'),
        meta.get('apple-mobile-web-app-title'),
        meta.get('twitter:app:name:iphone'),
        meta.get('al:ios:app_name'),
        accountName && matchesHost(accountName, url) ? accountName : undefined,
        meta.get('og:title') === documentTitle ? undefined : lastSegment,
    ];
    const name = candidates.find((text) => text && text.length <= MAX_SITE_NAME_LENGTH);
    return name ? collapseWhitespace(name) : null;
}
