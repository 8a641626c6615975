import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TopicPickerSheet } from '@/components/topic-picker-sheet';
import { Chip } from '@/components/ui/chip';
import { ColorPicker } from '@/components/ui/color-picker';
import { useBulkEdit } from '@/hooks/use-bulk-edit';
import { useEditSheet } from '@/lib/item-detail/hooks/use-edit-sheet';
import type { Item } from '@/stores/db/item-types';

export function TopicAndColor({ item }: { item: Item }): ReactElement {
    const { t } = useTranslation('item-detail');
    const editItems = useBulkEdit();
    const { isOpen, openSheet, closeSheet } = useEditSheet();
    const { topicName } = item;

    async function pickTopic(topicId: string | null): Promise<void> {
        if (await editItems([item.id], { type: 'topic', topicId })) closeSheet();
    }

    return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Chip
                variant={topicName ? 'accent' : 'default'}
                label={topicName ?? t('topic.add')}
                aria-label={topicName ? t('topic.label', { name: topicName }) : t('topic.add')}
                icon={Folder}
                endIcon={topicName ? ChevronDown : undefined}
                className="my-1.5"
                onPress={openSheet}
            />
            <ColorPicker
                value={item.color}
                dotSize={24}
                className="-mx-1.5 w-[216px] max-w-[264px] grow"
                onValueChange={(color) => editItems([item.id], { type: 'color', color })}
            />
            <TopicPickerSheet
                isOpen={isOpen}
                topicId={item.topicId}
                onPick={pickTopic}
                onClose={closeSheet}
            />
        </View>
    );
}
