import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';

const CHARSET_PATTERN = /;\s*charset\s*=\s*["']?([^\s"';]+)/i;

/** Decodes `bytes` by their byte order mark, the `contentType` charset or a meta tag, or as UTF-8. */
export function decodePage(bytes: Uint8Array, contentType: string | null): string {
    const options = {
        transportLayerEncodingLabel: contentType?.match(CHARSET_PATTERN)?.[1],
        defaultEncoding: 'UTF-8',
        // Many pages declare their charset after the 1,024 bytes that the standard prescan reads.
        maxPrescanBytes: 16_384,
    };
    return legacyHookDecode(bytes, sniffHtmlEncoding(bytes, options));
}
