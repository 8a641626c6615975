import type { Clock } from '@/services/clock';
import type { FileStore } from '@/services/file-store';
import type { CloudFile, SyncStore } from '@/services/sync-store';
import { assertCloudFileName } from '@/utils/cloud-file-name';
import { systemClock } from '@/utils/system-clock';
import { addFaultInjection, type FaultInjectingSyncStore } from './sync-store-faults';

type Collection = 'changeFiles' | 'mediaFiles';

/** One account's drive. Tests edit the maps directly to corrupt, remove or redeliver a file. */
export interface FakeCloud extends Readonly<Record<Collection, Map<string, Uint8Array>>> {
    readonly accountId: string;
    deleteAllFiles(): void;
}

export interface FakeSyncStore extends FaultInjectingSyncStore {
    getCloud(): FakeCloud;
    /** Signs this device in to the account of `cloud`. Held uploads are lost. */
    setCloud(cloud: FakeCloud): void;
    /** Keeps later uploads on this device, listed with `isUploaded: false`. */
    holdUploads(): void;
    /** Moves the held uploads to the cloud and stops holding. */
    confirmUploads(): void;
    /** File names that have not reached this device: neither listed nor readable. */
    readonly hiddenNames: Set<string>;
    /** File names that this device lists but has not downloaded. */
    readonly placeholderNames: Set<string>;
}

export interface FakeSyncStoreOptions {
    fileStore: FileStore;
    /** Devices that share one cloud sync with each other. */
    cloud?: FakeCloud;
    clock?: Clock;
    provider?: SyncStore['provider'];
}

export function createFakeCloud(accountId = 'first-account'): FakeCloud {
    const changeFiles = new Map<string, Uint8Array>();
    const mediaFiles = new Map<string, Uint8Array>();
    return {
        accountId,
        changeFiles,
        mediaFiles,
        deleteAllFiles() {
            changeFiles.clear();
            mediaFiles.clear();
        },
    };
}

/** Creates one device's view of an in-memory cloud. */
export function createFakeSyncStore(options: FakeSyncStoreOptions): FakeSyncStore {
    const { fileStore, clock = systemClock, provider = 'icloud' } = options;
    const hiddenNames = new Set<string>();
    const placeholderNames = new Set<string>();
    const heldUploads = createFakeCloud();
    let cloud = options.cloud ?? createFakeCloud();
    let isHoldingUploads = false;

    async function listFiles(collection: Collection): Promise<CloudFile[]> {
        const names = new Set([...cloud[collection].keys(), ...heldUploads[collection].keys()]);
        return [...names]
            .filter((name) => !hiddenNames.has(name))
            .map((name) => ({ name, isUploaded: cloud[collection].has(name) }));
    }

    async function readFile(collection: Collection, name: string): Promise<Uint8Array | null> {
        if (hiddenNames.has(name) || placeholderNames.has(name)) return null;
        const bytes = cloud[collection].get(name) ?? heldUploads[collection].get(name);
        return bytes ? Uint8Array.from(bytes) : null;
    }

    async function writeFile(
        collection: Collection,
        name: string,
        bytes: Uint8Array
    ): Promise<void> {
        assertCloudFileName(name);
        (isHoldingUploads ? heldUploads : cloud)[collection].set(name, Uint8Array.from(bytes));
    }

    async function deleteFile(collection: Collection, name: string): Promise<void> {
        heldUploads[collection].delete(name);
        cloud[collection].delete(name);
    }

    const store: SyncStore = {
        provider,
        getStatus: async () => ({ state: 'available', accountId: cloud.accountId }),
        connectAccount: () => store.getStatus(),
        listChangeFiles: () => listFiles('changeFiles'),
        pushChanges: (name, bytes) => writeFile('changeFiles', name, bytes),
        pullChanges: (name) => readFile('changeFiles', name),
        deleteChangeFile: (name) => deleteFile('changeFiles', name),
        listMediaFiles: () => listFiles('mediaFiles'),
        async uploadMediaFile(name, path) {
            await writeFile('mediaFiles', name, await fileStore.readBytes(path));
        },
        async downloadMediaFile(name, path) {
            const bytes = await readFile('mediaFiles', name);
            if (bytes) await fileStore.writeBytes(path, bytes);
            return bytes !== null;
        },
        deleteMediaFile: (name) => deleteFile('mediaFiles', name),
    };

    return {
        ...addFaultInjection(store, clock),
        hiddenNames,
        placeholderNames,
        getCloud: () => cloud,
        setCloud(nextCloud) {
            cloud = nextCloud;
            heldUploads.deleteAllFiles();
        },
        holdUploads() {
            isHoldingUploads = true;
        },
        confirmUploads() {
            for (const [name, bytes] of heldUploads.changeFiles) cloud.changeFiles.set(name, bytes);
            for (const [name, bytes] of heldUploads.mediaFiles) cloud.mediaFiles.set(name, bytes);
            heldUploads.deleteAllFiles();
            isHoldingUploads = false;
        },
    };
}
