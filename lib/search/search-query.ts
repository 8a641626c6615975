import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import type { ItemFilter } from '@/stores/db/item-lists';
import { ITEM_COLORS, type ItemColor } from '@/utils/item-colors';
import { createIndexText, foldText, splitIntoTokens } from '@/utils/text-folding';
import { COLOR_NAMES } from './color-names';

/** The search field accepts no more than this. */
export const MAX_QUERY_LENGTH = 500;

/** A quotation, which may be unclosed while the user types, or else one word. */
const TERM = /["“”„«「][^"“”»」]*["“”»」]?|[^\s"“”„«「]+/g;

type SearchFilter = Pick<ItemFilter, 'colors' | 'searchTokens'>;

export interface SearchQuery {
    filter: SearchFilter;
    /** The folded words to highlight. */
    words: string[];
    /** The typed words that were read as colors. */
    colorWords: string[];
    /** The query with its color words quoted, which searches for them as text. */
    literalText: string;
}

const getColorsByName = memoize((languageCode: string): Map<string, ItemColor> => {
    const colorsByName = new Map<string, ItemColor>();
    for (const color of ITEM_COLORS) {
        for (const name of COLOR_NAMES[languageCode]?.[color].split(' ') ?? []) {
            colorsByName.set(foldText(name), color);
        }
    }
    return colorsByName;
});

function findColor(word: string, languageTags: string[]): ItemColor | undefined {
    const name = foldText(word);
    for (const languageTag of [...languageTags, 'en']) {
        const [languageCode = 'en'] = languageTag.toLowerCase().split('-');
        const color = getColorsByName(languageCode).get(name);
        if (color) return color;
    }
    return undefined;
}

/**
 * Reads what the user typed. A whole, unquoted color name in English or in one of
 * `languageTags` filters by color; every other word has to match as a prefix. Blank text gives `null`.
 */
export function parseSearchQuery(text: string, ...languageTags: string[]): SearchQuery | null {
    if (text.length > MAX_QUERY_LENGTH) {
        throw new RangeError(
            `The query has ${text.length} characters; the limit is ${MAX_QUERY_LENGTH}`
        );
    }
    const terms = (text.match(TERM) ?? []).map((term) => ({
        term,
        color: findColor(term, languageTags),
    }));
    if (terms.length === 0) return null;

    const colors = uniq(terms.flatMap(({ color }) => color ?? []));
    const plainText = terms.flatMap(({ term, color }) => (color ? [] : term)).join(' ');
    const searchTokens = uniq(splitIntoTokens(createIndexText(plainText)));

    const filter: SearchFilter = {};
    if (colors.length > 0) filter.colors = colors;
    if (colors.length === 0 || searchTokens.length > 0) filter.searchTokens = searchTokens;
    return {
        filter,
        words: splitIntoTokens(foldText(plainText)),
        colorWords: terms.filter(({ color }) => color).map(({ term }) => term),
        literalText: terms.map(({ term, color }) => (color ? `"${term}"` : term)).join(' '),
    };
}
