import { z } from 'zod';
import type { Clock } from '@/services/clock';
import type { FileStore } from '@/services/file-store';
import type { CloudFile, SyncStore, SyncStoreStatus } from '@/services/sync-store';
import { addFaultInjection } from '@/test/fakes/sync-store-faults';
import { assertCloudFileName } from '@/utils/cloud-file-name';
import { platformSetting } from './device';
import { networkSetting } from './network-monitor';
import { createUrlSetting } from './url-setting';

const SLOW_CALL_DELAY_MS = 3000;

export const cloudSetting = createUrlSetting(
    'cloud',
    z.enum(['available', 'slow', 'unreachable', 'refused', 'signedOut', 'storageFull']),
    'available'
);
export const cloudAccountSetting = createUrlSetting('cloudAccount', z.string(), 'first');

type Collection = 'changes' | 'media';

/** Cache Storage is shared by all tabs, so two tabs sync as two devices. */
function openCollection(collection: Collection): Promise<Cache> {
    return caches.open(`cloud:${cloudAccountSetting.getValue()}:${collection}`);
}

async function listFiles(collection: Collection): Promise<CloudFile[]> {
    const requests = await (await openCollection(collection)).keys();
    return requests.map(({ url }) => ({ name: new URL(url).pathname.slice(1), isUploaded: true }));
}

async function readFile(collection: Collection, name: string): Promise<Uint8Array | null> {
    const response = await (await openCollection(collection)).match(`/${name}`);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
}

async function writeFile(collection: Collection, name: string, bytes: Uint8Array): Promise<void> {
    assertCloudFileName(name);
    await (await openCollection(collection)).put(`/${name}`, new Response(new Uint8Array(bytes)));
}

async function deleteFile(collection: Collection, name: string): Promise<void> {
    await (await openCollection(collection)).delete(`/${name}`);
}

async function getStatus(): Promise<SyncStoreStatus> {
    return { state: 'available', accountId: cloudAccountSetting.getValue() };
}

/** Deletes the files of every account. */
export async function eraseCloud(): Promise<void> {
    for (const cacheName of await caches.keys()) await caches.delete(cacheName);
}

export function createBrowserSyncStore(fileStore: FileStore, clock: Clock): SyncStore {
    const store = addFaultInjection(
        {
            provider: platformSetting.getValue() === 'ios' ? 'icloud' : 'googleDrive',
            getStatus,
            connectAccount: getStatus,
            listChangeFiles: () => listFiles('changes'),
            pushChanges: (name, bytes) => writeFile('changes', name, bytes),
            pullChanges: (name) => readFile('changes', name),
            deleteChangeFile: (name) => deleteFile('changes', name),
            listMediaFiles: () => listFiles('media'),
            uploadMediaFile: async (name, path) =>
                writeFile('media', name, await fileStore.readBytes(path)),
            async downloadMediaFile(name, path) {
                const bytes = await readFile('media', name);
                if (bytes) await fileStore.writeBytes(path, bytes);
                return bytes !== null;
            },
            deleteMediaFile: (name) => deleteFile('media', name),
        },
        clock
    );

    function applySettings(): void {
        const state =
            networkSetting.getValue() === 'offline' ? 'unreachable' : cloudSetting.getValue();
        store.setDelay(state === 'slow' ? SLOW_CALL_DELAY_MS : 0);
        store.setFault(state === 'available' || state === 'slow' ? null : state);
    }
    applySettings();
    cloudSetting.subscribe(applySettings);
    networkSetting.subscribe(applySettings);

    return {
        ...store,
        connectAccount() {
            if (cloudSetting.getValue() === 'signedOut') cloudSetting.setValue('available');
            return store.getStatus();
        },
    };
}
