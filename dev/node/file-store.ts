import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileReader, FileStore, FileWriter } from '@/services/file-store';
import { assertStorePath } from '@/utils/store-path';

/** Holds each file until its write is complete. */
export const TEMPORARY_DIRECTORY = '.tmp';

/** A `FileStore` over `rootDirectory`, which is created on the first write. URIs are `file:` URLs. */
export function createNodeFileStore(rootDirectory: string): FileStore {
    function getAbsolutePath(path: string): string {
        assertStorePath(path);
        return resolve(rootDirectory, path);
    }

    async function createTemporaryPath(): Promise<string> {
        const directory = getAbsolutePath(TEMPORARY_DIRECTORY);
        await fs.mkdir(directory, { recursive: true });
        return join(directory, randomUUID());
    }

    async function writeAtomically(
        path: string,
        writeFile: (temporaryPath: string) => Promise<void>
    ): Promise<void> {
        const targetPath = getAbsolutePath(path);
        const temporaryPath = await createTemporaryPath();
        try {
            await writeFile(temporaryPath);
            await renamePath(temporaryPath, targetPath);
        } catch (error) {
            await fs.rm(temporaryPath, { force: true });
            throw error;
        }
    }

    return {
        getUri: (path) => pathToFileURL(getAbsolutePath(path)).href,
        async getByteCount(path) {
            const stats = await fs.stat(getAbsolutePath(path)).catch(ignoreMissingPath);
            return stats?.isFile() ? stats.size : null;
        },
        listDirectory: async (path) =>
            (await fs.readdir(getAbsolutePath(path)).catch(ignoreMissingPath)) ?? [],
        readBytes: async (path) => new Uint8Array(await fs.readFile(getAbsolutePath(path))),
        writeBytes: (path, bytes) =>
            writeAtomically(path, (temporaryPath) => fs.writeFile(temporaryPath, bytes)),
        openReader: async (path) => openFileReader(getAbsolutePath(path)),
        openWriter: async (path) =>
            openFileWriter(getAbsolutePath(path), await createTemporaryPath()),
        copyFromUri: (sourceUri, path) =>
            writeAtomically(path, (temporaryPath) =>
                fs.copyFile(fileURLToPath(sourceUri), temporaryPath)
            ),
        movePath: async (sourcePath, targetPath) =>
            renamePath(getAbsolutePath(sourcePath), getAbsolutePath(targetPath)),
        deletePath: async (path) => fs.rm(getAbsolutePath(path), { recursive: true, force: true }),
    };
}

function ignoreMissingPath(error: NodeJS.ErrnoException): null {
    if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return null;
    throw error;
}

async function renamePath(sourcePath: string, targetPath: string): Promise<void> {
    await fs.mkdir(dirname(targetPath), { recursive: true });
    await fs.rename(sourcePath, targetPath);
}

async function openFileReader(absolutePath: string): Promise<FileReader> {
    const handle = await fs.open(absolutePath, 'r');
    const { size } = await handle.stat();
    return {
        byteCount: size,
        async readBytes(offset, length) {
            const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
            const { bytesRead } = await handle.read(bytes, 0, bytes.length, offset);
            return bytes.subarray(0, bytesRead);
        },
        close: () => handle.close(),
    };
}

async function openFileWriter(targetPath: string, temporaryPath: string): Promise<FileWriter> {
    const handle = await fs.open(temporaryPath, 'a');
    return {
        appendBytes: (bytes) => handle.appendFile(bytes),
        async commit() {
            await handle.close();
            await renamePath(temporaryPath, targetPath);
        },
        async abort() {
            await handle.close();
            await fs.rm(temporaryPath, { force: true });
        },
    };
}
