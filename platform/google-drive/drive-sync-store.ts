import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { FileStore } from '@/services/file-store';
import type { SyncStore, SyncStoreStatus } from '@/services/sync-store';
import { writeChunks } from '@/utils/file-chunks';
import { SyncStoreError } from '@/utils/sync-store-error';
import { createDriveCollection } from './drive-collection';
import { createDriveConnection, type DriveConnectionOptions } from './drive-connection';

const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });

export interface DriveSyncStoreOptions extends DriveConnectionOptions {
    fileStore: FileStore;
}

/** Creates a store in the hidden app data folder of the user's Google Drive. */
export function createDriveSyncStore(options: DriveSyncStoreOptions): SyncStore {
    const { fileStore, tokenSource } = options;
    const connection = createDriveConnection(options);
    const changeFiles = createDriveCollection(connection, 'changes');
    const mediaFiles = createDriveCollection(connection, 'media');

    async function getStatus(): Promise<SyncStoreStatus> {
        try {
            const url = connection.createUrl('/drive/v3/about', { fields: 'user(permissionId)' });
            const { user } = await connection.getJson(url, aboutSchema);
            return { state: 'available', accountId: user.permissionId };
        } catch (error) {
            if (!(error instanceof SyncStoreError)) throw error;
            return { state: error.reason === 'signedOut' ? 'signedOut' : 'unreachable' };
        }
    }

    return {
        provider: 'googleDrive',
        getStatus,
        connectAccount: () =>
            tokenSource.requestConsent().then(getStatus, () => ({ state: 'unreachable' })),

        listChangeFiles: changeFiles.listFiles,
        pushChanges: (name, bytes) =>
            changeFiles.writeFile(name, {
                byteCount: bytes.length,
                readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
            }),
        async pullChanges(name) {
            const receivedChunks: Uint8Array[] = [];
            const isAvailable = await changeFiles.readFile(name, async (chunks) => {
                for await (const chunk of chunks) receivedChunks.push(chunk);
            });
            return isAvailable ? concatBytes(...receivedChunks) : null;
        },
        deleteChangeFile: changeFiles.deleteFile,

        listMediaFiles: mediaFiles.listFiles,
        async uploadMediaFile(name, path) {
            const reader = await fileStore.openReader(path);
            try {
                await mediaFiles.writeFile(name, reader);
            } finally {
                await reader.close();
            }
        },
        downloadMediaFile: (name, path) =>
            mediaFiles.readFile(name, (chunks) => writeChunks(fileStore, path, chunks)),
        deleteMediaFile: mediaFiles.deleteFile,
    };
}
