import type { ShareInbox } from '@/services/share-inbox';
import { createEmitter } from '@/utils/emitter';
import { type BrowserFileStore, openBrowserFileStore } from './file-store';

export interface BrowserShareInbox extends ShareInbox {
    readonly files: BrowserFileStore;
    notifyEntryAdded(): void;
}

export async function openBrowserShareInbox(name: string): Promise<BrowserShareInbox> {
    const { subscribe, emit } = createEmitter();
    return { files: await openBrowserFileStore(name), subscribe, notifyEntryAdded: emit };
}
