import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/action-sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBulkEdit } from '@/hooks/use-bulk-edit';
import type { Item } from '@/stores/db/item-types';

/** Archiving ends the reading, so it returns to the list that the item was opened from. */
export function useArchiveAction({ id, isArchived }: Item): Action {
    const { t } = useTranslation('reader');
    const navigation = useAppNavigation();
    const editItems = useBulkEdit();

    async function toggleArchived(): Promise<void> {
        const isWritten = await editItems([id], { type: 'archive', isArchived: !isArchived });
        if (isWritten && !isArchived && navigation.isFocused()) navigation.popToTop();
    }

    return {
        label: t(isArchived ? 'actions.unarchive' : 'actions.archive'),
        icon: isArchived ? ArchiveRestore : Archive,
        onPress: toggleArchived,
    };
}
