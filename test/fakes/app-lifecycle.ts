import type { AppLifecycle } from '@/services/app-lifecycle';
import { createEmitter } from '@/utils/emitter';

export interface FakeAppLifecycle extends AppLifecycle {
    setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
    let isForeground = true;
    const changes = createEmitter<boolean>();
    return {
        isForeground: () => isForeground,
        subscribe: changes.subscribe,
        setForeground(value) {
            isForeground = value;
            changes.emit(value);
        },
    };
}
