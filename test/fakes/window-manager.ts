import type { WindowManager, WindowRequest } from '@/services/window-manager';

/** Starts as a phone, which has one window. It records requests; the test mounts the window. */
export function createFakeWindowManager() {
    const requests: WindowRequest[] = [];
    let isSupported = false;
    const windowManager: WindowManager = {
        supportsMultipleWindows: () => isSupported,
        openWindow: (request) => void requests.push(request),
    };
    return {
        ...windowManager,
        requests,
        enableMultipleWindows() {
            isSupported = true;
        },
    };
}
