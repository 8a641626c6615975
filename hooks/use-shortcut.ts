import { atom, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import type { ShortcutName } from '@/services/keyboard-shortcuts';

interface ShortcutHandler {
    name: ShortcutName;
    run(): void;
}

/** This window's enabled handlers, oldest first. */
export const shortcutHandlersAtom = atom<ShortcutHandler[]>([]);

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
