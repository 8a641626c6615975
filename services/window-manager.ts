/** The props with which the platform mounts the root component in a window. */
export interface WindowProps {
    /** Absent on Android, which has one window. */
    windowId?: string;
    /** The item that the window opens on. */
    itemId?: string;
}

export interface WindowRequest {
    /** Without it, the window opens on the library. */
    itemId?: string;
    onFailure(error: unknown): void;
}

export interface WindowManager {
    supportsMultipleWindows(): boolean;
    openWindow(request: WindowRequest): void;
}
