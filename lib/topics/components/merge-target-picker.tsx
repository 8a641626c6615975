import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { filterLabels, type Label } from '@/lib/topics/labels';
import { LabelRow } from './label-row';

interface MergeTargetPickerProps {
    source: Label;
    /** All labels of the type of `source`, itself included. */
    labels: readonly Label[];
    onPick(target: Label): void;
}

export function MergeTargetPicker({
    source,
    labels,
    onPick,
}: MergeTargetPickerProps): ReactElement {
    const { t } = useTranslation('topics');
    const { bottom } = useSafeAreaInsets();
    const [text, setText] = useState('');
    return (
        <>
            <SearchField
                value={text}
                placeholder={t(`${source.type}.filter`)}
                className="mx-5 mb-2"
                onChangeText={setText}
            />
            <BottomSheetFlatList
                data={filterLabels(labels, text).filter((label) => label.id !== source.id)}
                keyExtractor={(label: Label) => label.id}
                renderItem={({ item }: { item: Label }) => (
                    <LabelRow label={item} size="small" onPress={() => onPick(item)} />
                )}
                ListEmptyComponent={
                    <Text color="muted" numberOfLines={3} className="pt-8 text-center">
                        {t(`${source.type}.noMatch`, { query: text })}
                    </Text>
                }
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottom + 12 }}
            />
        </>
    );
}
