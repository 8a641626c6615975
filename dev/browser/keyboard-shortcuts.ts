import type { KeyBinding, KeyboardShortcuts } from '@/services/keyboard-shortcuts';

/** Alt counts as the modifier too, since browsers keep Control+N and Command+N to themselves. */
function isMatch({ key, hasModifier }: KeyBinding, event: KeyboardEvent): boolean {
    const code = key.length === 1 ? `Key${key.toUpperCase()}` : key;
    const isModified = event.ctrlKey || event.metaKey || event.altKey;
    return event.code === code && isModified === hasModifier && !event.shiftKey;
}

/** `WindowRow` names the window that has the keyboard. */
export function createBrowserKeyboardShortcuts() {
    let focusedWindowId: string | undefined;
    const keyboardShortcuts: KeyboardShortcuts = {
        subscribe(windowId, bindings, listener) {
            function handleKeyDown(event: KeyboardEvent): void {
                const binding = bindings.find((candidate) => isMatch(candidate, event));
                if (!binding || windowId !== focusedWindowId || event.isComposing) return;
                event.preventDefault();
                if (!event.repeat) listener(binding.name);
            }
            // react-native-web's text input stops the propagation of its key events.
            addEventListener('keydown', handleKeyDown, { capture: true });
            return () => removeEventListener('keydown', handleKeyDown, { capture: true });
        },
    };
    return {
        ...keyboardShortcuts,
        focusWindow(windowId: string | undefined) {
            focusedWindowId = windowId;
        },
    };
}
