import { useIsFocused } from '@react-navigation/native';
import { atom, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const bottomBarsAtom = atom<{ height: number }[]>([]);

/** The height of the tallest bar at the bottom of the focused screen, or 0. */
export const bottomBarHeightAtom = atom((get) =>
    Math.max(0, ...get(bottomBarsAtom).map((bar) => bar.height))
);

/** Keeps toasts above a bar at the bottom of a screen. Returns the bar's `onLayout` handler. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
    const setBottomBars = useSetAtom(bottomBarsAtom);
    const isFocused = useIsFocused();
    const [height, setHeight] = useState(0);

    useEffect(() => {
        if (!isFocused) {
            return;
        }
        const bar = { height };
        setBottomBars((bars) => [...bars, bar]);
        return () => setBottomBars((bars) => bars.filter((otherBar) => otherBar !== bar));
    }, [height, isFocused, setBottomBars]);

    return (event) => setHeight(event.nativeEvent.layout.height);
}
