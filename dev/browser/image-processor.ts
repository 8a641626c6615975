import type { PixelSize } from '@/services/device';
import type { ImageProcessor, Thumbnail, ThumbnailBounds } from '@/services/image-processor';
import { getThumbnailLayout } from '@/utils/thumbnail-layout';

const JPEG_QUALITY = 0.85;

async function drawThumbnail(
    source: CanvasImageSource,
    sourceSize: PixelSize,
    bounds: ThumbnailBounds
): Promise<Thumbnail> {
    const { cropHeight, size } = getThumbnailLayout(sourceSize, bounds);
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser provides no 2D canvas context.');
    // JPEG has no alpha channel; transparent pixels would turn black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, size.width, size.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, sourceSize.width, cropHeight, 0, 0, size.width, size.height);

    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), size, sourceSize };
}

function loadFirstFrame(sourceUri: string): Promise<HTMLVideoElement> {
    return new Promise((resolve, reject) => {
        const video = document.createElement('video');
        video.muted = true;
        // A frame can be drawn only after a seek has completed.
        video.onloadeddata = () => {
            video.currentTime = 0;
        };
        video.onseeked = () => resolve(video);
        video.onerror = () => reject(new Error(`The video at ${sourceUri} cannot be decoded.`));
        video.src = sourceUri;
    });
}

export const canvasImageProcessor: ImageProcessor = {
    async createImageThumbnail(sourceUri, bounds) {
        const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
        try {
            const sourceSize = { width: bitmap.width, height: bitmap.height };
            return await drawThumbnail(bitmap, sourceSize, bounds);
        } finally {
            bitmap.close();
        }
    },
    async createVideoThumbnail(sourceUri, bounds) {
        const video = await loadFirstFrame(sourceUri);
        return drawThumbnail(video, { width: video.videoWidth, height: video.videoHeight }, bounds);
    },
};
