import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { FileWriter } from '@/services/file-store';
import { yieldWhenDue } from '@/utils/time-slicing';

type ByteChunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface ZipWriter {
    /** For text. fflate keeps each compressor until the archive ends, so use it for few entries. */
    addCompressedEntry(name: string, chunks: ByteChunks): Promise<void>;
    /** For photos and videos, which are compressed already. */
    addStoredEntry(name: string, chunks: ByteChunks): Promise<void>;
    /** Writes the central directory, as ZIP64 past 4 GB or 65,535 entries. */
    finishArchive(): Promise<void>;
}

/** Bounds the time that one synchronous compression step takes. */
const SLICE_LENGTH = 8 * 1024;
const FASTEST_COMPRESSION = { level: 1 } as const;

/** Streams entries to `writer`, one at a time. The caller commits or aborts `writer`. */
export function createZipWriter(writer: Pick<FileWriter, 'appendBytes'>): ZipWriter {
    const output: Uint8Array[] = [];
    const zip = new Zip((error, bytes) => {
        if (error) throw error;
        output.push(bytes);
    });

    async function flushOutput(): Promise<void> {
        for (const bytes of output.splice(0)) await writer.appendBytes(bytes);
        await yieldWhenDue();
    }

    async function addEntry(entry: ZipDeflate | ZipPassThrough, chunks: ByteChunks): Promise<void> {
        zip.add(entry);
        for await (const chunk of chunks) {
            for (let offset = 0; offset < chunk.length; offset += SLICE_LENGTH) {
                entry.push(chunk.subarray(offset, offset + SLICE_LENGTH));
                await flushOutput();
            }
        }
        entry.push(new Uint8Array(0), true);
        await flushOutput();
    }

    return {
        addCompressedEntry: (name, chunks) =>
            addEntry(new ZipDeflate(name, FASTEST_COMPRESSION), chunks),
        addStoredEntry: (name, chunks) => addEntry(new ZipPassThrough(name), chunks),
        finishArchive() {
            zip.end();
            return flushOutput();
        },
    };
}
