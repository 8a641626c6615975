import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useShortcut } from './use-shortcut';

/**
 * Calls `onBack` for Android's back button and the Escape key while `isEnabled`, with the
 * precedence of `useShortcut`.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
    useShortcut('escape', isEnabled, onBack);
    const handleBackPress = useEffectEvent(() => {
        onBack();
        return true;
    });

    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'android') {
            return;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
            handleBackPress()
        );
        return () => subscription.remove();
    }, [isEnabled]);
}
