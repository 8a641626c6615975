import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import { SheetScrollView } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useTagEdits } from '@/lib/item-detail/hooks/use-tag-edits';
import type { Item } from '@/stores/db/item-types';
import { getTagCounts } from '@/stores/db/label-queries';
import { cleanLabel, getLabelKey } from '@/utils/label-key';
import { LIMITS } from '@/utils/limits';

const SUGGESTION_COUNT = 40;
const TAG_SEPARATOR = /[,，、]/;

/** The content of the tag sheet. It stays open, so that several tags can be added in a row. */
export function TagPicker({ item }: { item: Item }): ReactElement {
    const { t } = useTranslation('item-detail');
    const { addTags, removeTag } = useTagEdits(item.id);
    const [text, setText] = useState('');
    const typedLabels = compact(text.split(TAG_SEPARATOR).map(cleanLabel));
    const typedKey = getLabelKey(text);

    const { data: suggestions } = useStoreQuery({
        key: ['tagSuggestions', typedKey],
        read: (reader) => getTagCounts(reader, typedKey, SUGGESTION_COUNT),
        scopes: ['tags'],
        keepsPreviousData: true,
    });
    const itemKeys = item.tags.map(getLabelKey);
    const labels = uniqBy(
        [...item.tags, ...(suggestions?.map(({ label }) => label) ?? [])],
        getLabelKey
    ).filter((label) => getLabelKey(label).includes(typedKey));
    const isNewLabel =
        typedLabels.length > 0 && !labels.some((label) => getLabelKey(label) === typedKey);

    async function addTagsAndClearText(newLabels: string[]): Promise<void> {
        if (newLabels.length === 0 || !(await addTags(newLabels))) return;
        setText((currentText) => (currentText === text ? '' : currentText));
    }

    function renderTag(label: string): ReactElement {
        const isOnItem = itemKeys.includes(getLabelKey(label));
        return (
            <Chip
                key={label}
                label={label}
                isSelected={isOnItem}
                icon={isOnItem ? Check : undefined}
                onPress={() => (isOnItem ? removeTag(label) : addTagsAndClearText([label]))}
            />
        );
    }

    return (
        <>
            <SearchField
                autoFocus
                value={text}
                placeholder={t('tags.searchPlaceholder')}
                enterKeyHint="done"
                submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
                maxLength={LIMITS.labelLength}
                className="mx-5 mb-2"
                onChangeText={setText}
                onSubmitEditing={() => addTagsAndClearText(typedLabels)}
            />
            <SheetScrollView>
                <View className="flex-row flex-wrap gap-x-2 gap-y-3 pt-2">
                    {isNewLabel && (
                        <Chip
                            variant="accent"
                            icon={Plus}
                            label={t('tags.create', { label: typedLabels.join(', ') })}
                            onPress={() => addTagsAndClearText(typedLabels)}
                        />
                    )}
                    {labels.map(renderTag)}
                </View>
                {suggestions?.length === 0 && text === '' && (
                    <Text color="muted" className="px-3 pt-6 text-center">
                        {t('tags.empty')}
                    </Text>
                )}
            </SheetScrollView>
        </>
    );
}
