import type { AppLifecycle } from '@/services/app-lifecycle';
import { createEmitter } from '@/utils/emitter';

export interface BrowserAppLifecycle extends AppLifecycle {
    /** Reports a trip to the background and back, as after a visit to the system's settings. */
    reenterForeground(): void;
}

/** The app is in the foreground while its tab is visible. */
export function createBrowserAppLifecycle(): BrowserAppLifecycle {
    const changes = createEmitter<boolean>();
    document.addEventListener('visibilitychange', () => changes.emit(!document.hidden));
    return {
        isForeground: () => !document.hidden,
        subscribe: changes.subscribe,
        reenterForeground() {
            changes.emit(false);
            changes.emit(true);
        },
    };
}
