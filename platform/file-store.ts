import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileReader, FileStore, FileWriter } from '@/services/file-store';
import { assertStorePath } from '@/utils/store-path';

const TEMPORARY_DIRECTORY = '.tmp';
const LOW_DISK_SPACE_BYTE_COUNT = 50 * 1024 * 1024;
const CREATE_IF_MISSING = { intermediates: true, idempotent: true };

/**
 * A `FileStore` over `root`. A write fills a temporary file and renames it. Create one store per
 * root and process, because this call deletes the temporary files that a killed process left.
 */
export function createFileStore(root: Directory): FileStore {
    const temporaryDirectory = new Directory(root, TEMPORARY_DIRECTORY);
    if (temporaryDirectory.exists) temporaryDirectory.delete();
    const rootUri = root.uri.replace(/\/$/, '');

    function getUri(path: string): string {
        assertStorePath(path);
        // Every card calls this, and `Paths.join` runs the URL polyfill.
        return [rootUri, ...path.split('/').map(encodeURIComponent)].join('/');
    }

    function getTemporaryFile(): File {
        temporaryDirectory.create(CREATE_IF_MISSING);
        return new File(temporaryDirectory, randomUUID());
    }

    async function writeAtomically(
        path: string,
        writeFile: (temporaryFile: File) => Promise<void>,
        byteCount: number
    ): Promise<void> {
        const targetUri = getUri(path);
        const temporaryFile = getTemporaryFile();
        try {
            await writeFile(temporaryFile);
            await moveFile(temporaryFile.uri, targetUri);
        } catch (error) {
            deleteUri(temporaryFile.uri);
            throw describeWriteError(error, byteCount);
        }
    }

    return {
        getUri,
        async getByteCount(path) {
            const uri = getUri(path);
            return getPathType(uri) === 'file' ? new File(uri).size : null;
        },
        async listDirectory(path) {
            const uri = getUri(path);
            if (getPathType(uri) !== 'directory') return [];
            return new Directory(uri).list().map((child) => child.name);
        },
        readBytes: async (path) => new File(getUri(path)).bytes(),
        writeBytes: (path, bytes) =>
            writeAtomically(path, (file) => file.write(bytes), bytes.length),
        openReader: async (path) => openFileReader(new File(getUri(path))),
        openWriter: async (path) => openFileWriter(getUri(path), getTemporaryFile()),
        async copyFromUri(sourceUri, path) {
            const source = new File(sourceUri);
            await writeAtomically(path, (file) => source.copy(file), source.size);
        },
        async movePath(sourcePath, targetPath) {
            const sourceUri = getUri(sourcePath);
            const move = getPathType(sourceUri) === 'directory' ? moveDirectory : moveFile;
            await move(sourceUri, getUri(targetPath));
        },
        deletePath: async (path) => deleteUri(getUri(path)),
    };
}

function getPathType(uri: string): 'file' | 'directory' | 'missing' {
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return 'missing';
    return isDirectory ? 'directory' : 'file';
}

function deleteUri(uri: string): void {
    const pathType = getPathType(uri);
    if (pathType === 'directory') new Directory(uri).delete();
    if (pathType === 'file') new File(uri).delete();
}

async function moveFile(sourceUri: string, targetUri: string): Promise<void> {
    const target = new File(targetUri);
    target.parentDirectory.create(CREATE_IF_MISSING);
    await new File(sourceUri).move(target, { overwrite: true });
}

async function moveDirectory(sourceUri: string, targetUri: string): Promise<void> {
    const target = new Directory(targetUri);
    // expo-file-system would move the source into an existing directory, as `mv` does.
    if (target.exists) throw new Error(`targetUri ${targetUri} already exists`);
    target.parentDirectory.create(CREATE_IF_MISSING);
    await new Directory(sourceUri).move(target);
}

/** iOS reports a full disk in the user's language, so the free space decides. */
function describeWriteError(error: unknown, byteCount: number): unknown {
    if (Paths.availableDiskSpace > byteCount + LOW_DISK_SPACE_BYTE_COUNT) return error;
    return new Error(`ENOSPC: no space left for ${byteCount} bytes`, { cause: error });
}

function openFileReader(file: File): FileReader {
    const handle = file.open(FileMode.ReadOnly);
    return {
        byteCount: file.size,
        async readBytes(offset, length) {
            handle.offset = offset;
            return handle.readBytes(length);
        },
        close: async () => handle.close(),
    };
}

function openFileWriter(targetUri: string, temporaryFile: File): FileWriter {
    temporaryFile.create();
    const handle = temporaryFile.open(FileMode.WriteOnly);
    return {
        async appendBytes(bytes) {
            try {
                await handle.writeBytes(bytes);
            } catch (error) {
                throw describeWriteError(error, bytes.length);
            }
        },
        async commit() {
            handle.close();
            await moveFile(temporaryFile.uri, targetUri);
        },
        async abort() {
            handle.close();
            deleteUri(temporaryFile.uri);
        },
    };
}
