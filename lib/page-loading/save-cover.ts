import type { Thumbnail } from '@/services/image-processor';
import { getItem } from '@/stores/db/item-queries';
import { claimFiles, releaseFiles, reserveFiles } from '@/stores/db/unreferenced-files';
import { LIMITS } from '@/utils/limits';
import { COVER_BOUNDS, getMediaPath } from '@/utils/media-paths';
import { runWithTimeout } from '@/utils/run-with-timeout';
import type { PageContext } from './page-context';
import { updatePageFields } from './page-fields';
import { downloadImage } from './requests';

/** A smaller image is a tracking pixel, a spacer or a favicon. */
const MIN_COVER_SIDE_LENGTH = 48;
/** Outside the item's directory, so that a purge during the download leaves no empty directory. */
const DOWNLOADS_DIRECTORY = 'cover-downloads';

/** Returns `null` when `bytes` are not an image or are too small for a cover. */
async function createCoverThumbnail(
    { services: { device, fileStore, imageProcessor }, store }: PageContext,
    bytes: Uint8Array
): Promise<Thumbnail | null> {
    const sourcePath = `${DOWNLOADS_DIRECTORY}/${device.createUuid()}`;
    await store.write((transaction) => reserveFiles(transaction, [sourcePath]));
    try {
        await fileStore.writeBytes(sourcePath, bytes);
        const thumbnail = await imageProcessor
            .createImageThumbnail(fileStore.getUri(sourcePath), COVER_BOUNDS)
            .catch(() => null);
        const { width = 0, height = 0 } = thumbnail?.sourceSize ?? {};
        return Math.min(width, height) >= MIN_COVER_SIDE_LENGTH ? thumbnail : null;
    } finally {
        await store.write((transaction) => releaseFiles(transaction, [sourcePath]));
    }
}

async function replaceCover(
    { services: { device, fileStore }, store }: PageContext,
    itemId: string,
    { bytes, size }: Thumbnail
): Promise<void> {
    const coverPath = getMediaPath(itemId, device.createUuid(), 'jpg');
    await store.write((transaction) => reserveFiles(transaction, [coverPath]));
    await fileStore.writeBytes(coverPath, bytes);
    await store.write(async (transaction) => {
        const item = await getItem(transaction, itemId);
        if (!item) return releaseFiles(transaction, [coverPath]);
        const coverSize = { coverWidth: size.width, coverHeight: size.height };
        await updatePageFields(transaction, itemId, { coverPath, ...coverSize });
        await claimFiles(transaction, [coverPath]);
        if (item.cover) await releaseFiles(transaction, [item.cover.path]);
    });
}

/**
 * Makes the first usable image of `coverUrls` the item's cover; without one, the current cover
 * stays. Returns `false` when a download failed that a retry could complete.
 */
export function saveCover(
    context: PageContext,
    itemId: string,
    coverUrls: readonly string[],
    signal: AbortSignal
): Promise<boolean> {
    const { services } = context;
    // All candidates share one timeout, so that a dead image host cannot hold up the queue.
    return runWithTimeout(services.clock, LIMITS.pageTimeoutMs, signal, async (timeoutSignal) => {
        let isFinal = true;
        for (const url of coverUrls) {
            const download = await downloadImage(services, url, timeoutSignal);
            if (download === 'unavailable') isFinal = false;
            if (typeof download === 'string') continue;
            const thumbnail = await createCoverThumbnail(context, download);
            if (!thumbnail) continue;
            await replaceCover(context, itemId, thumbnail);
            return true;
        }
        return isFinal;
    });
}
