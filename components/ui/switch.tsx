import type { ReactElement } from 'react';
import { I18nManager, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { mergeClasses } from '@/theme/merge-classes';
import { playSelectionHaptic } from './haptics';
import { Pressable } from './pressable';

const THUMB_TRAVEL = I18nManager.isRTL ? -20 : 20;
const THUMB_DURATION_MS = 160;

interface SwitchProps {
    /** Read by screen readers. */
    label: string;
    value: boolean;
    onValueChange(value: boolean): void;
    disabled?: boolean;
}

/** Drawn here because React Native's switch has the outdated AppCompat look on Android. */
export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactElement {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
        ],
    }));

    return (
        <Pressable
            role="switch"
            aria-label={label}
            aria-checked={value}
            disabled={disabled}
            feedback="dim"
            hitSlop={8}
            onPress={() => {
                playSelectionHaptic();
                onValueChange(!value);
            }}
            className={mergeClasses(
                'w-[51px] rounded-full p-0.5',
                value ? 'bg-item-green' : 'bg-track'
            )}
        >
            <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
                <View className="h-[27px] w-[27px] rounded-full bg-white" />
            </Animated.View>
        </Pressable>
    );
}
