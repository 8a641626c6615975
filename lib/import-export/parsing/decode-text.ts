import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';
import { ImportError } from '@/lib/import-export/import-error';
import { yieldWhenDue } from '@/utils/time-slicing';

/** A file's text in pieces that each parse within a frame. Every line ends in `\n`. */
export type TextChunks = readonly string[];

const SLICE_LENGTH = 16 * 1024;

function decodeSlice(decoder: InstanceType<typeof TextDecoder>, bytes?: Uint8Array): string {
    try {
        return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
        throw new ImportError(
            'invalidEncoding',
            `The file is not valid ${decoder.encoding} text. Save it again with the UTF-8 encoding.`
        );
    }
}

/** Decodes UTF-8, or the encoding that the file declares. Invalid bytes are refused. */
export async function decodeText(byteChunks: AsyncIterable<Uint8Array>): Promise<TextChunks> {
    const chunks: string[] = [];
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    let followsCarriageReturn = false;
    for await (const bytes of byteChunks) {
        for (let offset = 0; offset < bytes.length; offset += SLICE_LENGTH) {
            decoder ??= new TextDecoder(sniffEncoding(bytes, { defaultEncoding: 'UTF-8' }), {
                fatal: true,
            });
            const text = decodeSlice(decoder, bytes.subarray(offset, offset + SLICE_LENGTH));
            const start = followsCarriageReturn && text.startsWith('\n') ? 1 : 0;
            followsCarriageReturn = text.endsWith('\r');
            chunks.push(text.slice(start).replace(/\r\n?/g, '\n'));
            await yieldWhenDue();
        }
    }
    if (decoder) chunks.push(decodeSlice(decoder));
    return chunks;
}
