import { matchesHost } from './find-site-name';
import type { PageElement } from './page-document';
import type { PageDeclarations, PageHeading } from './read-declarations';
import { getPropertyText } from './structured-data';
import { collapseWhitespace, createComparisonKey, splitWords } from './text';
import { removeSiteSegments, splitTitle } from './title-segments';

export interface PageTitle {
    text: string | null;
    /** The heading that most likely shows the title on the page. */
    heading: PageElement | null;
}

const MAX_TITLE_LENGTH = 300;
/** How much of a declared title a heading has to spell. */
const MIN_TITLE_SHARES = { h1: 0.3, subheading: 0.5 };
const MIN_SHARED_WORD_SHARE = 0.5;
const HOME_TITLE_PATTERN = /^(?:home|home ?page|index)$/i;

function getDeclaredTitles({ meta, entities, documentTitle }: PageDeclarations): string[] {
    const headline = entities.map((entity) => getPropertyText(entity.headline)).find(Boolean);
    return [meta.get('og:title'), meta.get('twitter:title'), headline, documentTitle]
        .map((text) => collapseWhitespace(text?.slice(0, MAX_TITLE_LENGTH) ?? ''))
        .filter(Boolean);
}

/** Returns the most prominent heading whose text is a large part of a declared title. */
function findRepeatedHeading(headings: PageHeading[], titles: string[]): PageHeading | undefined {
    const titleKeys = titles.map(createComparisonKey);
    const matches = headings.filter(({ element, key }) => {
        const minShare = element.name === 'h1' ? MIN_TITLE_SHARES.h1 : MIN_TITLE_SHARES.subheading;
        return titleKeys.some(
            (title) => title.includes(key) && key.length >= title.length * minShare
        );
    });
    return matches.sort(
        (first, second) =>
            first.element.name.localeCompare(second.element.name) ||
            second.key.length - first.key.length
    )[0];
}

/** Declared titles are often the heading, reworded for search engines. */
function isRewordedIn(heading: PageHeading, titles: string[]): boolean {
    const titleWords = new Set(titles.flatMap(splitWords));
    const words = splitWords(heading.text);
    const sharedWordCount = words.filter((word) => titleWords.has(word)).length;
    return sharedWordCount >= words.length * MIN_SHARED_WORD_SHARE;
}

/** Returns the heading that a declared title confirms, or else that title without the site name. */
export function findTitle(
    declarations: PageDeclarations,
    siteName: string | null,
    url: string
): PageTitle {
    const siteKey = siteName === null ? null : createComparisonKey(siteName);
    const isSiteName = (text: string): boolean =>
        createComparisonKey(text) === siteKey || matchesHost(text, url);
    const titles = getDeclaredTitles(declarations).map((text) =>
        removeSiteSegments(text, isSiteName)
    );
    const headings = declarations.headings.filter(({ text, key }) => key && !isSiteName(text));

    const repeatedHeading = findRepeatedHeading(headings, titles);
    if (repeatedHeading) return { text: repeatedHeading.text, heading: repeatedHeading.element };

    const [firstH1, secondH1] = headings.filter(({ element }) => element.name === 'h1');
    // "Site - Slogan" is the title of every page of a site that sets its titles with a script.
    const hasSiteWideTitle =
        !declarations.meta.has('og:title') &&
        isSiteName(splitTitle(declarations.documentTitle)[0] ?? '');
    if (firstH1 && (isRewordedIn(firstH1, titles) || (hasSiteWideTitle && !secondH1))) {
        return { text: firstH1.text, heading: firstH1.element };
    }

    const title = titles.find((text) => !isSiteName(text)) ?? firstH1?.text ?? titles[0] ?? null;
    const isHomeTitle = title !== null && HOME_TITLE_PATTERN.test(title);
    return { text: isHomeTitle ? (siteName ?? title) : title, heading: firstH1?.element ?? null };
}
