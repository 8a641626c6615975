import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOpenLibrary } from '@/hooks/use-app-navigation';
import { useToast } from '@/hooks/use-toast';
import { useEditSheet } from '@/lib/item-detail/hooks/use-edit-sheet';
import { useTagEdits } from '@/lib/item-detail/hooks/use-tag-edits';
import type { Item } from '@/stores/db/item-types';
import { getLabelKey } from '@/utils/label-key';
import { TagPicker } from './tag-picker';

/** Extends a 32-point control to a 44-point touch target. */
const HIT_SLOP = 6;

interface TagChipProps {
    label: string;
    onPress(): void;
    onRemove(): void;
}

function TagChip({ label, onPress, onRemove }: TagChipProps): ReactElement {
    const { t } = useTranslation('item-detail');
    return (
        <View className="max-w-full flex-row rounded-full bg-fill">
            <Pressable
                aria-label={t('tags.search', { label })}
                hitSlop={{ top: HIT_SLOP, bottom: HIT_SLOP }}
                className="min-h-8 min-w-11 shrink items-center justify-center py-1 ps-3"
                onPress={onPress}
            >
                <Text variant="label" numberOfLines={1}>
                    {label}
                </Text>
            </Pressable>
            <Pressable
                aria-label={t('tags.remove', { label })}
                hitSlop={HIT_SLOP}
                className="w-8 items-center justify-center"
                onPress={onRemove}
            >
                <Icon icon={X} size={14} color="muted" />
            </Pressable>
        </View>
    );
}

export function ItemTags({ item }: { item: Item }): ReactElement {
    const { t } = useTranslation(['item-detail', 'common']);
    const showToast = useToast();
    const openLibrary = useOpenLibrary();
    const { addTags, removeTag } = useTagEdits(item.id);
    const { isOpen, openSheet, closeSheet } = useEditSheet();

    function openTag(label: string): void {
        openLibrary({ tagKey: getLabelKey(label), isArchived: item.isArchived });
    }

    async function removeTagWithUndo(label: string): Promise<void> {
        if (!(await removeTag(label))) return;
        showToast({
            icon: Tag,
            message: t('tags.removed', { label }),
            action: { label: t('common:actions.undo'), onPress: () => addTags([label]) },
        });
    }

    return (
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-2">
            {item.tags.map((label) => (
                <TagChip
                    key={label}
                    label={label}
                    onPress={() => openTag(label)}
                    onRemove={() => removeTagWithUndo(label)}
                />
            ))}
            {item.tags.length === 0 ? (
                <Chip label={t('tags.add')} icon={Tag} onPress={openSheet} />
            ) : (
                <Pressable
                    aria-label={t('tags.add')}
                    hitSlop={HIT_SLOP}
                    className="h-8 w-8 items-center justify-center rounded-full bg-fill"
                    onPress={openSheet}
                >
                    <Icon icon={Plus} size={16} />
                </Pressable>
            )}
            <Sheet isOpen={isOpen} onClose={closeSheet} title={t('tags.title')} layout="list">
                <TagPicker item={item} />
            </Sheet>
        </View>
    );
}
