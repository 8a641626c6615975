export interface FileReader {
    readonly byteCount: number;
    /** Returns up to `length` bytes from `offset`; fewer at the end of the file. */
    readBytes(offset: number, length: number): Promise<Uint8Array>;
    close(): Promise<void>;
}

export interface FileWriter {
    appendBytes(bytes: Uint8Array): Promise<void>;
    /** Makes the file appear at its path. */
    commit(): Promise<void>;
    /** Discards what was written. */
    abort(): Promise<void>;
}

/**
 * A directory tree. Paths are relative to its root and use `/`; a path that leaves the root is
 * refused. Writes create missing directories and are atomic: a file is whole or absent.
 */
export interface FileStore {
    /** Returns the absolute URI that image views and native modules take. */
    getUri(path: string): string;
    /** Returns `null` when no file is at `path`. */
    getByteCount(path: string): Promise<number | null>;
    /** Returns the names of the direct children; none when the directory is missing. */
    listDirectory(path: string): Promise<string[]>;
    readBytes(path: string): Promise<Uint8Array>;
    writeBytes(path: string, bytes: Uint8Array): Promise<void>;
    openReader(path: string): Promise<FileReader>;
    openWriter(path: string): Promise<FileWriter>;
    /** Copies the file at `sourceUri`, which may be outside the tree, to `path`. */
    copyFromUri(sourceUri: string, path: string): Promise<void>;
    /** Renames a file or directory. An existing file at `targetPath` is replaced. */
    movePath(sourcePath: string, targetPath: string): Promise<void>;
    /** Deletes a file or a directory with its content. A missing path is not an error. */
    deletePath(path: string): Promise<void>;
}
