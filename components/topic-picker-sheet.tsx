import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '@/hooks/use-action';
import { useFormatters } from '@/hooks/use-formatters';
import { useTopics } from '@/hooks/use-topics';
import type { TopicSummary } from '@/stores/db/label-queries';
import { findOrCreateTopic } from '@/stores/db/topics';
import { cleanLabel, getLabelKey } from '@/utils/label-key';
import { LIMITS } from '@/utils/limits';
import { foldText } from '@/utils/text-folding';
import { TopicCover } from './topic-cover';
import { Icon, type IconComponent } from './ui/icon';
import { Pressable, type PressableProps } from './ui/pressable';
import { SearchField } from './ui/search-field';
import { Sheet, type SheetProps } from './ui/sheet';
import { Text } from './ui/text';

const COVER_SIZE = 38;

interface TopicPickerProps {
    /** `null` when the item has no topic; absent for several items, whose topics may differ. */
    topicId?: string | null;
    /** Receives `null` for "No Topic". A new topic is already stored. The owner closes the sheet. */
    onPick(topicId: string | null): void;
}

interface PickerRowProps extends PressableProps {
    label: string;
    start: ReactNode;
}

function PickerRow({ label, start, children, ...props }: PickerRowProps): ReactElement {
    return (
        <Pressable
            feedback="dim"
            aria-label={label}
            className="min-h-[54px] flex-row items-center gap-3 px-5 py-2"
            {...props}
        >
            {start}
            <Text variant="list" numberOfLines={2} className="flex-1 font-medium">
                {label}
            </Text>
            {children}
        </Pressable>
    );
}

function IconSquare({ icon }: { icon: IconComponent }): ReactElement {
    return (
        <View
            className="items-center justify-center rounded-[10px] bg-accent-fill"
            style={{ width: COVER_SIZE, height: COVER_SIZE }}
        >
            <Icon icon={icon} color="accent" />
        </View>
    );
}

function TopicPicker({ topicId, onPick }: TopicPickerProps): ReactElement {
    const { t } = useTranslation('library');
    const { formatNumber } = useFormatters();
    const paddingBottom = useSafeAreaInsets().bottom + 12;
    const runAction = useAction();
    const topics = useTopics();
    const [text, setText] = useState('');

    const name = cleanLabel(text);
    const foldedName = foldText(name);
    const nameKey = getLabelKey(name);
    const matchingTopics = topics?.filter(
        (topic) => foldText(topic.name).includes(foldedName) || getLabelKey(topic.name) === nameKey
    );
    const isNewName = name !== '' && !topics?.some((topic) => getLabelKey(topic.name) === nameKey);
    const canClear = name === '' && topicId !== null && Boolean(topics?.length);

    async function pickTypedName(): Promise<void> {
        if (name === '') return;
        const result = await runAction((store) =>
            store.write((transaction) => findOrCreateTopic(transaction, name, 'user'))
        );
        if (result.isDone && result.value !== null) onPick(result.value);
    }

    function renderTopic({ item: topic }: { item: TopicSummary }): ReactElement {
        const isSelected = topic.id === topicId;
        return (
            <PickerRow
                label={topic.name}
                aria-selected={isSelected}
                start={<TopicCover topic={topic} size={COVER_SIZE} />}
                onPress={() => onPick(topic.id)}
            >
                {isSelected ? (
                    <Icon icon={Check} color="accent" />
                ) : (
                    <Text color="muted">{formatNumber(topic.itemCount)}</Text>
                )}
            </PickerRow>
        );
    }

    return (
        <>
            <SearchField
                value={text}
                placeholder={t('topicPicker.placeholder')}
                autoCapitalize="words"
                enterKeyHint="done"
                maxLength={LIMITS.labelLength}
                className="mx-5 mb-2"
                onChangeText={setText}
                onSubmitEditing={pickTypedName}
            />
            <BottomSheetFlatList
                data={matchingTopics}
                renderItem={renderTopic}
                keyExtractor={(topic: TopicSummary) => topic.id}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom }}
                ListHeaderComponent={
                    <>
                        {isNewName && (
                            <PickerRow
                                label={t('topicPicker.create', { name })}
                                start={<IconSquare icon={Plus} />}
                                onPress={pickTypedName}
                            />
                        )}
                        {canClear && (
                            <PickerRow
                                label={t('topicPicker.clear')}
                                start={<IconSquare icon={FolderMinus} />}
                                onPress={() => onPick(null)}
                            />
                        )}
                        {topics?.length === 0 && name === '' && (
                            <Text color="muted" className="px-8 pt-8 text-center">
                                {t('topicPicker.empty')}
                            </Text>
                        )}
                    </>
                }
            />
        </>
    );
}

export function TopicPickerSheet({
    isOpen,
    onClose,
    ...pickerProps
}: TopicPickerProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
    const { t } = useTranslation('library');
    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('topicPicker.title')} layout="list">
            <TopicPicker {...pickerProps} />
        </Sheet>
    );
}
