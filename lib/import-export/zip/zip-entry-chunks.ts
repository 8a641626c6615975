import { Inflate, ZipPassThrough } from 'fflate';
import { ImportError } from '@/lib/import-export/import-error';
import type { FileReader } from '@/services/file-store';
import { yieldWhenDue } from '@/utils/time-slicing';
import { createDamageError, createView, readRange, type ZipEntry } from './zip-reader';

const LOCAL_HEADER_LENGTH = 30;
const ENCRYPTED_FLAG = 1;
const STORED = 0;
const DEFLATED = 8;
const STORED_CHUNK_LENGTH = 128 * 1024;
/** Small, because DEFLATE expands a chunk up to a thousand times. */
const DEFLATED_CHUNK_LENGTH = 2 * 1024;

function createInflater(entry: ZipEntry): (chunk: Uint8Array, isLast: boolean) => Uint8Array[] {
    const output: Uint8Array[] = [];
    const inflate = new Inflate((bytes) => output.push(bytes));
    return (chunk, isLast) => {
        try {
            inflate.push(chunk, isLast);
        } catch (error) {
            throw createDamageError(`entry "${entry.name}" does not inflate (${String(error)})`);
        }
        return output.splice(0);
    };
}

/** Yields an entry's content. Throws as soon as it exceeds its size, and on a wrong checksum. */
export async function* readEntryChunks(
    reader: FileReader,
    entry: ZipEntry
): AsyncGenerator<Uint8Array> {
    if (entry.flags & ENCRYPTED_FLAG || ![STORED, DEFLATED].includes(entry.compressionMethod)) {
        throw new ImportError(
            'unsupportedArchive',
            `Entry "${entry.name}" is encrypted or not compressed with DEFLATE. Unzip it first.`
        );
    }
    const header = createView(await readRange(reader, entry.headerOffset, LOCAL_HEADER_LENGTH));
    const variableLength = header.getUint16(26, true) + header.getUint16(28, true);
    const start = entry.headerOffset + LOCAL_HEADER_LENGTH + variableLength;
    const end = start + entry.compressedByteCount;
    const inflateChunk = entry.compressionMethod === DEFLATED ? createInflater(entry) : null;
    const chunkLength = inflateChunk ? DEFLATED_CHUNK_LENGTH : STORED_CHUNK_LENGTH;

    // fflate offers its CRC-32 only as the `crc` of an entry stream.
    const checksum = new ZipPassThrough(entry.name);
    checksum.ondata = () => {};
    for (let offset = start; offset < end; offset += chunkLength) {
        const chunk = await readRange(reader, offset, Math.min(chunkLength, end - offset));
        for (const bytes of inflateChunk?.(chunk, offset + chunkLength >= end) ?? [chunk]) {
            checksum.push(bytes);
            if (checksum.size > entry.byteCount) {
                throw createDamageError(`entry "${entry.name}" exceeds ${entry.byteCount} bytes`);
            }
            yield bytes;
        }
        await yieldWhenDue();
    }
    checksum.push(new Uint8Array(0), true);
    if (checksum.crc !== entry.crc) {
        throw createDamageError(`entry "${entry.name}" fails its checksum`);
    }
}
