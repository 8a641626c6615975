import type { Unsubscribe } from './subscription';

export type ShortcutName =
    'search' | 'add' | 'newWindow' | 'previousItem' | 'nextItem' | 'archive' | 'delete' | 'escape';

/** Spelled as the DOM's `KeyboardEvent.key`. The native modules map each one that is no letter. */
export type Key = 'd' | 'e' | 'f' | 'n' | 'ArrowLeft' | 'ArrowRight' | 'Backspace' | 'Escape';

export interface KeyBinding {
    name: ShortcutName;
    /** Shown in iPadOS's list of shortcuts. */
    title: string;
    key: Key;
    /** Command on Apple devices, Control on Android. */
    hasModifier: boolean;
}

export interface KeyboardShortcuts {
    /**
     * Reports `bindings` while the window has the keyboard; all other keys keep their usual effect.
     * A window has one subscription at a time.
     */
    subscribe(
        windowId: string,
        bindings: KeyBinding[],
        listener: (name: ShortcutName) => void
    ): Unsubscribe;
}
