import { useAtom, useAtomValue } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useIsWideWindow, useWindowWidth } from '@/hooks/use-window-size';
import { useAddSheet } from '@/lib/capture/hooks/use-add-sheet';
import { useScopeName } from '@/lib/library/hooks/use-scope-name';
import { isArchiveShownAtom } from '@/lib/library/stores/filter-atoms';
import { isSelectingAtom } from '@/lib/library/stores/selection-atoms';
import { SearchInput } from '@/lib/search/components/search-input';
import { useNewWindowAction } from '@/lib/windows/hooks/use-new-window-action';
import { FilterChips } from './filter-chips';

/** In a narrower window, a third button would cut the title off. */
const NEW_WINDOW_BUTTON_MIN_WIDTH = 375;

interface LibraryHeaderProps {
    /** False in a library without items, which has nothing to search or filter. */
    hasFilters: boolean;
}

/** During a selection it keeps its height, so the cards stay under the finger, but takes no input. */
export function LibraryHeader({ hasFilters }: LibraryHeaderProps): ReactElement {
    const { t } = useTranslation(['library', 'common']);
    const isWideWindow = useIsWideWindow();
    const scopeName = useScopeName();
    const { openAddSheet } = useAddSheet();
    const newWindowAction = useNewWindowAction();
    const isNewWindowButtonShown = useWindowWidth() >= NEW_WINDOW_BUTTON_MIN_WIDTH;
    const isSelecting = useAtomValue(isSelectingAtom);
    const [isArchiveShown, setIsArchiveShown] = useAtom(isArchiveShownAtom);
    const title = isArchiveShown ? t('header.archive') : (scopeName ?? t('common:screens.library'));

    return (
        <View
            aria-hidden={isSelecting}
            style={isSelecting && { opacity: 0.35, pointerEvents: 'none' }}
        >
            <ScreenHeader title={title}>
                {hasFilters && isWideWindow && <SearchInput className="me-2.5 w-[310px]" />}
                {newWindowAction && isNewWindowButtonShown && <IconButton {...newWindowAction} />}
                <IconButton
                    icon={Archive}
                    variant={isArchiveShown ? 'accent' : 'secondary'}
                    label={t(isArchiveShown ? 'header.hideArchive' : 'header.showArchive')}
                    onPress={() => setIsArchiveShown(!isArchiveShown)}
                />
                <IconButton
                    icon={Plus}
                    variant="primary"
                    label={t('header.add')}
                    onPress={openAddSheet}
                />
            </ScreenHeader>
            {hasFilters && !isWideWindow && <SearchInput className="mx-4" />}
            {hasFilters && <FilterChips scopeName={scopeName} />}
        </View>
    );
}
