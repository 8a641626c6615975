import type { IcloudDriveModule } from '@/modules/icloud-drive/icloud-drive-module';
import type { Clock } from '@/services/clock';
import type { FileStore } from '@/services/file-store';
import type { CloudFile, SyncStore, SyncStoreStatus } from '@/services/sync-store';
import { assertCloudFileName, isCloudFileName } from '@/utils/cloud-file-name';
import { getErrorCode } from '@/utils/error-code';
import { SyncStoreError } from '@/utils/sync-store-error';
import { waitForDelay } from '@/utils/wait-for-delay';

/** How long after a listing `pullChanges` waits for the downloads that the listing started. */
export const DOWNLOAD_TIMEOUT_MS = 10_000;
const DOWNLOAD_POLL_INTERVAL_MS = 250;

/** A collection is a name prefix, since two devices could each create a directory for it. */
type Prefix = 'changes.' | 'media.';

export interface IcloudSyncStoreOptions {
    icloudDrive: IcloudDriveModule;
    fileStore: FileStore;
    clock: Clock;
}

/**
 * Creates a store in the app's iCloud Drive container. Calls work on the local replica, which the
 * system uploads later, so a full account shows in a listing and fails the uploads that follow it.
 */
export function createIcloudSyncStore(options: IcloudSyncStoreOptions): SyncStore {
    const { icloudDrive, fileStore, clock } = options;
    const isOverQuota = { 'changes.': false, 'media.': false };
    let downloadingNames = new Set<string>();
    let downloadDeadline = 0;

    async function getStatus(): Promise<SyncStoreStatus> {
        try {
            const accountId = await icloudDrive.getAccountId();
            return accountId ? { state: 'available', accountId } : { state: 'signedOut' };
        } catch {
            return { state: 'unreachable' };
        }
    }

    async function listFiles(prefix: Prefix): Promise<(CloudFile & { isDownloaded: boolean })[]> {
        const files = await icloudDrive.listFiles(prefix).catch(throwSyncStoreError);
        isOverQuota[prefix] = files.some((file) => file.isOverQuota);
        return files
            .map((file) => ({ ...file, name: file.name.slice(prefix.length) }))
            .filter((file) => isCloudFileName(file.name));
    }

    function getUploadName(prefix: Prefix, name: string): string {
        if (isOverQuota[prefix]) {
            throw new SyncStoreError('storageFull', `iCloud has no space for file "${name}"`);
        }
        return getFileName(prefix, name);
    }

    async function pullChanges(name: string): Promise<Uint8Array | null> {
        const fileName = getFileName('changes.', name);
        const bytes = await icloudDrive.readBytes(fileName).catch(throwSyncStoreError);
        if (bytes) return bytes;
        if (!downloadingNames.has(name) || clock.getTime() >= downloadDeadline) return null;
        await waitForDelay(clock, DOWNLOAD_POLL_INTERVAL_MS);
        return pullChanges(name);
    }

    async function deleteFile(prefix: Prefix, name: string): Promise<void> {
        await icloudDrive.deleteFile(getFileName(prefix, name)).catch(throwSyncStoreError);
    }

    return {
        provider: 'icloud',
        getStatus,
        // iCloud has no consent screen; the user signs in through the Settings app.
        connectAccount: getStatus,

        async listChangeFiles() {
            const files = await listFiles('changes.');
            const placeholders = files.filter((file) => !file.isDownloaded);
            downloadingNames = new Set(placeholders.map((file) => file.name));
            await icloudDrive
                .startDownloads(placeholders.map((file) => getFileName('changes.', file.name)))
                .catch(throwSyncStoreError);
            downloadDeadline = clock.getTime() + DOWNLOAD_TIMEOUT_MS;
            return files.map(toCloudFile);
        },
        async pushChanges(name, bytes) {
            const fileName = getUploadName('changes.', name);
            await icloudDrive.writeBytes(fileName, bytes).catch(throwSyncStoreError);
        },
        pullChanges,
        deleteChangeFile: (name) => deleteFile('changes.', name),

        listMediaFiles: async () => (await listFiles('media.')).map(toCloudFile),
        async uploadMediaFile(name, path) {
            await icloudDrive
                .copyToContainer(getUploadName('media.', name), fileStore.getUri(path))
                .catch(throwSyncStoreError);
        },
        async downloadMediaFile(name, path) {
            const fileName = getFileName('media.', name);
            const isCopied = await icloudDrive
                .copyFromContainer(fileName, fileStore.getUri(path))
                .catch(throwSyncStoreError);
            if (!isCopied) await icloudDrive.startDownloads([fileName]).catch(throwSyncStoreError);
            return isCopied;
        },
        deleteMediaFile: (name) => deleteFile('media.', name),
    };
}

function getFileName(prefix: Prefix, name: string): string {
    assertCloudFileName(name);
    return prefix + name;
}

function toCloudFile({ name, isUploaded }: CloudFile): CloudFile {
    return { name, isUploaded };
}

function throwSyncStoreError(cause: unknown): never {
    const reason = getErrorCode(cause) === 'ERR_ICLOUD_SIGNED_OUT' ? 'signedOut' : 'refused';
    throw new SyncStoreError(reason, `An iCloud Drive call failed: ${cause}`, { cause });
}
