import { type ComponentType, type ReactElement, useEffect, useSyncExternalStore } from 'react';
import type { BrowserServices } from '@/dev/browser/browser-services';
import type { WindowProps } from '@/services/window-manager';

interface WindowRowProps {
    services: BrowserServices;
    App: ComponentType<WindowProps>;
}

/** One app root per window, side by side. The newest or last touched window has the keyboard. */
export function WindowRow({ services, App }: WindowRowProps): ReactElement {
    const { windowManager, keyboardShortcuts } = services;
    const windows = useSyncExternalStore(
        windowManager.windows.subscribe,
        windowManager.windows.getState
    );
    useEffect(
        () => keyboardShortcuts.focusWindow(windows.at(-1)?.windowId),
        [keyboardShortcuts, windows]
    );

    return (
        <div className="window-row">
            {windows.map((windowProps, index) => (
                <section
                    key={windowProps.windowId}
                    aria-label={`Window ${index + 1}`}
                    className="app-window"
                    onPointerDownCapture={() => keyboardShortcuts.focusWindow(windowProps.windowId)}
                    onFocusCapture={() => keyboardShortcuts.focusWindow(windowProps.windowId)}
                >
                    <App {...windowProps} />
                    {windows.length > 1 && (
                        <button
                            type="button"
                            className="window-close-button"
                            onClick={() => windowManager.closeWindow(windowProps.windowId)}
                        >
                            Close window
                        </button>
                    )}
                </section>
            ))}
        </div>
    );
}
