import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

/** A count, because one input's focus event may precede the other's blur event. */
const focusedInputCountAtom = atom(0);
const isTypingAtom = atom((get) => get(focusedInputCountAtom) > 0);

/** Makes `useIsTyping` return true while `isFocused`. */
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
