import type { FileStore } from '@/services/file-store';
import type { Services } from '@/services/services';
import { INBOX_FORMAT_VERSION, type InboxFile, type InboxManifest } from '@/utils/inbox-manifest';
import { LIMITS } from '@/utils/limits';
import { getMediaType, type MediaType } from '@/utils/media-types';
import { isStorageFullError } from '@/utils/storage-full-error';
import { getEntryDirectory, MANIFEST_FILE_NAME, STAGING_DIRECTORY } from './inbox-paths';

/** A `PickedFile` is one. */
export interface SharedFile {
    /** A URI that `FileStore.copyFromUri` accepts. */
    uri: string;
    name: string;
    mimeType: string | null;
    /** When known, a file over the limit is refused before it is copied. */
    byteCount: number | null;
    isScreenshot?: boolean;
}

export interface Share {
    text?: string;
    subject?: string;
    url?: string;
    files?: readonly SharedFile[];
}

export type ShareRefusalReason =
    /** No text, and no image or video file. */
    | 'unsupported'
    /** No text, and no file could be read. */
    | 'unreadable'
    | 'tooManyFiles'
    | 'imageTooLarge'
    | 'videoTooLarge'
    | 'textTooLong'
    | 'storageFull';

export interface ShareRefusal {
    status: 'refused';
    reason: ShareRefusalReason;
}

export type InboxWriteResult = { status: 'written'; entryId: string } | ShareRefusal;

type WriterServices = Pick<Services, 'shareInbox' | 'device' | 'clock'>;
type MediaFile = SharedFile & { mediaType: MediaType };

/** Writes `share` as one inbox entry, as the native share sheets do. A refusal leaves no file. */
export async function writeInboxEntry(
    services: WriterServices,
    share: Share
): Promise<InboxWriteResult> {
    const reason = findRefusalReason(share);
    if (reason) return { status: 'refused', reason };

    const { files } = services.shareInbox;
    const entryId = services.device.createUuid();
    const stagingDirectory = `${STAGING_DIRECTORY}/${entryId}`;
    try {
        const stagingReason = await stageEntry(services, share, stagingDirectory);
        if (stagingReason) return { status: 'refused', reason: stagingReason };
        await files.movePath(stagingDirectory, getEntryDirectory(entryId));
        return { status: 'written', entryId };
    } catch (error) {
        if (isStorageFullError(error)) return { status: 'refused', reason: 'storageFull' };
        throw error;
    } finally {
        await files.deletePath(stagingDirectory);
    }
}

function findRefusalReason(share: Share): ShareRefusalReason | null {
    const { text = '', subject = '', url = '', files = [] } = share;
    if (new TextEncoder().encode(text + subject + url).length > LIMITS.textByteCount) {
        return 'textTooLong';
    }
    if (files.length > LIMITS.shareFileCount) return 'tooManyFiles';

    const mediaFiles = getMediaFiles(share);
    if (mediaFiles.length === 0 && !hasText(share)) return 'unsupported';
    const sizeReasons = mediaFiles.map((file) => findSizeReason(file.mediaType, file.byteCount));
    return sizeReasons.find((reason) => reason !== null) ?? null;
}

/** A subject alone counts only without files: beside a file it is just that file's name. */
function hasText({ text = '', subject = '', url = '', files = [] }: Share): boolean {
    return /\S/.test(text + url + (files.length === 0 ? subject : ''));
}

function getMediaFiles({ files = [] }: Share): MediaFile[] {
    return files.flatMap((file) => {
        const mediaType = getMediaType(file.mimeType, file.name);
        return mediaType ? [{ ...file, mediaType }] : [];
    });
}

function findSizeReason(type: MediaType, byteCount: number | null): ShareRefusalReason | null {
    if (byteCount === null) return null;
    if (type.category === 'image') {
        return byteCount > LIMITS.imageByteCount ? 'imageTooLarge' : null;
    }
    return byteCount > LIMITS.videoByteCount ? 'videoTooLarge' : null;
}

async function stageEntry(
    { shareInbox: { files }, device, clock }: WriterServices,
    share: Share,
    directory: string
): Promise<ShareRefusalReason | null> {
    const copiedFiles: InboxFile[] = [];
    for (const [index, file] of getMediaFiles(share).entries()) {
        const fileName = `file-${index}.${file.mediaType.extension}`;
        const path = `${directory}/${fileName}`;
        if (!(await copyReadableFile(files, file.uri, path))) continue;
        const sizeReason = findSizeReason(file.mediaType, await files.getByteCount(path));
        if (sizeReason) return sizeReason;
        copiedFiles.push({
            fileName,
            originalName: file.name,
            mimeType: file.mediaType.mimeType,
            isScreenshot: file.isScreenshot,
        });
    }
    if (copiedFiles.length === 0 && !hasText(share)) return 'unreadable';

    const manifest: InboxManifest = {
        version: INBOX_FORMAT_VERSION,
        sharedAt: clock.getTime(),
        text: share.text,
        subject: share.subject,
        url: share.url,
        files: copiedFiles,
        failedFileCount: (share.files?.length ?? 0) - copiedFiles.length,
        screenSize: device.getScreenSize(),
    };
    const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
    await files.writeBytes(`${directory}/${MANIFEST_FILE_NAME}`, manifestBytes);
    return null;
}

/** Returns `false` when the source cannot be read. A full disk rejects. */
async function copyReadableFile(files: FileStore, uri: string, path: string): Promise<boolean> {
    try {
        await files.copyFromUri(uri, path);
        return true;
    } catch (error) {
        if (isStorageFullError(error)) throw error;
        return false;
    }
}
