import type { KeyboardShortcutsModule } from '@/modules/keyboard-shortcuts/keyboard-shortcuts-module';
import type { KeyBinding, KeyboardShortcuts } from '@/services/keyboard-shortcuts';
import { logError } from '@/utils/log-error';

export function createKeyboardShortcuts(nativeModule: KeyboardShortcutsModule): KeyboardShortcuts {
    function setKeyBindings(windowId: string, bindings: KeyBinding[]): void {
        nativeModule
            .setKeyBindings(windowId, bindings)
            .catch((error: unknown) => logError(`Binding keys in window ${windowId}`, error));
    }

    return {
        subscribe(windowId, bindings, listener) {
            const subscription = nativeModule.addListener('onShortcut', (event) => {
                if (event.windowId === windowId) listener(event.name);
            });
            setKeyBindings(windowId, bindings);
            return () => {
                subscription.remove();
                setKeyBindings(windowId, []);
            };
        },
    };
}
