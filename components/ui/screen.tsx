import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenMargin } from '@/hooks/use-window-size';
import { mergeClasses } from '@/theme/merge-classes';

interface ScreenProps {
    className?: string;
    children: ReactNode;
}

/** A screen's root, clear of the status bar and side cutouts. Its content pads the bottom. */
export function Screen({ className, children }: ScreenProps): ReactElement {
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View
            className={mergeClasses('flex-1 bg-background', className)}
            // Cutouts are physical, so these insets do not follow the reading direction.
            style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
            {children}
        </View>
    );
}

/** Scrolling content at a readable width, with the screen margin and the bottom inset. */
export function ScreenScrollView({ className, children }: ScreenProps): ReactElement {
    const paddingBottom = useSafeAreaInsets().bottom + 24;
    const paddingHorizontal = useScreenMargin();
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <View
                className={mergeClasses('w-full max-w-readable grow self-center', className)}
                style={{ paddingBottom, paddingHorizontal }}
            >
                {children}
            </View>
        </ScrollView>
    );
}
