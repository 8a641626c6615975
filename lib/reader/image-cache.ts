import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { downloadImage } from '@/lib/page-loading/requests';
import type { Services } from '@/services/services';
import { getItemDirectory } from '@/utils/media-paths';

type ImageServices = Pick<Services, 'clock' | 'fileStore' | 'networkMonitor' | 'pageFetcher'>;

/**
 * Returns the path of the image at `url`, which it downloads once, or `null` when it cannot. The
 * file lies in the item's directory, so a purge deletes it. The image view is never given `url`,
 * because on iOS it would store and send cookies.
 */
export async function loadCachedImage(
    services: ImageServices,
    itemId: string,
    url: string,
    signal: AbortSignal
): Promise<string | null> {
    const { fileStore, networkMonitor } = services;
    const fileName = bytesToHex(sha256(utf8ToBytes(url)));
    const path = `${getItemDirectory(itemId)}/reader-images/${fileName}`;
    if ((await fileStore.getByteCount(path)) !== null) return path;
    if (networkMonitor.getState() === 'offline') return null;

    const download = await downloadImage(services, url, signal);
    if (typeof download === 'string') return null;
    await fileStore.writeBytes(path, download);
    return path;
}
