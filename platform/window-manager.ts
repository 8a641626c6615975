import { Platform } from 'react-native';
import { getWindowManagerModule } from '@/modules/window-manager/window-manager-module';
import type { WindowManager } from '@/services/window-manager';

export function createWindowManager(): WindowManager {
    let failureSubscription: { remove(): void } | undefined;
    return {
        // A Mac runs the iPad app. In a development build, each new window would restart Expo's
        // launcher, of which there is one per process.
        supportsMultipleWindows: () => Platform.OS === 'ios' && Platform.isPad && !__DEV__,
        openWindow({ itemId, onFailure }) {
            const nativeModule = getWindowManagerModule();
            // A failure event does not name its request, so it counts for the latest one.
            failureSubscription?.remove();
            failureSubscription = nativeModule.addListener('onOpenFailure', ({ message }) =>
                onFailure(new Error(message))
            );
            nativeModule.openWindow(itemId ?? null).catch(onFailure);
        },
    };
}
