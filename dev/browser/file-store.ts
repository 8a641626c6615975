import type { FileStore } from '@/services/file-store';
import { assertStorePath } from '@/utils/store-path';
import { openBlobStorage } from './blob-storage';

/** Fails to decode in an image view, as a missing file does, without a network request. */
const MISSING_FILE_URI = 'data:,';

export interface BrowserFileStore extends FileStore {
    eraseFiles(): Promise<void>;
}

function createBlob(chunks: Uint8Array[]): Blob {
    return new Blob(chunks as BlobPart[]);
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
    return new Uint8Array(await blob.arrayBuffer());
}

function checkPath(path: string): string {
    assertStorePath(path);
    return path;
}

/** Files as blobs in the IndexedDB database `name`, keyed by path. URIs are object URLs. */
export async function openBrowserFileStore(name: string): Promise<BrowserFileStore> {
    const { blobs, writeBlobs } = await openBlobStorage(name);
    const objectUrls = new WeakMap<Blob, string>();

    function getBlob(path: string): Blob {
        const blob = blobs.get(checkPath(path));
        if (!blob) throw new Error(`No file exists at ${path}.`);
        return blob;
    }

    /** Returns `path` itself if it is a file, or else the files below it. */
    function getFilePaths(path: string): string[] {
        if (blobs.has(checkPath(path))) return [path];
        return [...blobs.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
    }

    const writeFile = async (path: string, blob: Blob): Promise<void> =>
        writeBlobs([[checkPath(path), blob]]);
    const deleteFiles = (filePaths: string[]): Promise<void> =>
        writeBlobs(filePaths.map((filePath) => [filePath, null]));

    return {
        getUri(path) {
            const blob = blobs.get(checkPath(path));
            if (!blob) return MISSING_FILE_URI;
            const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
            objectUrls.set(blob, objectUrl);
            return objectUrl;
        },
        getByteCount: async (path) => blobs.get(checkPath(path))?.size ?? null,
        async listDirectory(path) {
            const depth = path.split('/').length;
            const names = getFilePaths(path).flatMap(
                (filePath) => filePath.split('/')[depth] ?? []
            );
            return [...new Set(names)];
        },
        readBytes: async (path) => readBlob(getBlob(path)),
        writeBytes: (path, bytes) => writeFile(path, createBlob([bytes])),
        async openReader(path) {
            const blob = getBlob(path);
            return {
                byteCount: blob.size,
                readBytes: (offset, length) => readBlob(blob.slice(offset, offset + length)),
                close: async () => {},
            };
        },
        async openWriter(path) {
            let chunks: Blob[] = [];
            return {
                appendBytes: async (bytes) => void chunks.push(createBlob([bytes])),
                commit: () => writeFile(path, new Blob(chunks)),
                async abort() {
                    chunks = [];
                },
            };
        },
        async copyFromUri(sourceUri, path) {
            if (sourceUri === MISSING_FILE_URI) throw new Error('No file exists at sourceUri.');
            const response = await fetch(sourceUri);
            if (!response.ok) throw new Error(`${sourceUri} returned status ${response.status}.`);
            await writeFile(path, await response.blob());
        },
        async movePath(sourcePath, targetPath) {
            const filePaths = getFilePaths(sourcePath);
            if (filePaths.length === 0) throw new Error(`Nothing exists at ${sourcePath}.`);
            await writeBlobs(
                filePaths.flatMap((filePath) => [
                    [filePath, null] as const,
                    [checkPath(targetPath) + filePath.slice(sourcePath.length), getBlob(filePath)],
                ])
            );
        },
        deletePath: async (path) => deleteFiles(getFilePaths(path)),
        eraseFiles: () => deleteFiles([...blobs.keys()]),
    };
}
