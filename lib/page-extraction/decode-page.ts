import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';
import { yieldWhenDue } from '@/utils/time-slicing';

const CHARSET_PATTERN = /;\s*charset\s*=\s*["']?([^\s"';]+)/i;
const CHUNK_BYTE_COUNT = 16_384;

/** Decodes `bytes` by their byte order mark, the `contentType` charset or a meta tag, or as UTF-8. */
export async function decodePage(bytes: Uint8Array, contentType: string | null): Promise<string> {
    const options = {
        transportLayerEncodingLabel: contentType?.match(CHARSET_PATTERN)?.[1],
        defaultEncoding: 'UTF-8',
        // Many pages declare their charset after the 1,024 bytes that the standard prescan reads.
        maxPrescanBytes: 16_384,
    };
    const encoding = sniffHtmlEncoding(bytes, options);
    // The standard maps retired encodings such as ISO-2022-KR to this name, which has no decoder.
    if (encoding === 'replacement') return '';
    const decoder = new TextDecoder(encoding);
    let text = '';
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
        text += decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT), { stream: true });
        await yieldWhenDue();
    }
    return text + decoder.decode();
}
