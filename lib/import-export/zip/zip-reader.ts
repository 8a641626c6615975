/**
 * Random access to a ZIP archive through its central directory, with ZIP64. fflate inflates and
 * checksums, but its own readers do not fit: `unzipSync` needs the archive in memory, and `Unzip`
 * finds the end of a streamed entry by scanning for a signature that a photo or video may contain.
 */
import { strFromU8 } from 'fflate';
import { ImportError } from '@/lib/import-export/import-error';
import type { FileReader } from '@/services/file-store';
import { yieldWhenDue } from '@/utils/time-slicing';

export interface ZipEntry {
    /** Untrusted. It identifies the entry and never becomes a file path. */
    name: string;
    flags: number;
    compressionMethod: number;
    crc: number;
    compressedByteCount: number;
    byteCount: number;
    headerOffset: number;
}

const END_RECORD = { signature: 0x06054b50, length: 22, maxCommentLength: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const ZIP64_EXTRA_FIELD_ID = 1;
/** In a 32-bit field, this value says that the ZIP64 extra field holds the real one. */
const ZIP64_PLACEHOLDER = 0xffffffff;

export function createDamageError(cause: string): ImportError {
    return new ImportError('damagedArchive', `The ZIP archive is damaged or incomplete: ${cause}.`);
}

export async function readRange(
    reader: FileReader,
    offset: number,
    length: number
): Promise<Uint8Array> {
    if (offset < 0 || offset + length > reader.byteCount) {
        throw createDamageError(`${length} bytes at offset ${offset} are outside the file`);
    }
    return reader.readBytes(offset, length);
}

export function createView(bytes: Uint8Array): DataView {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
    return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

export async function isZipArchive(reader: FileReader): Promise<boolean> {
    const signature = strFromU8(await reader.readBytes(0, 4), true);
    return signature === 'PK\x03\x04' || signature === 'PK\x05\x06';
}

async function readCentralDirectory(reader: FileReader): Promise<Uint8Array> {
    const tailLength = Math.min(
        reader.byteCount,
        ZIP64_LOCATOR.length + END_RECORD.length + END_RECORD.maxCommentLength
    );
    const tail = createView(await readRange(reader, reader.byteCount - tailLength, tailLength));
    let endOffset = tailLength - END_RECORD.length;
    while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset--;
    if (endOffset < 0) throw createDamageError('the end of central directory record is missing');

    const locatorOffset = endOffset - ZIP64_LOCATOR.length;
    if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
        const recordOffset = getUint64(tail, locatorOffset + 8);
        const record = createView(await readRange(reader, recordOffset, ZIP64_END_RECORD_LENGTH));
        return readRange(reader, getUint64(record, 48), getUint64(record, 40));
    }
    const directoryOffset = tail.getUint32(endOffset + 16, true);
    return readRange(reader, directoryOffset, tail.getUint32(endOffset + 12, true));
}

function applyZip64Fields(entry: ZipEntry, extraFields: DataView): void {
    let offset = 0;
    while (offset + 4 <= extraFields.byteLength) {
        if (extraFields.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) break;
        offset += 4 + extraFields.getUint16(offset + 2, true);
    }
    offset += 4;
    for (const field of ['byteCount', 'compressedByteCount', 'headerOffset'] as const) {
        if (entry[field] !== ZIP64_PLACEHOLDER || offset + 8 > extraFields.byteLength) continue;
        entry[field] = getUint64(extraFields, offset);
        offset += 8;
    }
}

/** Returns the archive's entries by name, in archive order. */
export async function listZipEntries(reader: FileReader): Promise<Map<string, ZipEntry>> {
    const directory = await readCentralDirectory(reader);
    const view = createView(directory);
    const entries = new Map<string, ZipEntry>();
    let offset = 0;
    while (offset < directory.length) {
        const nameStart = offset + DIRECTORY_HEADER.length;
        if (
            nameStart > directory.length ||
            view.getUint32(offset, true) !== DIRECTORY_HEADER.signature
        ) {
            throw createDamageError(`central directory entry ${entries.size + 1} is invalid`);
        }
        const nameEnd = nameStart + view.getUint16(offset + 28, true);
        const extraEnd = nameEnd + view.getUint16(offset + 30, true);
        const entry: ZipEntry = {
            name: strFromU8(directory.subarray(nameStart, nameEnd)),
            flags: view.getUint16(offset + 8, true),
            compressionMethod: view.getUint16(offset + 10, true),
            crc: view.getInt32(offset + 16, true),
            compressedByteCount: view.getUint32(offset + 20, true),
            byteCount: view.getUint32(offset + 24, true),
            headerOffset: view.getUint32(offset + 42, true),
        };
        applyZip64Fields(entry, createView(directory.subarray(nameEnd, extraEnd)));
        entries.set(entry.name, entry);
        offset = extraEnd + view.getUint16(offset + 32, true);
        await yieldWhenDue();
    }
    return entries;
}
