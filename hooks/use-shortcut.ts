import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import type { ShortcutName } from '@/services/keyboard-shortcuts';

export interface ShortcutHandler {
    name: ShortcutName;
    run(): void;
}

/** This window's enabled handlers, oldest first. */
export const shortcutHandlersAtom = atom<ShortcutHandler[]>([]);

/** A count, because one input's focus event may precede the other's blur event. */
const focusedInputCountAtom = atom(0);
const isTypingAtom = atom((get) => get(focusedInputCountAtom) > 0);

/**
 * Calls `onPress` for a hardware keyboard shortcut while `isEnabled`. The handler that was enabled
 * last takes the press. A screen includes `useIsFocused()` in `isEnabled`, since it stays mounted
 * under a pushed screen.
 */
export function useShortcut(name: ShortcutName, isEnabled: boolean, onPress: () => void): void {
    const setHandlers = useSetAtom(shortcutHandlersAtom);
    const handlePress = useEffectEvent(onPress);

    useEffect(() => {
        if (!isEnabled) return;
        const handler = { name, run: () => handlePress() };
        setHandlers((handlers) => [...handlers, handler]);
        return () => setHandlers((handlers) => handlers.filter((other) => other !== handler));
    }, [isEnabled, name, setHandlers]);
}

/** Suspends the shortcuts whose keys edit text while `isFocused`. */
export function useInputFocusReport(isFocused: boolean): void {
    const setFocusedInputCount = useSetAtom(focusedInputCountAtom);
    useEffect(() => {
        if (!isFocused) return;
        setFocusedInputCount((count) => count + 1);
        return () => setFocusedInputCount((count) => count - 1);
    }, [isFocused, setFocusedInputCount]);
}

/** Whether a text input of this window has the focus. */
export function useIsTyping(): boolean {
    return useAtomValue(isTypingAtom);
}
