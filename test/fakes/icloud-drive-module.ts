import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { IcloudDriveModule, IcloudFile } from '@/modules/icloud-drive/icloud-drive-module';

export type ContainerFile = Omit<IcloudFile, 'name'> & { bytes: Uint8Array };

export function createContainerFile(fields: Partial<ContainerFile> = {}): ContainerFile {
    const bytes = Uint8Array.of(1);
    return { bytes, isDownloaded: true, isUploaded: true, isOverQuota: false, ...fields };
}

/** Stands for the Swift module. `files` is the container, by file name. */
export function createFakeIcloudDrive(files: Map<string, ContainerFile>): IcloudDriveModule {
    const icloudDrive: IcloudDriveModule = {
        getAccountId: async () => 'first-account',
        listFiles: async (namePrefix) =>
            [...files]
                .filter(([name]) => name.startsWith(namePrefix))
                .map(([name, { bytes: _bytes, ...state }]) => ({ name, ...state })),
        async startDownloads(names) {
            for (const [name, file] of files) file.isDownloaded ||= names.includes(name);
        },
        async readBytes(name) {
            const file = files.get(name);
            return file?.isDownloaded ? file.bytes : null;
        },
        async writeBytes(name, bytes) {
            files.set(name, createContainerFile({ bytes }));
        },
        async copyToContainer(name, sourceUri) {
            await icloudDrive.writeBytes(name, await readFile(fileURLToPath(sourceUri)));
        },
        async copyFromContainer(name, targetUri) {
            const bytes = await icloudDrive.readBytes(name);
            if (!bytes) return false;
            await mkdir(dirname(fileURLToPath(targetUri)), { recursive: true });
            await writeFile(fileURLToPath(targetUri), bytes);
            return true;
        },
        async deleteFile(name) {
            files.delete(name);
        },
    };
    return icloudDrive;
}
