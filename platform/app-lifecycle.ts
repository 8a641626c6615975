import { AppState } from 'react-native';
import type { AppLifecycle } from '@/services/app-lifecycle';
import { createEmitter } from '@/utils/emitter';

/** iOS's `inactive` state (Control Center, a system prompt) counts as foreground. */
export function createAppLifecycle(): AppLifecycle {
    const changes = createEmitter<boolean>();
    let isForeground = AppState.currentState !== 'background';

    AppState.addEventListener('change', (appState) => {
        const wasForeground = isForeground;
        isForeground = appState !== 'background';
        if (isForeground !== wasForeground) changes.emit(isForeground);
    });
    return { isForeground: () => isForeground, subscribe: changes.subscribe };
}
