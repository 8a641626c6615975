import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { VerticalFade } from '@/components/ui/vertical-fade';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { createTextTitle } from '@/lib/capture/item-content';
import { useTextDraft } from '@/lib/item-detail/hooks/use-text-draft';
import { setItemText, setItemTitle } from '@/stores/db/item-edits';
import { getItemText } from '@/stores/db/item-queries';
import type { Item } from '@/stores/db/item-types';
import { LongTextInput } from './long-text-input';
import { SaveFailureNotice } from './save-failure-notice';

const COLLAPSED_HEIGHT = 300;
/** Text that is only a little taller than `COLLAPSED_HEIGHT` is shown whole. */
const MIN_COLLAPSIBLE_HEIGHT = 380;

interface SavedTextProps {
    item: Item;
    /** Shows only the start of a long text at first, so that the details below stay in reach. */
    isCollapsible: boolean;
}

function TextEditor(props: SavedTextProps & { storedText: string }): ReactElement {
    const { item, isCollapsible, storedText } = props;
    const { t } = useTranslation('item-detail');
    const { textCardBackground } = useThemeColors();
    const [textHeight, setTextHeight] = useState(0);
    const [isExpanded, setIsExpanded] = useState(!isCollapsible);
    const draft = useTextDraft({
        draftKey: `${item.id}/text`,
        storedText,
        async writeText(transaction, text) {
            await setItemText(transaction, item.id, text);
            await setItemTitle(transaction, item.id, createTextTitle(text), 'placeholder');
        },
    });
    if (draft.isEditing && !isExpanded) setIsExpanded(true);
    const isCollapsed = !isExpanded && textHeight > MIN_COLLAPSIBLE_HEIGHT;

    return (
        <View className="gap-1 bg-text-card-background px-5 py-4">
            <View className="overflow-hidden" style={isCollapsed && { height: COLLAPSED_HEIGHT }}>
                <View
                    className={isCollapsed ? 'absolute inset-x-0 top-0' : ''}
                    onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)}
                >
                    <LongTextInput
                        draft={draft}
                        isCollapsed={isCollapsed}
                        label={t('savedText.label')}
                        placeholder={t('savedText.placeholder')}
                        className="min-h-11 font-serif text-reader"
                    />
                </View>
                {isCollapsed && (
                    <VerticalFade
                        color={textCardBackground}
                        topOpacity={0}
                        bottomOpacity={1}
                        style={{ bottom: 0, height: 72 }}
                    />
                )}
            </View>
            {isCollapsed && (
                <Button
                    variant="link"
                    size="small"
                    label={t('actions.showMore')}
                    className="self-start"
                    onPress={() => setIsExpanded(true)}
                />
            )}
            <SaveFailureNotice draft={draft} />
        </View>
    );
}

/** The editable text of a text item. */
export function SavedText(props: SavedTextProps): ReactElement | null {
    const itemId = props.item.id;
    const { data: storedText } = useStoreQuery({
        key: ['itemText', itemId],
        read: async (reader) => (await getItemText(reader, itemId)) ?? '',
        itemId,
    });
    if (storedText === undefined) return null;
    return <TextEditor storedText={storedText} {...props} />;
}
