import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ITEM_COLOR_VALUES } from '@/theme/colors';
import { mergeClasses } from '@/theme/merge-classes';
import { ITEM_COLORS, type ItemColor } from '@/utils/item-colors';
import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import { Pressable } from './pressable';

/** A white check mark has a contrast below 3:1 on these. */
const LIGHT_ITEM_COLORS: ItemColor[] = ['orange', 'yellow', 'green'];

interface ColorPickerProps {
    value: ItemColor | null;
    /** Receives `null` when the selected color is pressed again. */
    onValueChange(color: ItemColor | null): void;
    /** The diameter of a dot. */
    dotSize?: number;
    className?: string;
}

/** The six item colors. The touch targets are 44 points wide, and shrink only if they must. */
export function ColorPicker({
    value,
    onValueChange,
    dotSize = 26,
    className,
}: ColorPickerProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View className={mergeClasses('shrink flex-row justify-between', className)}>
            {ITEM_COLORS.map((color) => {
                const isSelected = color === value;
                return (
                    <Pressable
                        key={color}
                        aria-label={t(`colors.${color}`)}
                        aria-selected={isSelected}
                        className="min-h-11 w-11 shrink items-center justify-center"
                        onPress={() => {
                            playSelectionHaptic();
                            onValueChange(isSelected ? null : color);
                        }}
                    >
                        <View
                            className="items-center justify-center rounded-full"
                            style={{
                                width: dotSize,
                                height: dotSize,
                                backgroundColor: ITEM_COLOR_VALUES[color],
                            }}
                        >
                            {isSelected && (
                                <Icon
                                    icon={Check}
                                    size={dotSize * 0.6}
                                    color={LIGHT_ITEM_COLORS.includes(color) ? 'black' : 'white'}
                                    strokeWidth={3}
                                />
                            )}
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}
