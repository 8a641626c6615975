import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { Pressable } from './pressable';
import { Text } from './text';

interface SegmentedControlProps<Value> {
    segments: { value: Value; label: string }[];
    value: Value;
    onValueChange(value: Value): void;
    className?: string;
}

export function SegmentedControl<Value extends string>({
    segments,
    value,
    onValueChange,
    className,
}: SegmentedControlProps<Value>): ReactElement {
    return (
        <View
            role="tablist"
            className={mergeClasses('flex-row rounded-field bg-fill p-[3px]', className)}
        >
            {segments.map((segment) => {
                const isSelected = segment.value === value;
                return (
                    <Pressable
                        key={segment.value}
                        role="tab"
                        aria-selected={isSelected}
                        feedback="dim"
                        hitSlop={{ top: 5, bottom: 5 }}
                        onPress={() => onValueChange(segment.value)}
                        className={mergeClasses(
                            'min-h-[34px] flex-1 justify-center rounded-[9px] px-2 py-1',
                            isSelected ? 'bg-raised' : 'bg-transparent'
                        )}
                    >
                        <Text
                            variant={isSelected ? 'cardTitle' : 'label'}
                            color={isSelected ? 'foreground' : 'muted'}
                            className="text-center"
                        >
                            {segment.label}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}
