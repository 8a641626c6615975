import type { PixelSize } from './device';

export interface Thumbnail {
    /** A JPEG, rotated upright. */
    bytes: Uint8Array;
    size: PixelSize;
    /** The upright size of the source image or video frame. */
    sourceSize: PixelSize;
}

export interface ThumbnailBounds {
    /** A wider source is scaled down; a narrower one keeps its size. */
    maxWidth: number;
    /** A result that is taller after scaling keeps its top part. */
    maxHeight: number;
}

/** Both calls reject when the source cannot be decoded. */
export interface ImageProcessor {
    createImageThumbnail(sourceUri: string, bounds: ThumbnailBounds): Promise<Thumbnail>;
    createVideoThumbnail(sourceUri: string, bounds: ThumbnailBounds): Promise<Thumbnail>;
}
