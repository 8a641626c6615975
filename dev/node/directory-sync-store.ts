import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, realpath, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Clock } from '@/services/clock';
import type { FileStore } from '@/services/file-store';
import type { CloudFile, SyncStore, SyncStoreStatus } from '@/services/sync-store';
import { addFaultInjection, type FaultInjectingSyncStore } from '@/test/fakes/sync-store-faults';
import { assertCloudFileName, isCloudFileName } from '@/utils/cloud-file-name';
import { readChunks, writeChunks } from '@/utils/file-chunks';
import { systemClock } from '@/utils/system-clock';

export interface DirectorySyncStoreOptions {
    /** Stands for the cloud drive. While it does not exist, the store is unreachable. */
    cloudDirectory: string;
    fileStore: FileStore;
    clock?: Clock;
}

type Collection = 'changes' | 'media';

/** Creates a store that keeps its files in `changes/` and `media/` of a local directory. */
export function createDirectorySyncStore({
    cloudDirectory,
    fileStore,
    clock = systemClock,
}: DirectorySyncStoreOptions): FaultInjectingSyncStore {
    function getFilePath(collection: Collection, name: string): string {
        assertCloudFileName(name);
        return join(cloudDirectory, collection, name);
    }

    async function getStatus(): Promise<SyncStoreStatus> {
        if (!existsSync(cloudDirectory)) return { state: 'unreachable' };
        return { state: 'available', accountId: await realpath(cloudDirectory) };
    }

    async function listFiles(collection: Collection): Promise<CloudFile[]> {
        const directory = join(cloudDirectory, collection);
        const names = existsSync(directory) ? await readdir(directory) : [];
        return names.filter(isCloudFileName).map((name) => ({ name, isUploaded: true }));
    }

    const store: SyncStore = {
        provider: 'icloud',
        getStatus,
        connectAccount: getStatus,
        listChangeFiles: () => listFiles('changes'),
        pushChanges: (name, bytes) => writeFileAtomically(getFilePath('changes', name), bytes),
        async pullChanges(name) {
            const filePath = getFilePath('changes', name);
            return existsSync(filePath) ? new Uint8Array(await readFile(filePath)) : null;
        },
        deleteChangeFile: (name) => rm(getFilePath('changes', name), { force: true }),
        listMediaFiles: () => listFiles('media'),
        uploadMediaFile: (name, path) =>
            writeFileAtomically(getFilePath('media', name), readChunks(fileStore, path)),
        async downloadMediaFile(name, path) {
            const filePath = getFilePath('media', name);
            if (!existsSync(filePath)) return false;
            await writeChunks(fileStore, path, createReadStream(filePath));
            return true;
        },
        deleteMediaFile: (name) => rm(getFilePath('media', name), { force: true }),
    };
    return addFaultInjection(store, clock);
}

async function writeFileAtomically(
    filePath: string,
    content: Uint8Array | AsyncIterable<Uint8Array>
): Promise<void> {
    // The leading dot keeps the temporary file out of listings.
    const temporaryPath = join(dirname(filePath), `.${randomUUID()}`);
    await mkdir(dirname(filePath), { recursive: true });
    try {
        await writeFile(temporaryPath, content);
        await rename(temporaryPath, filePath);
    } finally {
        await rm(temporaryPath, { force: true });
    }
}
