import type { KeyBinding, KeyboardShortcuts, ShortcutName } from '@/services/keyboard-shortcuts';

interface Subscription {
    bindings: KeyBinding[];
    listener(name: ShortcutName): void;
}

export function createFakeKeyboardShortcuts() {
    const subscriptions = new Map<string, Subscription>();
    const keyboardShortcuts: KeyboardShortcuts = {
        subscribe(windowId, bindings, listener) {
            subscriptions.set(windowId, { bindings, listener });
            return () => void subscriptions.delete(windowId);
        },
    };
    return {
        ...keyboardShortcuts,
        /** Returns whether the app took the key press. */
        pressKey(windowId: string, key: string, hasModifier: boolean): boolean {
            const subscription = subscriptions.get(windowId);
            const binding = subscription?.bindings.find(
                (candidate) => candidate.key === key && candidate.hasModifier === hasModifier
            );
            if (binding) subscription?.listener(binding.name);
            return binding !== undefined;
        },
    };
}
