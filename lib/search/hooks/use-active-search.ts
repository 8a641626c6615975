import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { parseSearchQuery, type SearchQuery } from '@/lib/search/search-query';
import { searchedTextAtom } from '@/lib/search/stores/search-atoms';
import { getPreferredLanguageTag } from '@/utils/preferred-language';

export interface ActiveSearch extends SearchQuery {
    text: string;
}

/** Returns a parser that reads color names in the device's language and in the app's. */
export function useSearchParser(): (text: string) => SearchQuery | null {
    const { device } = useServices();
    const appLanguageTag = useTranslation().i18n.language;
    return useMemo(() => {
        const deviceLanguageTag = getPreferredLanguageTag(device);
        return (text) => parseSearchQuery(text, deviceLanguageTag, appLanguageTag);
    }, [device, appLanguageTag]);
}

/** Returns this window's search, or `null` while the field is blank. */
export function useActiveSearch(): ActiveSearch | null {
    const text = useAtomValue(searchedTextAtom);
    const parseQuery = useSearchParser();
    return useMemo(() => {
        const query = parseQuery(text);
        return query && { ...query, text: text.trim() };
    }, [parseQuery, text]);
}
