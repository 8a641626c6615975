import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import type { ImageProcessor } from '@/services/image-processor';
import { getThumbnailLayout } from '@/utils/thumbnail-layout';

/** An `ImageProcessor` on sharp for `file:` URLs. It has no video decoder. */
export function createNodeImageProcessor(): ImageProcessor {
    return {
        async createImageThumbnail(sourceUri, bounds) {
            const image = sharp(fileURLToPath(sourceUri), { autoOrient: true, failOn: 'error' });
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
