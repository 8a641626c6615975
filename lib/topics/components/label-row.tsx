import type { TFunction } from 'i18next';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isTextLarge } from '@/components/large-text';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { Label } from '@/lib/topics/labels';
import { mergeClasses } from '@/theme/merge-classes';
import { LabelMosaic, type MosaicSize } from './label-mosaic';

interface LabelRowProps {
    label: Label;
    size: MosaicSize;
    onPress(): void;
    /** Adds a menu button. A long press on the row calls it too. */
    onOpenMenu?(): void;
}

function getCountText({ itemCount, archivedCount }: Label, t: TFunction<'topics'>): string {
    if (itemCount > 0) return t('counts.items', { count: itemCount });
    return archivedCount > 0 ? t('counts.archived', { count: archivedCount }) : t('counts.none');
}

export function LabelRow({ label, size, onPress, onOpenMenu }: LabelRowProps): ReactElement {
    const { t } = useTranslation('topics');
    const hasLargeText = isTextLarge();
    const countText = getCountText(label, t);
    return (
        <View className="grow flex-row items-center">
            <Pressable
                feedback="dim"
                aria-label={t('rowLabel', { name: label.name, countText })}
                className={mergeClasses(
                    'flex-1 flex-row items-center gap-3.5',
                    size === 'large' ? 'py-3' : 'py-2.5'
                )}
                onPress={onPress}
                onLongPress={onOpenMenu}
            >
                <LabelMosaic label={label} size={hasLargeText ? 'small' : size} />
                <View className="flex-1">
                    <Text
                        variant={size === 'large' ? 'heading' : 'list'}
                        numberOfLines={hasLargeText ? 3 : 2}
                        className="font-semibold"
                    >
                        {label.name}
                    </Text>
                    <Text variant="footnote" color="muted">
                        {countText}
                    </Text>
                </View>
            </Pressable>
            {onOpenMenu && (
                <IconButton
                    icon={Ellipsis}
                    variant="muted"
                    label={t('menuLabel', { name: label.name })}
                    className="-me-3"
                    onPress={onOpenMenu}
                />
            )}
        </View>
    );
}
