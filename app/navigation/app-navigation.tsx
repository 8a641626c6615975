import {
    DarkTheme,
    DefaultTheme,
    type InitialState,
    NavigationContainer,
} from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { OverlayHost } from '@/components/ui/overlay';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { Paywall } from '@/lib/purchase/components/paywall';
import type { RestoreSource } from '@/lib/recovery/replace-database';
import { restoreSourceAtom } from '@/lib/recovery/stores/restore-source-atom';
import { ShortcutDispatcher } from '@/lib/shortcuts/components/shortcut-dispatcher';
import { WindowShortcuts } from '@/lib/shortcuts/components/window-shortcuts';
import { OtherAccountDialog } from '@/lib/sync/components/other-account-dialog';
import type { WindowProps } from '@/services/window-manager';
import { AppStack } from './app-stack';

/** Settings shows the progress of sync, and connects the cloud drive where that is needed. */
const RESTORE_STATES: Record<RestoreSource, InitialState> = {
    cloud: { routes: [{ name: 'Drawer', params: { screen: 'Settings' } }] },
    backup: { routes: [{ name: 'Drawer' }, { name: 'Import' }] },
};

/** A window that opens on an item has the library under it, for the back button. */
function getInitialState(itemId?: string): InitialState | undefined {
    if (!itemId) return undefined;
    return { routes: [{ name: 'Drawer' }, { name: 'ItemDetail', params: { itemId } }] };
}

/** One window's screens, and the sheets and dialogs above them. */
export function AppNavigation({ windowId = 'main', itemId }: WindowProps): ReactElement {
    const restoreSource = useAtomValue(restoreSourceAtom);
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
            initialState={restoreSource ? RESTORE_STATES[restoreSource] : getInitialState(itemId)}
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
