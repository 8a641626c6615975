import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClasses } from '@/theme/merge-classes';
import { ReadableColumn } from './readable-column';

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
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <ReadableColumn className={mergeClasses('grow', className)} style={{ paddingBottom }}>
                {children}
            </ReadableColumn>
        </ScrollView>
    );
}
