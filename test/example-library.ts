import { randomUUID } from 'node:crypto';
import type { FileStore } from '@/services/file-store';
import { moveItemsToTrash, setItemNote } from '@/stores/db/item-edits';
import { purgeItems } from '@/stores/db/purge';
import { setSetting } from '@/stores/db/settings';
import type { Store } from '@/stores/db/store';
import { setSummaryContent } from '@/stores/db/summaries';
import { getMediaPath } from '@/utils/media-paths';
import { insertTestItem } from './insert-test-item';

async function insertScreenshot(fileStore: FileStore, store: Store): Promise<void> {
    const id = randomUUID();
    const localPath = getMediaPath(id, 'original', 'png');
    const thumbnailPath = getMediaPath(id, 'thumbnail', 'jpg');
    for (const path of [localPath, thumbnailPath]) {
        await fileStore.writeBytes(path, Buffer.from(path));
    }
    const size = { width: 9, height: 20 };
    await insertTestItem(store, {
        id,
        kind: 'screenshot',
        ocrText: 'Boarding gate 12',
        isArchived: true,
        cover: { path: thumbnailPath, ...size },
        attachments: [{ id: randomUUID(), localPath, thumbnailPath, mime: 'image/png', ...size }],
    });
}

/** Writes a small library that uses every kind of stored value: three items and a purged one. */
export async function writeExampleLibrary(fileStore: FileStore, store: Store): Promise<void> {
    const articleId = await insertTestItem(store, {
        url: 'https://ridges.example/walks?day=1',
        title: 'Crème brûlée on the ridge',
        siteName: 'Ridges',
        bodyText: 'The first hut',
        blocks: [{ type: 'paragraph', spans: [{ text: 'The first hut', isBold: true }] }],
        topic: { name: 'Hiking', source: 'user' },
        tags: [
            { label: 'Alps', source: 'auto' },
            { label: 'Snow', source: 'user', isRemoved: true },
        ],
        color: 'green',
        readingPosition: 0.5,
    });
    await insertScreenshot(fileStore, store);
    const trashedId = await insertTestItem(store, { kind: 'text', bodyText: '古池や 🐸' });
    const purgedId = await insertTestItem(store);

    await store.write(async (transaction) => {
        const summary = { points: ['Start early'], isSampled: false, createdAt: transaction.time };
        await setSummaryContent(transaction, articleId, summary);
        await setItemNote(transaction, articleId, 'For June');
        await setSetting(transaction, 'autoOrganize', false);
        await moveItemsToTrash(transaction, [trashedId, purgedId]);
        await purgeItems(transaction, [purgedId]);
    });
}
