import { frameSetting, getFrameLayout } from '@/dev/panel/frame-layout';
import type { WindowManager, WindowProps } from '@/services/window-manager';
import { createObservableState } from '@/utils/observable-state';
import { platformSetting } from './device';

const TABLET_MIN_WIDTH = 700;
const WINDOW_MIN_WIDTH = 320;

export type PreviewWindow = WindowProps & { windowId: string };

function getScreenWidth(): number {
    const viewport = { width: innerWidth, height: innerHeight };
    return getFrameLayout(frameSetting.getValue(), viewport).width;
}

/** Keeps the list of windows that `WindowRow` mounts side by side. */
export function createBrowserWindowManager() {
    const [windows, setWindows] = createObservableState<PreviewWindow[]>([
        { windowId: crypto.randomUUID() },
    ]);
    const windowManager: WindowManager = {
        supportsMultipleWindows: () =>
            platformSetting.getValue() === 'ios' && getScreenWidth() >= TABLET_MIN_WIDTH,
        openWindow({ itemId, onFailure }) {
            const newWindows = [...windows.getState(), { windowId: crypto.randomUUID(), itemId }];
            if (newWindows.length * WINDOW_MIN_WIDTH <= getScreenWidth()) setWindows(newWindows);
            else onFailure(new Error(`The frame has no room for ${newWindows.length} windows`));
        },
    };
    return {
        ...windowManager,
        windows,
        closeWindow: (windowId: string) =>
            setWindows(windows.getState().filter((window) => window.windowId !== windowId)),
    };
}
