import type { Thumbnail } from '@/services/image-processor';
import type { Attachment, Cover } from '@/stores/db/item-types';
import type { InboxFile } from '@/utils/inbox-manifest';
import { COVER_BOUNDS, GRID_THUMBNAIL_BOUNDS, getMediaPath } from '@/utils/media-paths';
import { getMediaType, type MediaType } from '@/utils/media-types';
import { isStorageFullError } from '@/utils/storage-full-error';
import type { CaptureContext } from './capture-context';
import { getEntryFilePath } from './inbox-paths';
import { isScreenshot } from './is-screenshot';
import type { InboxEntry } from './read-inbox-entry';

/** A video that this device cannot decode is still kept; layout needs only a ratio for it. */
const UNKNOWN_VIDEO_SIZE = { width: 16, height: 9 };

export interface SharedMedia {
    kind: 'photo' | 'screenshot' | 'video';
    /** The name of its file in the inbox entry. */
    fileName: string;
    originalName: string | null;
    attachment: Attachment;
    thumbnail: Cover | null;
}

type MediaServices = CaptureContext['services'];

/** Copies the entry's readable images and videos, with thumbnails, into the item's directory. */
export async function copySharedMedia(
    services: MediaServices,
    entry: InboxEntry,
    itemId: string
): Promise<SharedMedia[]> {
    const media: SharedMedia[] = [];
    for (const file of entry.manifest.files) {
        const copiedMedia = await copySharedFile(services, entry, file, itemId);
        if (copiedMedia) media.push(copiedMedia);
    }
    return media;
}

export function getInboxFileType(file: InboxFile): MediaType | null {
    return getMediaType(file.mimeType ?? null, file.originalName ?? file.fileName);
}

async function copySharedFile(
    services: MediaServices,
    entry: InboxEntry,
    file: InboxFile,
    itemId: string
): Promise<SharedMedia | null> {
    const { device, fileStore, shareInbox } = services;
    const mediaType = getInboxFileType(file);
    const sourcePath = getEntryFilePath(entry.id, file.fileName);
    if (!mediaType || !(await shareInbox.files.getByteCount(sourcePath))) return null;

    // The copy comes first, because iOS decodes a video only from a file with an extension.
    const id = device.createUuid();
    const localPath = getMediaPath(itemId, id, mediaType.extension);
    await fileStore.copyFromUri(shareInbox.files.getUri(sourcePath), localPath);
    const decoded = await decodeThumbnail(services, localPath, mediaType);
    if (!decoded && mediaType.category === 'image') {
        await fileStore.deletePath(localPath);
        return null;
    }

    const thumbnail = decoded && (await writeThumbnail(services, itemId, decoded));
    const { width, height } = decoded?.sourceSize ?? UNKNOWN_VIDEO_SIZE;
    const imageKind = isScreenshot(file, { width, height }, entry.manifest.screenSize)
        ? 'screenshot'
        : 'photo';
    const thumbnailPath = thumbnail?.path ?? null;
    return {
        kind: mediaType.category === 'video' ? 'video' : imageKind,
        fileName: file.fileName,
        originalName: file.originalName ?? null,
        attachment: { id, localPath, thumbnailPath, width, height, mime: mediaType.mimeType },
        thumbnail,
    };
}

/** Returns `null` when the file cannot be decoded. */
async function decodeThumbnail(
    { fileStore, imageProcessor }: MediaServices,
    path: string,
    { category }: MediaType
): Promise<Thumbnail | null> {
    const uri = fileStore.getUri(path);
    try {
        return category === 'image'
            ? await imageProcessor.createImageThumbnail(uri, GRID_THUMBNAIL_BOUNDS)
            : await imageProcessor.createVideoThumbnail(uri, COVER_BOUNDS);
    } catch (error) {
        if (isStorageFullError(error)) throw error;
        return null;
    }
}

async function writeThumbnail(
    { device, fileStore }: MediaServices,
    itemId: string,
    { bytes, size }: Thumbnail
): Promise<Cover> {
    const path = getMediaPath(itemId, device.createUuid(), 'jpg');
    await fileStore.writeBytes(path, bytes);
    return { path, width: size.width, height: size.height };
}
