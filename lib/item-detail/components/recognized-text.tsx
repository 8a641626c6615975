import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import type { Item } from '@/stores/db/item-types';

/** On iOS a selectable `Text` can only be copied whole; a read-only input selects any range. */
function SelectableText({ text }: { text: string }): ReactElement {
    if (Platform.OS === 'ios') {
        return (
            <TextInput
                readOnly
                multiline
                scrollEnabled={false}
                value={text}
                className="text-body"
            />
        );
    }
    return <Text selectable>{text}</Text>;
}

export function RecognizedText({ item }: { item: Item }): ReactElement | null {
    const { t } = useTranslation('item-detail');
    const [isExpanded, setIsExpanded] = useState(false);
    if (!item.ocrText) return null;
    return (
        <View className="rounded-card bg-fill px-3.5">
            <Pressable
                feedback="dim"
                aria-expanded={isExpanded}
                className="min-h-12 flex-row items-center gap-2 py-2"
                onPress={() => setIsExpanded(!isExpanded)}
            >
                <Icon icon={ScanText} size={18} color="accent" />
                <Text className="flex-1 font-semibold">{t('recognizedText.title')}</Text>
                <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted" />
            </Pressable>
            {isExpanded && (
                <View className="pb-3.5">
                    <SelectableText text={item.ocrText} />
                </View>
            )}
        </View>
    );
}
