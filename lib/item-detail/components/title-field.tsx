import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCardTitle, getSourceName } from '@/components/item-card/card-text';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { useTextDraft } from '@/lib/item-detail/hooks/use-text-draft';
import { setItemTitle } from '@/stores/db/item-edits';
import type { Item } from '@/stores/db/item-types';
import { LIMITS } from '@/utils/limits';
import { DraftInput } from './draft-input';
import { SaveFailureNotice } from './save-failure-notice';

export function TitleField({ item }: { item: Item }): ReactElement {
    const { t } = useTranslation('item-detail');
    const { t: translateLibrary } = useTranslation('library');
    const colors = useThemeColors();
    const draft = useTextDraft({
        draftKey: `${item.id}/title`,
        storedText: getCardTitle(item),
        writeText: (transaction, title) => setItemTitle(transaction, item.id, title, 'user'),
    });
    // An untitled photo is headed "4 photos" until the user starts to name it.
    const hasDefaultHeading = item.kind !== 'text' && !draft.isEditing;

    return (
        <View>
            <DraftInput
                draft={draft}
                aria-label={t('title.label')}
                value={draft.text}
                placeholder={
                    hasDefaultHeading
                        ? getSourceName(item, translateLibrary)
                        : t('title.placeholder')
                }
                placeholderTextColor={hasDefaultHeading ? colors.foreground : colors.muted}
                maxLength={Math.max(LIMITS.titleLength, item.title.length)}
                enterKeyHint="done"
                submitBehavior="blurAndSubmit"
                className="-my-2 py-2 font-bold text-title tracking-[-0.4px]"
                onChangeText={(title) => draft.changeText(title.replace(/[\r\n]+/g, ' '))}
            />
            <SaveFailureNotice draft={draft} />
        </View>
    );
}
