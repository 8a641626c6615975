import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface AboveBottomBarProps {
    hasBar?: boolean;
    children: ReactNode;
}

/** Gives `children` no bottom inset, for content above a bar that pads for it. */
export function AboveBottomBar({ children, hasBar = true }: AboveBottomBarProps): ReactElement {
    const insets = useSafeAreaInsets();
    const contentInsets = useMemo(
        () => (hasBar ? { ...insets, bottom: 0 } : insets),
        [hasBar, insets]
    );
    return <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>;
}
