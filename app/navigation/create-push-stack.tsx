import {
    createNavigatorFactory,
    type DefaultNavigatorOptions,
    type ParamListBase,
    type StackActionHelpers,
    StackActions,
    type StackNavigationState,
    StackRouter,
    type StackRouterOptions,
    type TypedNavigator,
    useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';
import { useThemeColors } from '@/hooks/use-theme-colors';

type StackState = StackNavigationState<ParamListBase>;
type NoOptions = Record<string, never>;
type PushStackProps = DefaultNavigatorOptions<
    ParamListBase,
    undefined,
    StackState,
    NoOptions,
    NoOptions,
    unknown
>;

function PushStackNavigator(props: PushStackProps): ReactElement {
    const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder<
        StackState,
        StackRouterOptions,
        StackActionHelpers<ParamListBase>,
        NoOptions,
        NoOptions
    >(StackRouter, props);
    const { background } = useThemeColors();
    const isMotionReduced = useReducedMotion();

    /** Updates the navigation state after the platform closed screens, as a swipe does. */
    function popDismissedScreens(routeKey: string, dismissCount: number): void {
        navigation.dispatch({
            ...StackActions.pop(dismissCount),
            source: routeKey,
            target: state.key,
        });
    }

    return (
        <NavigationContent>
            <ScreenStack style={{ flex: 1 }}>
                {state.routes.map((route, index) => (
                    <ScreenStackItem
                        key={route.key}
                        screenId={route.key}
                        activityState={2}
                        aria-hidden={index !== state.index}
                        style={StyleSheet.absoluteFill}
                        contentStyle={{ backgroundColor: background }}
                        headerConfig={{ hidden: true }}
                        stackAnimation={isMotionReduced ? 'none' : 'default'}
                        // iOS 26 swipes back from anywhere by default, which competes with pagers.
                        fullScreenSwipeEnabled={false}
                        // Android's back button goes through React Navigation, so sheets get it first.
                        nativeBackButtonDismissalEnabled={false}
                        onDismissed={({ nativeEvent }) =>
                            popDismissedScreens(route.key, nativeEvent.dismissCount)
                        }
                    >
                        {descriptors[route.key]?.render()}
                    </ScreenStackItem>
                ))}
            </ScreenStack>
        </NavigationContent>
    );
}

/** Creates a stack navigator with the platform's push transition and swipe back, and no header. */
export function createPushStack<Routes extends ParamListBase>(): TypedNavigator<{
    ParamList: Routes;
    NavigatorID: undefined;
    State: StackNavigationState<Routes>;
    ScreenOptions: NoOptions;
    EventMap: NoOptions;
    NavigationList: Record<keyof Routes, unknown>;
    Navigator: typeof PushStackNavigator;
}> {
    return createNavigatorFactory(PushStackNavigator)();
}
