import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSortAgainAction } from '@/lib/classification/hooks/use-sort-again-action';
import type { Item } from '@/stores/db/item-types';

const STATUS_ICONS = { pending: Clock, processing: Sparkles, failed: CircleAlert };

export function SortStatusLine({ item }: { item: Item }): ReactElement | null {
    const { t } = useTranslation('model');
    const sortAgain = useSortAgainAction(item.id);
    const { sortStatus } = item;
    if (!sortAgain || sortStatus === 'done' || sortStatus === 'skipped') return null;
    // The page or OCR job comes first and has a notice of its own.
    const isWaitingForText = item.pageStatus === 'pending' || item.ocrStatus === 'pending';
    if (sortStatus === 'pending' && isWaitingForText) return null;

    const color = sortStatus === 'processing' ? 'accent' : 'muted';
    return (
        <View aria-live="polite" className="min-h-8 flex-row items-center gap-2">
            <Icon icon={STATUS_ICONS[sortStatus]} size={15} color={color} />
            <Text variant="footnote" color={color} className="flex-1">
                {t(`sorting.${sortStatus}`)}
            </Text>
            {sortStatus === 'failed' && (
                <Button
                    variant="link"
                    size="small"
                    label={sortAgain.label}
                    className="max-w-[50%] px-0"
                    onPress={sortAgain.onPress}
                />
            )}
        </View>
    );
}
