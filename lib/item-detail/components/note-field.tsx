import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useTextDraft } from '@/lib/item-detail/hooks/use-text-draft';
import { ConflictingNotes } from '@/lib/sync/components/conflicting-notes';
import { setItemNote } from '@/stores/db/item-edits';
import type { Item } from '@/stores/db/item-types';
import { LongTextInput } from './long-text-input';
import { SaveFailureNotice } from './save-failure-notice';

export function NoteField({ item }: { item: Item }): ReactElement {
    const { t } = useTranslation('item-detail');
    const storedText = item.note ?? '';
    /** The stored note that the field last showed. Sync can store another while the user types. */
    const baseNoteRef = useRef(storedText);
    const draft = useTextDraft({
        draftKey: `${item.id}/note`,
        storedText,
        async writeText(transaction, note) {
            await setItemNote(transaction, item.id, note, 'user', baseNoteRef.current);
            baseNoteRef.current = note;
        },
    });
    useEffect(() => {
        if (draft.text === storedText) baseNoteRef.current = storedText;
    }, [draft.text, storedText]);

    return (
        <View>
            <View className="flex-row gap-2">
                <View className="pt-[13px]">
                    <Icon icon={PencilLine} size={18} color="muted" />
                </View>
                <View className="flex-1">
                    <LongTextInput
                        draft={draft}
                        label={t('note.label')}
                        placeholder={t('note.placeholder')}
                        className="py-[11px] text-list"
                    />
                </View>
            </View>
            <SaveFailureNotice draft={draft} />
            <ConflictingNotes itemId={item.id} />
        </View>
    );
}
