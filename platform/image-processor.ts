import { File } from 'expo-file-system';
import {
    ImageManipulator,
    type ImageManipulatorContext,
    type ImageRef,
    SaveFormat,
} from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Image } from 'react-native';
import type { ImageProcessor, Thumbnail, ThumbnailBounds } from '@/services/image-processor';

const JPEG_QUALITY = 0.8;

export const imageProcessor: ImageProcessor = {
    createImageThumbnail,
    async createVideoThumbnail(sourceUri, bounds) {
        const frame = await getThumbnailAsync(sourceUri);
        try {
            return await createImageThumbnail(frame.uri, bounds);
        } finally {
            new File(frame.uri).delete();
        }
    },
};

async function createImageThumbnail(uri: string, bounds: ThumbnailBounds): Promise<Thumbnail> {
    // Reads the header only, and applies the EXIF orientation.
    const sourceSize = await Image.getSize(uri);
    // With `maxWidth` the decoder downsamples, so a large photo is never in memory at full size.
    const context = ImageManipulator.manipulate(uri, { maxWidth: bounds.maxWidth });
    try {
        const size = await withRenderedImage(context, async ({ width, height }) => ({
            width,
            height: Math.min(height, bounds.maxHeight),
        }));
        context.crop({ originX: 0, originY: 0, ...size });
        return { bytes: await withRenderedImage(context, encodeJpeg), size, sourceSize };
    } finally {
        context.release();
    }
}

/** Frees the native bitmap at once; the garbage collector would keep many of them alive. */
async function withRenderedImage<Result>(
    context: ImageManipulatorContext,
    readImage: (image: ImageRef) => Promise<Result>
): Promise<Result> {
    const image = await context.renderAsync();
    try {
        return await readImage(image);
    } finally {
        image.release();
    }
}

async function encodeJpeg(image: ImageRef): Promise<Uint8Array> {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(uri);
    try {
        return await file.bytes();
    } finally {
        file.delete();
    }
}
