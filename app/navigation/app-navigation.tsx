import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { OverlayHost } from '@/components/ui/overlay';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { Paywall } from '@/lib/purchase/components/paywall';
import { OtherAccountDialog } from '@/lib/sync/components/other-account-dialog';
import { AppStack } from './app-stack';

/** One window's screens, and the sheets and dialogs above them. */
export function AppNavigation(): ReactElement {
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
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
            <OverlayHost>
                <AppStack />
                <OtherAccountDialog />
                <Paywall />
            </OverlayHost>
        </NavigationContainer>
    );
}
