import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useStoreQuery } from '@/hooks/use-store-query';
import { dismissConflictingNote, getConflictingNotes } from '@/stores/db/sync/note-versions';

/** Shows each note text that lost against a concurrent edit, until the user dismisses it. */
export function ConflictingNotes({ itemId }: { itemId: string }): ReactElement[] {
    const { t } = useTranslation('sync');
    const runAction = useAction();
    const { data: texts = [] } = useStoreQuery({
        key: ['conflictingNotes', itemId],
        read: (reader) => getConflictingNotes(reader, itemId),
        itemId,
    });

    function dismissText(text: string): void {
        void runAction(
            (store) =>
                store.write((transaction) => dismissConflictingNote(transaction, itemId, text)),
            { isAllowedWhenLocked: true }
        );
    }

    return texts.map((text) => (
        <View
            key={text}
            className="mt-2 flex-row items-start rounded-field border border-border ps-3.5"
        >
            <View className="flex-1 gap-0.5 py-3">
                <Text variant="caption" color="muted">
                    {t('conflictingNote.title')}
                </Text>
                <Text selectable>{text}</Text>
            </View>
            <IconButton
                icon={X}
                variant="muted"
                label={t('conflictingNote.dismiss')}
                onPress={() => dismissText(text)}
            />
        </View>
    ));
}
