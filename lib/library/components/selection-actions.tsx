import { useIsFocused } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Folder from 'lucide-react-native/icons/folder';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TopicPickerSheet } from '@/components/topic-picker-sheet';
import { ActionBar } from '@/components/ui/action-bar';
import type { Action } from '@/components/ui/action-sheet';
import { ColorPicker } from '@/components/ui/color-picker';
import { Sheet } from '@/components/ui/sheet';
import { useBulkEdit } from '@/hooks/use-bulk-edit';
import { useShortcut } from '@/hooks/use-shortcut';
import { isArchiveShownAtom } from '@/lib/library/stores/filter-atoms';
import { selectedIdsAtom } from '@/lib/library/stores/selection-atoms';
import type { BulkEdit } from '@/stores/db/bulk-edits';

/** The bar of a selection, and its sheets. It stays mounted, so that a sheet can slide out. */
export function SelectionActions(): ReactElement {
    const { t } = useTranslation(['library', 'common']);
    const editItems = useBulkEdit();
    const isArchiveShown = useAtomValue(isArchiveShownAtom);
    const [selectedIds, setSelectedIds] = useAtom(selectedIdsAtom);
    const [openSheet, setOpenSheet] = useState<'color' | 'topic' | null>(null);
    const [isEditing, setIsEditing] = useState(false);

    async function editSelection(edit: BulkEdit): Promise<void> {
        setOpenSheet(null);
        setIsEditing(true);
        const isDone = await editItems([...(selectedIds ?? [])], edit);
        setIsEditing(false);
        if (isDone) setSelectedIds(null);
    }

    function archiveSelection(): Promise<void> {
        return editSelection({ type: 'archive', isArchived: !isArchiveShown });
    }

    function deleteSelection(): Promise<void> {
        return editSelection({ type: 'trash', isInTrash: true });
    }

    const actions: Action[] = [
        { label: t('selection.color'), icon: Palette, onPress: () => setOpenSheet('color') },
        {
            label: t('selection.removeColor'),
            icon: CircleOff,
            onPress: () => editSelection({ type: 'color', color: null }),
        },
        { label: t('selection.setTopic'), icon: Folder, onPress: () => setOpenSheet('topic') },
        {
            label: t(isArchiveShown ? 'selection.unarchive' : 'selection.archive'),
            icon: isArchiveShown ? ArchiveRestore : Archive,
            onPress: archiveSelection,
        },
        {
            label: t('common:actions.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: deleteSelection,
        },
    ];
    const disabled = isEditing || selectedIds?.size === 0;
    const hasShortcuts = useIsFocused() && selectedIds !== null && !disabled;
    useShortcut('archive', hasShortcuts, archiveSelection);
    useShortcut('delete', hasShortcuts, deleteSelection);

    return (
        <>
            {selectedIds && (
                <ActionBar actions={actions.map((action) => ({ ...action, disabled }))} />
            )}
            <Sheet
                isOpen={openSheet === 'color'}
                title={t('selection.color')}
                onClose={() => setOpenSheet(null)}
            >
                <ColorPicker
                    value={null}
                    dotSize={40}
                    className="py-3"
                    onValueChange={(color) => editSelection({ type: 'color', color })}
                />
            </Sheet>
            <TopicPickerSheet
                isOpen={openSheet === 'topic'}
                onClose={() => setOpenSheet(null)}
                onPick={(topicId) => editSelection({ type: 'topic', topicId })}
            />
        </>
    );
}
