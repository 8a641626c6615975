import type { TFunction } from 'i18next';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Folder from 'lucide-react-native/icons/folder';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
    applyBulkEdit,
    type BulkEdit,
    type BulkEditStep,
    undoBulkEdit,
} from '@/stores/db/bulk-edits';
import { useAction } from './use-action';
import { type Toast, useToast } from './use-toast';

/** Resolves to whether the edit was written. */
type EditItems = (itemIds: readonly string[], edit: BulkEdit) => Promise<boolean>;

function describeEdit(edit: BulkEdit, count: number, t: TFunction<'library'>): Toast {
    switch (edit.type) {
        case 'color':
            return {
                icon: Palette,
                message: t(edit.color ? 'edits.colorSet' : 'edits.colorRemoved', { count }),
            };
        case 'topic':
            return {
                icon: Folder,
                message: t(edit.topicId ? 'edits.topicSet' : 'edits.topicRemoved', { count }),
            };
        case 'archive':
            return edit.isArchived
                ? { icon: Archive, message: t('edits.archived', { count }) }
                : { icon: ArchiveRestore, message: t('edits.unarchived', { count }) };
        case 'trash':
            return edit.isInTrash
                ? { icon: Trash, message: t('edits.deleted', { count }) }
                : { icon: Undo, message: t('edits.restored', { count }) };
    }
}

/** Returns a function that edits any number of items in one transaction and offers to undo it. */
export function useBulkEdit(): EditItems {
    const { t } = useTranslation('library');
    const { t: translateCommon } = useTranslation();
    const runAction = useAction();
    const showToast = useToast();

    return useCallback(
        async (itemIds, edit) => {
            const undoEdit = (undoSteps: BulkEditStep[]): Promise<unknown> =>
                runAction(
                    (store) => store.write((transaction) => undoBulkEdit(transaction, undoSteps)),
                    { isAllowedWhenLocked: true }
                );
            const result = await runAction(
                (store) => store.write((transaction) => applyBulkEdit(transaction, itemIds, edit)),
                { isAllowedWhenLocked: edit.type === 'trash' }
            );
            if (!result.isDone) return false;
            showToast({
                ...describeEdit(edit, itemIds.length, t),
                action: {
                    label: translateCommon('actions.undo'),
                    onPress: () => undoEdit(result.value),
                },
            });
            return true;
        },
        [runAction, showToast, t, translateCommon]
    );
}
