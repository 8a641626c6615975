import { useIsFocused } from '@react-navigation/native';
import { useAtom, useSetAtom } from 'jotai';
import debounce from 'lodash/debounce';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputInstance } from 'react-native';
import { SearchField } from '@/components/ui/search-field';
import { MAX_QUERY_LENGTH } from '@/lib/search/search-query';
import {
    isSearchFocusRequestedAtom,
    searchedTextAtom,
    typedTextAtom,
} from '@/lib/search/stores/search-atoms';

const SEARCH_DEBOUNCE_MS = 80;

/** The library's search field. A keystroke re-renders only this component. */
export function SearchInput({ className }: { className?: string }): ReactElement {
    const { t } = useTranslation('library');
    const [typedText, setTypedText] = useAtom(typedTextAtom);
    const setSearchedText = useSetAtom(searchedTextAtom);
    const debouncedSearch = useMemo(
        () => debounce(setSearchedText, SEARCH_DEBOUNCE_MS),
        [setSearchedText]
    );

    useEffect(() => {
        debouncedSearch(typedText);
        return debouncedSearch.cancel;
    }, [debouncedSearch, typedText]);

    const inputRef = useRef<TextInputInstance>(null);
    const isScreenFocused = useIsFocused();
    const [isFocusRequested, setIsFocusRequested] = useAtom(isSearchFocusRequestedAtom);
    useEffect(() => {
        if (!isFocusRequested || !isScreenFocused) return;
        inputRef.current?.focus();
        setIsFocusRequested(false);
    }, [isFocusRequested, isScreenFocused, setIsFocusRequested]);

    return (
        <SearchField
            ref={inputRef}
            value={typedText}
            placeholder={t('search.placeholder')}
            maxLength={MAX_QUERY_LENGTH}
            className={className}
            onChangeText={(text) => setTypedText(text.slice(0, MAX_QUERY_LENGTH))}
        />
    );
}
