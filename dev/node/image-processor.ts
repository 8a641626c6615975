import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import type { ImageProcessor } from '@/services/image-processor';
import { getThumbnailLayout } from '@/utils/thumbnail-layout';

/** An `ImageProcessor` on sharp for `file:` URLs. It has no video decoder. */
export function createNodeImageProcessor(): ImageProcessor {
    return {
        async createImageThumbnail(sourceUri, bounds) {
            const image = await openImage(fileURLToPath(sourceUri));
            const { autoOrient: sourceSize } = await image.metadata();
            const { size } = getThumbnailLayout(sourceSize, bounds);
            const jpeg = await image
                .resize({ ...size, fit: 'cover', position: 'top' })
                .flatten({ background: 'white' })
                .jpeg()
                .toBuffer();
            return { bytes: new Uint8Array(jpeg), size, sourceSize };
        },
        async createVideoThumbnail(sourceUri) {
            throw new Error(`Node has no video decoder for sourceUri ${sourceUri}`);
        },
    };
}

async function openImage(path: string): Promise<Sharp> {
    const image = sharp(path, { autoOrient: true, failOn: 'error' });
    if ((await image.metadata()).compression !== 'hevc') return image;

    // sharp's prebuilt binary has no HEIC decoder. This one compiles WebAssembly when it loads.
    const decodeHeic: typeof import('heic-decode') = require('heic-decode');
    const { data, width, height } = await decodeHeic({ buffer: await readFile(path) });
    return sharp(data, { raw: { width, height, channels: 4 } });
}
