import type { FileStore } from '@/services/file-store';
import type { ShareInbox } from '@/services/share-inbox';
import { createEmitter } from '@/utils/emitter';

export interface FakeShareInbox extends ShareInbox {
    /** Tells a running app about a new entry, as the share sheet does. */
    notifySubscribers(): void;
}

export function createFakeShareInbox(files: FileStore): FakeShareInbox {
    const entries = createEmitter();
    return { files, subscribe: entries.subscribe, notifySubscribers: () => entries.emit() };
}
