import {
    type DrawerContentComponentProps,
    getDrawerStatusFromState,
} from '@react-navigation/drawer';
import Calendar from 'lucide-react-native/icons/calendar';
import Folder from 'lucide-react-native/icons/folder';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorPicker } from '@/components/ui/color-picker';
import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import type { DrawerRoutes, LibraryParams } from '@/hooks/use-app-navigation';
import { useLibraryCounts } from '@/hooks/use-library-counts';
import { useIsWideWindow } from '@/hooks/use-window-size';
import { SyncStatusLine } from '@/lib/sync/components/sync-status-line';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { DrawerRow } from './drawer-row';
import { DrawerSection } from './drawer-section';
import { DrawerTopics } from './drawer-topics';

const DESTINATIONS = [
    { routeName: 'Library', labelKey: 'screens.library', icon: LayoutDashboard },
    { routeName: 'Topics', labelKey: 'screens.topics', icon: Folder },
    { routeName: 'Calendar', labelKey: 'screens.calendar', icon: Calendar },
    { routeName: 'Trash', labelKey: 'screens.trash', icon: Trash },
    { routeName: 'Settings', labelKey: 'screens.settings', icon: Settings },
] as const;

export function DrawerContent({ state, navigation }: DrawerContentComponentProps): ReactElement {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isVisible = useIsWideWindow() || getDrawerStatusFromState(state) === 'open';
    const counts = useLibraryCounts();
    const itemCounts: Partial<Record<keyof DrawerRoutes, number>> = {
        Library: counts?.libraryCount,
        Trash: counts?.trashCount,
    };
    const route = state.routes[state.index];
    const libraryParams: LibraryParams = (route?.name === 'Library' && route.params) || {};
    const isLibraryFiltered = Boolean(libraryParams.topicId ?? libraryParams.color);

    function openRoute(routeName: keyof DrawerRoutes, params: LibraryParams = {}): void {
        navigation.navigate(routeName, params);
        navigation.closeDrawer();
    }

    return (
        <View
            role="navigation"
            aria-hidden={!isVisible}
            className="flex-1"
            style={{
                paddingTop: insets.top,
                paddingBottom: Math.max(insets.bottom, 12),
                paddingLeft: insets.left,
            }}
        >
            <ScrollView contentContainerClassName="px-3 pb-4" showsVerticalScrollIndicator={false}>
                <View className="mb-1 min-h-[60px] flex-row items-center gap-2.5 px-2.5">
                    <Logo size={32} />
                    <Text variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                        {t('appName')}
                    </Text>
                </View>
                {DESTINATIONS.map(({ routeName, labelKey, icon }) => {
                    const isSelected = routeName === route?.name && !isLibraryFiltered;
                    return (
                        <DrawerRow
                            key={routeName}
                            label={t(labelKey)}
                            start={
                                <Icon icon={icon} color={isSelected ? 'accent' : 'foreground'} />
                            }
                            itemCount={itemCounts[routeName]}
                            isSelected={isSelected}
                            onPress={() => openRoute(routeName)}
                        />
                    );
                })}
                <DrawerSection title={t('drawer.colors')}>
                    <ColorPicker
                        value={libraryParams.color ?? null}
                        onValueChange={(color) => openRoute('Library', color ? { color } : {})}
                        className="-mt-1 px-[3px]"
                    />
                </DrawerSection>
                <DrawerTopics
                    selectedTopicId={libraryParams.topicId}
                    onTopicPress={(topicId) => openRoute('Library', { topicId })}
                />
            </ScrollView>
            <SyncStatusLine onPress={() => openRoute('Settings')} />
        </View>
    );
}
