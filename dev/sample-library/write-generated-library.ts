import { insertItems, type NewItem } from '@/stores/db/insert-items';
import { indexStaleItems } from '@/stores/db/search-index';
import type { Store } from '@/stores/db/store';
import type { Transaction } from '@/stores/db/transaction';
import { GRID_THUMBNAIL_BOUNDS } from '@/utils/media-paths';
import { type GeneratorOptions, generateItems, getSharedCover } from './generate-items';
import { PICTURE_NAMES } from './pictures/pictures';
import type { PictureServices } from './write-sample-library';

const BATCH_SIZE = 250;

async function finishIndexing(transaction: Transaction): Promise<void> {
    let indexedCount: number;
    do indexedCount = await indexStaleItems(transaction);
    while (indexedCount > 0);
}

/** Adds and indexes generated items. The picture files that they name are written separately. */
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
        await store.write(finishIndexing);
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
