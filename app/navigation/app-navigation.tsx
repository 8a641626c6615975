import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { OverlayHost } from '@/components/ui/overlay';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { Paywall } from '@/lib/purchase/components/paywall';
import { ShortcutDispatcher } from '@/lib/shortcuts/components/shortcut-dispatcher';
import { WindowShortcuts } from '@/lib/shortcuts/components/window-shortcuts';
import { OtherAccountDialog } from '@/lib/sync/components/other-account-dialog';
import type { WindowProps } from '@/services/window-manager';
import { AppStack } from './app-stack';
import { useInitialState } from './initial-state';

/** One window's screens, and the sheets and dialogs above them. */
export function AppNavigation({ windowId = 'main', itemId }: WindowProps): ReactElement {
    const initialState = useInitialState(itemId);
    const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
    const { background, border } = useThemeColors();
    const theme = useMemo(
        () => ({
            ...baseTheme,
            colors: { ...baseTheme.colors, background, card: background, border },
        }),
        [baseTheme, background, border]
    );

    return (
        <NavigationContainer
            theme={theme}
            initialState={initialState}
            documentTitle={{ enabled: false }}
        >
            <OverlayHost>
                <AppStack />
                <OtherAccountDialog />
                <Paywall />
            </OverlayHost>
            <WindowShortcuts />
            <ShortcutDispatcher windowId={windowId} />
        </NavigationContainer>
    );
}
