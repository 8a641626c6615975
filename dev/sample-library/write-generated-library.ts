import { insertItems, type NewItem } from '@/stores/db/insert-items';
import type { Store } from '@/stores/db/store';
import { GRID_THUMBNAIL_BOUNDS } from '@/utils/media-paths';
import { type GeneratorOptions, generateItems, getSharedCover } from './generate-items';
import { PICTURE_NAMES } from './pictures/pictures';
import type { PictureServices } from './write-sample-library';

/** The store indexes a write of this size at once, so the library is searchable when it is done. */
const BATCH_SIZE = 250;

/** Adds generated items to `store`. The picture files that they name are written separately. */
export async function writeGeneratedLibrary(
    store: Store,
    options: GeneratorOptions,
    onProgress?: (writtenCount: number) => void
): Promise<void> {
    const batch: NewItem[] = [];
    let generatedCount = 0;
    for (const item of generateItems(options)) {
        batch.push(item);
        generatedCount += 1;
        if (batch.length < BATCH_SIZE && generatedCount < options.itemCount) continue;
        await store.write((transaction) => insertItems(transaction, batch.splice(0)));
        onProgress?.(generatedCount);
    }
}

export async function writeSharedCovers({
    fileStore,
    renderPicture,
}: PictureServices): Promise<void> {
    await Promise.all(
        PICTURE_NAMES.map(async (name) => {
            const bytes = await renderPicture(name, GRID_THUMBNAIL_BOUNDS);
            await fileStore.writeBytes(getSharedCover(name).path, bytes);
        })
    );
}
