/**
 * A change file is JSON Lines: a header, then one record per line. A long text continues on the
 * lines after its record, so that no single parse is large.
 */
import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { type SyncRecord, syncRecordSchema } from '@/stores/db/sync/sync-records';
import { splitText } from '@/utils/split-text';
import { yieldWhenDue } from '@/utils/time-slicing';

export const FORMAT_VERSION = 1;

/** One transaction reads or applies at most this much, plus the record that crosses the limit. */
export const BATCH_LIMITS = { recordCount: 200, byteCount: 256 * 1024 } as const;

const MAX_TEXT_LENGTH_PER_LINE = 64 * 1024;
const NEWLINE = 0x0a;
const FILE_NAME_PATTERN = /^v(\d+)\.[\w.-]+$/;

const LONG_TEXT_GROUPS = { bodyText: 'text', blocksJson: 'text', ocrText: 'ocr' } as const;
const longTextFieldSchema = z.enum(['bodyText', 'blocksJson', 'ocrText']);
type LongTextField = z.infer<typeof longTextFieldSchema>;

const headerSchema = z.object({
    version: z.literal(FORMAT_VERSION),
    lineCount: z.number().int(),
    /** The author's sync time. The limit keeps it within the width of a clock value. */
    time: z
        .number()
        .int()
        .max(2 ** 47),
});
const lineSchema = z.discriminatedUnion('type', [
    z.looseObject({ type: z.enum(['item', 'topic', 'setting', 'entitlement']) }),
    z.object({ type: z.literal('continuation'), field: longTextFieldSchema, text: z.string() }),
]);

export function isBatchFull(recordCount: number, byteCount: number): boolean {
    return recordCount >= BATCH_LIMITS.recordCount || byteCount >= BATCH_LIMITS.byteCount;
}

export function getFileNamePrefix(replicaId: string): string {
    return `v${FORMAT_VERSION}.${replicaId}.`;
}

export function createFileName(replicaId: string, uuid: string): string {
    return `${getFileNamePrefix(replicaId)}${uuid}.jsonl`;
}

/** Returns `null` for a name that is no change file's. */
export function getFormatVersion(fileName: string): number | null {
    const version = FILE_NAME_PATTERN.exec(fileName)?.[1];
    return version === undefined ? null : Number(version);
}

/** Returns the object of `record` that holds `field`. */
function getTextHolder(
    record: SyncRecord | undefined,
    field: LongTextField
): Partial<Record<LongTextField, string | null>> | undefined {
    return record?.type === 'item'
        ? record.item?.fields[LONG_TEXT_GROUPS[field]]?.value
        : undefined;
}

function encodeLine(value: unknown): Uint8Array {
    return new TextEncoder().encode(`${JSON.stringify(value)}\n`);
}

/** Returns the lines of `record`. It shortens the long texts of `record` in place. */
export async function encodeRecord(record: SyncRecord): Promise<Uint8Array[]> {
    const continuationLines: Uint8Array[] = [];
    for (const field of longTextFieldSchema.options) {
        const holder = getTextHolder(record, field);
        const fullText = holder?.[field];
        if (!holder || !fullText || fullText.length <= MAX_TEXT_LENGTH_PER_LINE) continue;
        holder[field] = '';
        for (const text of splitText(fullText, MAX_TEXT_LENGTH_PER_LINE)) {
            continuationLines.push(encodeLine({ type: 'continuation', field, text }));
            await yieldWhenDue();
        }
    }
    await yieldWhenDue();
    return [encodeLine(record), ...continuationLines];
}

export function encodeChangeFile(lines: readonly Uint8Array[], time: number): Uint8Array {
    return concatBytes(
        encodeLine({ version: FORMAT_VERSION, lineCount: lines.length, time }),
        ...lines
    );
}

function splitLines(bytes: Uint8Array): Uint8Array[] {
    const lines: Uint8Array[] = [];
    let start = 0;
    for (let end = bytes.indexOf(NEWLINE); end >= 0; end = bytes.indexOf(NEWLINE, start)) {
        lines.push(bytes.subarray(start, end));
        start = end + 1;
    }
    return lines;
}

/** Returns `undefined` for a line that is not JSON. */
function parseLine(line: Uint8Array | undefined): unknown {
    try {
        return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(line));
    } catch {
        return undefined;
    }
}

export interface DecodedFile {
    time: number;
    /** The valid records, in batches within `BATCH_LIMITS`. */
    batches: SyncRecord[][];
    /** `false` when a record does not match its schema. The other records can still be applied. */
    isComplete: boolean;
}

/** Returns `null` for a file that is truncated, is damaged, or has another version. */
export async function decodeChangeFile(bytes: Uint8Array): Promise<DecodedFile | null> {
    const [headerLine, ...lines] = splitLines(bytes);
    const header = headerSchema.safeParse(parseLine(headerLine));
    if (header.data?.lineCount !== lines.length) return null;

    let batch: SyncRecord[] = [];
    let batchByteCount = 0;
    let record: SyncRecord | undefined;
    const file: DecodedFile = { time: header.data.time, batches: [batch], isComplete: true };
    for (const line of lines) {
        await yieldWhenDue();
        const { data } = lineSchema.safeParse(parseLine(line));
        if (!data) return null;
        if (data.type === 'continuation') {
            const holder = getTextHolder(record, data.field);
            if (holder) holder[data.field] += data.text;
        } else {
            if (isBatchFull(batch.length, batchByteCount)) {
                batch = [];
                batchByteCount = 0;
                file.batches.push(batch);
            }
            record = syncRecordSchema.safeParse(data).data;
            if (record) batch.push(record);
            else file.isComplete = false;
        }
        batchByteCount += line.length;
    }
    return file;
}
