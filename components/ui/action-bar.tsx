import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearance } from '@/hooks/use-toast-clearance';
import { MAX_ACTION_FONT_SCALE } from '@/theme/typography';
import type { Action } from './action-sheet';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

function ActionBarButton({ label, icon, isDestructive, ...props }: Action): ReactElement {
    const color = isDestructive ? 'destructive' : 'foreground';
    return (
        <Pressable
            className="min-h-11 shrink grow items-center gap-1 px-1 pt-1"
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            {...props}
        >
            <Icon icon={icon} size={22} color={color} />
            <Text
                color={color}
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}
                className="min-w-12 text-center font-medium text-tiny"
            >
                {label}
            </Text>
        </Pressable>
    );
}

/** The bar at the bottom of a screen. It pads for the home indicator, and toasts stay above it. */
export function ActionBar({ actions }: { actions: Action[] }): ReactElement {
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, 8);
    const handleLayout = useToastClearance();
    return (
        <View
            role="toolbar"
            onLayout={handleLayout}
            className="border-t border-border bg-background px-1 pt-1.5"
            style={{ paddingBottom }}
        >
            <View className="w-full max-w-readable flex-row self-center">
                {actions.map((action) => (
                    <ActionBarButton key={action.label} {...action} />
                ))}
            </View>
        </View>
    );
}
