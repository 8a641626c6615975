import type { FileStore } from '@/services/file-store';

const CHUNK_BYTE_COUNT = 1024 * 1024;

/** Yields the file at `path` in order, holding one chunk in memory. */
export async function* readChunks(fileStore: FileStore, path: string): AsyncGenerator<Uint8Array> {
    const reader = await fileStore.openReader(path);
    try {
        for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTE_COUNT) {
            yield await reader.readBytes(offset, CHUNK_BYTE_COUNT);
        }
    } finally {
        await reader.close();
    }
}

/** Writes `chunks` to `path`. When `chunks` throws, no file appears. */
export async function writeChunks(
    fileStore: FileStore,
    path: string,
    chunks: AsyncIterable<Uint8Array>
): Promise<void> {
    const writer = await fileStore.openWriter(path);
    try {
        for await (const chunk of chunks) await writer.appendBytes(chunk);
    } catch (error) {
        await writer.abort();
        throw error;
    }
    await writer.commit();
}
