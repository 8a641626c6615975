import type { PixelSize } from '@/services/device';
import type { ThumbnailBounds } from '@/services/image-processor';

export interface ThumbnailLayout {
    /** The height of the source's top part that the thumbnail shows, in source pixels. */
    cropHeight: number;
    size: PixelSize;
}

/** Applies `bounds` to an upright source: scales to the width, then keeps the top part. */
export function getThumbnailLayout(source: PixelSize, bounds: ThumbnailBounds): ThumbnailLayout {
    const scale = Math.min(1, bounds.maxWidth / source.width);
    const cropHeight = Math.min(source.height, Math.round(bounds.maxHeight / scale));
    return {
        cropHeight,
        size: {
            width: Math.round(source.width * scale),
            height: Math.max(1, Math.round(cropHeight * scale)),
        },
    };
}
