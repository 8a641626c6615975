import { StatusBar } from 'expo-status-bar';
import { Provider as JotaiProvider, useAtom } from 'jotai';
import { type ReactElement, type ReactNode, use, useMemo, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { windowSizeAtom } from '@/hooks/use-window-size';
import { chooseLanguageTag, createI18n } from '@/locales/create-i18n';
import type { Device } from '@/services/device';

interface ParentProps {
    children: ReactNode;
}

/** Measures the safe area, unless the component that mounts the app already provides it. */
function SafeAreaRoot({ children }: ParentProps): ReactNode {
    return use(SafeAreaInsetsContext) ? children : <SafeAreaProvider>{children}</SafeAreaProvider>;
}

/** Mounts `children` after the first layout, so that no screen sees a window width of 0. */
function MeasuredWindow({ children }: ParentProps): ReactElement {
    const [windowSize, setWindowSize] = useAtom(windowSizeAtom);
    return (
        <View
            testID="window"
            className="flex-1 overflow-hidden bg-background"
            onLayout={({ nativeEvent: { layout } }) => {
                if (layout.width > 0) {
                    setWindowSize({ width: layout.width, height: layout.height });
                }
            }}
        >
            {windowSize.width > 0 && children}
        </View>
    );
}

/** What each window has of its own: UI state, size, gestures, keyboard and safe area. */
export function WindowRoot({ device, children }: ParentProps & { device: Device }): ReactElement {
    const languageTag = useSyncExternalStore(device.subscribeToLanguages, () =>
        chooseLanguageTag(device.getLanguageTags())
    );
    const i18n = useMemo(() => createI18n([languageTag]), [languageTag]);
    return (
        <JotaiProvider>
            <I18nextProvider i18n={i18n}>
                <GestureHandlerRootView style={{ flex: 1 }}>
                    <SafeAreaRoot>
                        <KeyboardProvider>
                            <StatusBar style="auto" />
                            <MeasuredWindow>{children}</MeasuredWindow>
                        </KeyboardProvider>
                    </SafeAreaRoot>
                </GestureHandlerRootView>
            </I18nextProvider>
        </JotaiProvider>
    );
}
