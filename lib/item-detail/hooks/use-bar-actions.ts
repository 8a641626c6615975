import { useIsFocused } from '@react-navigation/native';
import compact from 'lodash/compact';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/action-sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBulkEdit } from '@/hooks/use-bulk-edit';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useShortcut } from '@/hooks/use-shortcut';
import { useReadAction } from '@/lib/reader/hooks/use-read-action';
import type { Item } from '@/stores/db/item-types';

/** Returns the actions of the bar at the bottom of an item, and handles their shortcuts. */
export function useBarActions(item: Item, isCurrent: boolean, openViewer: () => void): Action[] {
    const { t } = useTranslation(['item-detail', 'common']);
    const navigation = useAppNavigation();
    const editItems = useBulkEdit();
    const openUrl = useOpenUrl();
    const readAction = useReadAction(item);
    const isVideo = item.kind === 'video';

    function toggleArchived(): void {
        void editItems([item.id], { type: 'archive', isArchived: !item.isArchived });
    }

    async function deleteItem(): Promise<void> {
        const isDeleted = await editItems([item.id], { type: 'trash', isInTrash: true });
        if (isDeleted && navigation.isFocused()) navigation.goBack();
    }

    const hasShortcuts = useIsFocused() && isCurrent;
    useShortcut('archive', hasShortcuts, toggleArchived);
    useShortcut('delete', hasShortcuts, deleteItem);

    return compact([
        item.url && {
            label: t('actions.openOriginal'),
            icon: ExternalLink,
            onPress: () => openUrl(item.url),
        },
        readAction,
        item.attachments.length > 0 && {
            label: t(isVideo ? 'actions.play' : 'actions.fullScreen'),
            icon: isVideo ? Play : Maximize,
            onPress: openViewer,
        },
        {
            label: t(item.isArchived ? 'actions.unarchive' : 'actions.archive'),
            icon: item.isArchived ? ArchiveRestore : Archive,
            onPress: toggleArchived,
        },
        {
            label: t('common:actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: deleteItem,
        },
    ]);
}
