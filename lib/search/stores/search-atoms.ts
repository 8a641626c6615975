import { atom } from 'jotai';
import { MAX_QUERY_LENGTH } from '@/lib/search/search-query';

/** The text in the search field. */
export const typedTextAtom = atom('');

/** The text whose results are shown. It follows `typedTextAtom` after a debounce. */
export const searchedTextAtom = atom('');

/** True until the search field has taken the focus. */
export const isSearchFocusRequestedAtom = atom(false);

/** Fills the field and searches at once. */
export const searchForAtom = atom(null, (_get, set, text: string) => {
    const limitedText = text.slice(0, MAX_QUERY_LENGTH);
    set(typedTextAtom, limitedText);
    set(searchedTextAtom, limitedText);
});
