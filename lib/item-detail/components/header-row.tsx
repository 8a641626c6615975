import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const HEADER_HEIGHT = 56;

/** A row of controls below the status bar that floats above its later siblings. */
export function HeaderRow({ children }: { children: ReactNode }): ReactElement {
    const { top } = useSafeAreaInsets();
    return (
        <View
            pointerEvents="box-none"
            className="absolute inset-x-0 z-20 flex-row items-center justify-between px-3"
            style={{ top, height: HEADER_HEIGHT }}
        >
            {children}
        </View>
    );
}
