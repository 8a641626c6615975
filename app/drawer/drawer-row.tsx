import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { mergeClasses } from '@/theme/merge-classes';

interface DrawerRowProps {
    label: string;
    /** An icon or a cover. */
    start: ReactNode;
    /** Not shown when it is 0. */
    itemCount?: number;
    isSelected: boolean;
    onPress(): void;
}

export function DrawerRow({
    label,
    start,
    itemCount = 0,
    isSelected,
    onPress,
}: DrawerRowProps): ReactElement {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const hasItems = itemCount > 0;

    return (
        <Pressable
            feedback="dim"
            aria-label={hasItems ? t('drawer.rowWithCount', { label, count: itemCount }) : label}
            aria-selected={isSelected}
            onPress={onPress}
            className={mergeClasses(
                'min-h-11 flex-row items-center gap-3 rounded-field px-3 py-1.5',
                isSelected ? 'bg-accent-fill' : 'bg-transparent'
            )}
        >
            {start}
            <Text
                variant="list"
                color={isSelected ? 'accent' : 'foreground'}
                numberOfLines={2}
                className="flex-1 font-medium"
            >
                {label}
            </Text>
            {hasItems && (
                <Text variant="footnote" color={isSelected ? 'accent' : 'muted'}>
                    {formatNumber(itemCount)}
                </Text>
            )}
        </Pressable>
    );
}
