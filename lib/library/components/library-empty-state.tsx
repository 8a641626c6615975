import { useSetAtom } from 'jotai';
import truncate from 'lodash/truncate';
import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Folder from 'lucide-react-native/icons/folder';
import Palette from 'lucide-react-native/icons/palette';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '@/components/item-card/kind-icons';
import { EmptyState } from '@/components/ui/empty-state';
import { useLibraryCounts } from '@/hooks/use-library-counts';
import { isFiltered, type LibraryView } from '@/lib/library/hooks/use-library-view';
import { useResetFilters } from '@/lib/library/hooks/use-reset-filters';
import { isArchiveShownAtom, kindFilterAtom } from '@/lib/library/stores/filter-atoms';
import { WelcomeState } from './welcome-state';

const MAX_QUOTED_QUERY_LENGTH = 60;

type Content = ComponentProps<typeof EmptyState>;

/** Explains the narrowest filter of `view`. Returns `null` when it has none. */
function useFilterContent({ baseFilter, search }: LibraryView): Content | null {
    const { t } = useTranslation('library');
    const resetFilters = useResetFilters();
    const setKind = useSetAtom(kindFilterAtom);
    const { kind, isArchived, topicId, tagKey, colors: [color] = [] } = baseFilter;

    if (search) {
        const query = truncate(search.text, { length: MAX_QUOTED_QUERY_LENGTH, omission: '…' });
        // At the top, where the keyboard does not cover it.
        const className = 'justify-start';
        const content = { icon: Search, title: t('empty.search.title', { query }), className };
        if (!isFiltered(baseFilter)) return { ...content, message: t('empty.search.message') };
        return {
            ...content,
            message: t('empty.search.filteredMessage'),
            action: { label: t('empty.search.action'), onPress: () => resetFilters(search.text) },
        };
    }
    if (kind) {
        return {
            icon: KIND_ICONS[kind],
            title: t(`empty.kind.titles.${kind}`),
            message: isArchived ? undefined : t(`empty.kind.messages.${kind}`),
            action: { label: t('empty.kind.action'), onPress: () => setKind(undefined) },
        };
    }

    const action = { label: t('empty.showEverything'), onPress: () => resetFilters() };
    if (isArchived) {
        return {
            icon: Archive,
            title: t('empty.archive.title'),
            message: t('empty.archive.message'),
            action: { ...action, label: t('empty.archive.action') },
        };
    }
    if (topicId) {
        const title = t('empty.topic.title');
        return { icon: Folder, title, message: t('empty.topic.message'), action };
    }
    if (tagKey) {
        return { icon: Tag, title: t('empty.tag.title'), message: t('empty.tag.message'), action };
    }
    if (color) {
        const title = t(`empty.color.titles.${color}`);
        return { icon: Palette, title, message: t('empty.color.message'), action };
    }
    return null;
}

/** Says why `view` has no items, and offers the next step. */
export function LibraryEmptyState({ view }: { view: LibraryView }): ReactElement | null {
    const { t } = useTranslation('library');
    const filterContent = useFilterContent(view);
    const counts = useLibraryCounts();
    const setIsArchiveShown = useSetAtom(isArchiveShownAtom);

    if (filterContent) return <EmptyState {...filterContent} />;
    if (!counts || counts.libraryCount > 0) return null;
    if (counts.archiveCount === 0) return <WelcomeState />;
    return (
        <EmptyState
            icon={CheckCheck}
            title={t('empty.allArchived.title')}
            message={t('empty.allArchived.message')}
            action={{
                label: t('empty.allArchived.action'),
                onPress: () => setIsArchiveShown(true),
            }}
        />
    );
}
