import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Calls `onBack` for Android's back button while `isEnabled`. The handler that was enabled last
 * takes the press. A screen includes `useIsFocused()` in `isEnabled`, since it stays mounted
 * under a pushed screen.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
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
