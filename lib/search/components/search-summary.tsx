import { useSetAtom } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { type ActiveSearch, useSearchParser } from '@/lib/search/hooks/use-active-search';
import { useMatchCounts } from '@/lib/search/hooks/use-match-counts';
import { MAX_QUERY_LENGTH } from '@/lib/search/search-query';
import { searchForAtom } from '@/lib/search/stores/search-atoms';
import type { ItemFilter } from '@/stores/db/item-lists';

interface SuggestionRowProps {
    icon: IconComponent;
    message: string;
    onPress(): void;
}

function SuggestionRow({ icon, message, onPress }: SuggestionRowProps): ReactElement {
    const { t } = useTranslation('library');
    return (
        <Pressable
            feedback="dim"
            className="min-h-11 flex-row items-center gap-2.5 rounded-field bg-accent-fill px-3 py-2"
            onPress={onPress}
        >
            <Icon icon={icon} size={18} color="accent" />
            <Text className="flex-1 text-label">{message}</Text>
            <Text variant="cardTitle" color="accent">
                {t('search.show')}
            </Text>
        </Pressable>
    );
}

interface SearchSummaryProps {
    search: ActiveSearch;
    /** The list without the search. */
    baseFilter: ItemFilter;
    /** The list with the search. */
    filter: ItemFilter;
    onToggleArchive(): void;
}

/** Offers the items that contain a typed color name as text. */
function MentionsRow({
    search,
    baseFilter,
}: Pick<SearchSummaryProps, 'search' | 'baseFilter'>): ReactElement | null {
    const { t } = useTranslation('library');
    const searchFor = useSetAtom(searchForAtom);
    const literalText = search.literalText.slice(0, MAX_QUERY_LENGTH);
    const literalQuery = useSearchParser()(literalText);
    const count = useMatchCounts({ ...baseFilter, ...literalQuery?.filter })?.shownCount;
    if (!count) return null;
    return (
        <SuggestionRow
            icon={TextSearch}
            message={t('search.mentions', { count, words: search.colorWords.join(' ') })}
            onPress={() => searchFor(literalText)}
        />
    );
}

/** The number of results, and rows that lead to the matches that the list leaves out. */
export function SearchSummary({
    search,
    baseFilter,
    filter,
    onToggleArchive,
}: SearchSummaryProps): ReactElement {
    const { t } = useTranslation('library');
    const { shownCount = 0, hiddenCount = 0 } = useMatchCounts(filter) ?? {};
    return (
        <View className="gap-2 pb-2 pt-1">
            {search.colorWords.length > 0 && (
                <MentionsRow search={search} baseFilter={baseFilter} />
            )}
            {hiddenCount > 0 && (
                <SuggestionRow
                    icon={filter.isArchived ? LayoutDashboard : Archive}
                    message={t(filter.isArchived ? 'search.inLibrary' : 'search.inArchive', {
                        count: hiddenCount,
                    })}
                    onPress={onToggleArchive}
                />
            )}
            {/* The line keeps its height while the count is read, so the cards do not move. */}
            <Text
                aria-live="polite"
                variant="footnote"
                color="muted"
                className="min-h-[18px] px-0.5"
            >
                {shownCount > 0 && t('search.resultCount', { count: shownCount })}
            </Text>
        </View>
    );
}
