import type { ThumbnailBounds } from '@/services/image-processor';

export const ITEMS_DIRECTORY = 'items';

/** A photo's thumbnail: a grid column at 3x density. A taller image keeps its top part. */
export const GRID_THUMBNAIL_BOUNDS: ThumbnailBounds = { maxWidth: 640, maxHeight: 1280 };

/** The cover of a link or a video file, which item detail also shows at the window's width. */
export const COVER_BOUNDS: ThumbnailBounds = { maxWidth: 960, maxHeight: 1280 };

/** Returns the directory that holds all of an item's files. */
export function getItemDirectory(itemId: string): string {
    return `${ITEMS_DIRECTORY}/${itemId}`;
}

/**
 * Returns the path of a media file. `fileId` is a new UUID, because sync uploads a name only once.
 */
export function getMediaPath(itemId: string, fileId: string, extension: string): string {
    return `${getItemDirectory(itemId)}/${fileId}.${extension}`;
}

/** Returns the last segment of `path`, which is unique in the library for a media file. */
export function getMediaFileName(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns where the UTF-8 HTML that Safari shared waits for the page job. It is never synced. */
export function getSharedPageHtmlPath(itemId: string): string {
    return `${getItemDirectory(itemId)}/shared-page.html`;
}
