import type { DrawerNavigationProp } from '@react-navigation/drawer';
import {
    type CompositeNavigationProp,
    type NavigationProp,
    type NavigatorScreenParams,
    type RouteProp,
    type StackActionHelpers,
    StackActions,
    useNavigation,
    useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { ItemFilter } from '@/stores/db/item-lists';
import type { ItemColor } from '@/utils/item-colors';

export interface LibraryParams {
    topicId?: string;
    tagKey?: string;
    color?: ItemColor;
    query?: string;
    /** Starts with the archive shown. */
    isArchived?: boolean;
}

export type DrawerRoutes = {
    Library: LibraryParams | undefined;
    Topics: undefined;
    Calendar: undefined;
    Trash: undefined;
    Settings: undefined;
};

export type StackRoutes = {
    Drawer: NavigatorScreenParams<DrawerRoutes> | undefined;
    /** `filter` selects the items that a swipe moves between. */
    ItemDetail: { itemId: string; filter?: ItemFilter };
    Reader: { itemId: string };
    Privacy: undefined;
    Import: undefined;
    Export: undefined;
};

type AppRoutes = DrawerRoutes & StackRoutes;

/** A pushed screen cannot `navigate` to a drawer route by its name; it uses `useOpenLibrary`. */
export type AppNavigation = CompositeNavigationProp<
    DrawerNavigationProp<DrawerRoutes>,
    NavigationProp<StackRoutes> & StackActionHelpers<StackRoutes>
>;

export function useAppNavigation(): AppNavigation {
    return useNavigation<AppNavigation>();
}

/** The params of the screen that the caller is rendered in. */
export function useRouteParams<RouteName extends keyof AppRoutes>(): AppRoutes[RouteName] {
    return useRoute<RouteProp<AppRoutes, RouteName>>().params as AppRoutes[RouteName];
}

/** Returns a function that closes all pushed screens and shows the library with `params`. */
export function useOpenLibrary(): (params?: LibraryParams) => void {
    const navigation = useNavigation();
    return useCallback(
        (params = {}) =>
            navigation.dispatch(StackActions.popTo('Drawer', { screen: 'Library', params })),
        [navigation]
    );
}
