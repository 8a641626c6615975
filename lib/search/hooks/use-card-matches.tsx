import sortBy from 'lodash/sortBy';
import { createContext, use, useMemo } from 'react';
import { type ItemCardViewProps, MAX_CARD_TAG_COUNT } from '@/components/item-card/item-card-view';
import { MarkedText } from '@/lib/search/components/marked-text';
import { SearchSnippet } from '@/lib/search/components/search-snippet';
import { highlightWords } from '@/lib/search/highlight';
import type { ItemCard } from '@/stores/db/item-types';
import { getUrlHost } from '@/utils/url-host';

/** About what eight lines of a text card hold in the narrowest column. */
const VISIBLE_EXCERPT_LENGTH = 100;

/** The folded words of the search whose results the grid shows. */
export const SearchWordsContext = createContext<readonly string[] | undefined>(undefined);

type MatchProps = Pick<ItemCardViewProps, 'card' | 'renderText' | 'snippet'>;

function createMatchProps(card: ItemCard, words: readonly string[]): MatchProps {
    const hasMatch = (text: string): boolean =>
        highlightWords(text, words).some((segment) => segment.isMatch);
    const tags = sortBy(card.tags, (tag) => !hasMatch(tag)).slice(0, MAX_CARD_TAG_COUNT);
    const visibleText = [
        card.title,
        card.excerpt?.slice(0, VISIBLE_EXCERPT_LENGTH),
        card.developer || card.siteName || getUrlHost(card.url),
        ...tags,
    ].join('\n');
    return {
        card: { ...card, tags },
        renderText: (text) => <MarkedText segments={highlightWords(text, words)} />,
        snippet: <SearchSnippet itemId={card.id} visibleText={visibleText} words={words} />,
    };
}

/** Returns the card props that show why `card` matches: marked words, its tags and a snippet. */
export function useCardMatches(card: ItemCard): MatchProps {
    const words = use(SearchWordsContext);
    return useMemo(() => (words?.length ? createMatchProps(card, words) : { card }), [card, words]);
}
