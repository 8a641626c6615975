import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DrawerContent } from '@/app/drawer/drawer-content';
import type { DrawerRoutes } from '@/hooks/use-app-navigation';
import { useIsWideWindow } from '@/hooks/use-window-size';
import { LibraryScreen } from '@/lib/library/screens/library-screen';
import { SettingsScreen } from '@/lib/settings/screens/settings-screen';
import { DRAWER_WIDTH, SIDEBAR_WIDTH } from '@/theme/layout';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const DRAWER_STYLE = { width: DRAWER_WIDTH, borderTopRightRadius: 0, borderBottomRightRadius: 0 };
const SIDEBAR_STYLE = { width: SIDEBAR_WIDTH };

export function AppDrawer(): ReactElement {
    const { t } = useTranslation();
    const isWideWindow = useIsWideWindow();
    return (
        <Drawer.Navigator
            drawerContent={(props) => <DrawerContent {...props} />}
            screenOptions={{
                headerShown: false,
                drawerType: isWideWindow ? 'permanent' : 'front',
                drawerStyle: isWideWindow ? SIDEBAR_STYLE : DRAWER_STYLE,
                overlayAccessibilityLabel: t('actions.closeMenu'),
            }}
        >
            <Drawer.Screen name="Library" component={LibraryScreen} />
            <Drawer.Screen name="Settings" component={SettingsScreen} />
        </Drawer.Navigator>
    );
}
