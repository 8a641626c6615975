import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DrawerContent } from '@/app/drawer/drawer-content';
import type { DrawerRoutes } from '@/hooks/use-app-navigation';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { useIsWideWindow } from '@/hooks/use-window-size';
import { CalendarScreen } from '@/lib/calendar/screens/calendar-screen';
import { LibraryScreen } from '@/lib/library/screens/library-screen';
import { SettingsScreen } from '@/lib/settings/screens/settings-screen';
import { TopicsScreen } from '@/lib/topics/screens/topics-screen';
import { TrashScreen } from '@/lib/trash/screens/trash-screen';
import { DRAWER_WIDTH, SIDEBAR_WIDTH } from '@/theme/layout';

const Drawer = createDrawerNavigator<DrawerRoutes>();

export function AppDrawer(): ReactElement {
    const { t } = useTranslation();
    const colors = useThemeColors();
    const isWideWindow = useIsWideWindow();
    return (
        <Drawer.Navigator
            drawerContent={(props) => <DrawerContent {...props} />}
            screenOptions={{
                headerShown: false,
                drawerType: isWideWindow ? 'permanent' : 'front',
                drawerStyle: {
                    width: isWideWindow ? SIDEBAR_WIDTH : DRAWER_WIDTH,
                    // In dark mode the scrim alone does not set the drawer off from the screen.
                    borderEndWidth: 1,
                    borderEndColor: colors.border,
                    borderTopRightRadius: 0,
                    borderBottomRightRadius: 0,
                },
                overlayAccessibilityLabel: t('actions.closeMenu'),
            }}
        >
            <Drawer.Screen name="Library" component={LibraryScreen} />
            <Drawer.Screen name="Topics" component={TopicsScreen} />
            <Drawer.Screen name="Calendar" component={CalendarScreen} />
            <Drawer.Screen name="Trash" component={TrashScreen} />
            <Drawer.Screen name="Settings" component={SettingsScreen} />
        </Drawer.Navigator>
    );
}
