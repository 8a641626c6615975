import { atom, useAtomValue } from 'jotai';
import {
    SCREEN_MARGIN,
    SIDEBAR_WIDTH,
    WIDE_SCREEN_MARGIN,
    WIDE_WINDOW_MIN_WIDTH,
} from '@/theme/layout';

/** Set from the root view's layout. `Dimensions` would report the first window in every window. */
export const windowSizeAtom = atom({ width: 0, height: 0 });

const windowWidthAtom = atom((get) => get(windowSizeAtom).width);
const windowHeightAtom = atom((get) => get(windowSizeAtom).height);
const isWideWindowAtom = atom((get) => get(windowWidthAtom) >= WIDE_WINDOW_MIN_WIDTH);

export function useWindowWidth(): number {
    return useAtomValue(windowWidthAtom);
}

export function useWindowHeight(): number {
    return useAtomValue(windowHeightAtom);
}

/** Whether the window is wide enough for the permanent sidebar and side-by-side layouts. */
export function useIsWideWindow(): boolean {
    return useAtomValue(isWideWindowAtom);
}

/** The width of a drawer screen: the window without the permanent sidebar. */
export function useDrawerScreenWidth(): number {
    const sidebarWidth = useIsWideWindow() ? SIDEBAR_WIDTH : 0;
    return useWindowWidth() - sidebarWidth;
}

/** The horizontal margin of a screen's header and content. */
export function useScreenMargin(): number {
    return useIsWideWindow() ? WIDE_SCREEN_MARGIN : SCREEN_MARGIN;
}
