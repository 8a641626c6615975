import { getItems, getItemText } from '@/stores/db/item-queries';
import { getTopicSummaries } from '@/stores/db/label-queries';
import { getSettings } from '@/stores/db/settings';
import { getConflictingNotes } from '@/stores/db/sync/note-versions';
import { type RowReader, selectValues } from '@/stores/db/transaction';
import { getMediaFileName } from '@/utils/media-paths';

/**
 * Every simulated write also adds an automatic tag with its id. A record carries an item's whole
 * state, so these tags tell the model which writes a device has seen.
 */
export const MARKER_PREFIX = 'write';

export type ItemView = Awaited<ReturnType<typeof readItemViews>>[number];

/** Returns what the user sees of each item. Its URL identifies it on every device. */
export async function readItemViews(reader: RowReader) {
    const itemIds = await selectValues(reader, 'SELECT id AS value FROM items ORDER BY url');
    const views = [];
    for (const item of await getItems(reader, itemIds)) {
        const markers = item.tags.filter((tag) => tag.startsWith(MARKER_PREFIX));
        const attachmentPaths = item.attachments.map((attachment) => attachment.localPath);
        views.push({
            local: { id: item.id, paths: [item.cover?.path ?? [], attachmentPaths].flat() },
            url: String(item.url),
            writeIds: markers.map((marker) => Number(marker.slice(MARKER_PREFIX.length))),
            tags: item.tags,
            createdAt: item.createdAt,
            lastSavedAt: item.lastSavedAt,
            conflictingNotes: (await getConflictingNotes(reader, item.id)).sort(),
            attachmentNames: attachmentPaths.map(getMediaFileName),
            fields: {
                title: item.title,
                note: item.note,
                color: item.color,
                archived: item.isArchived,
                deleted: item.deletedAt !== null,
                topic: item.topicName,
                cover: item.cover && getMediaFileName(item.cover.path),
                text: await getItemText(reader, item.id),
                tag: item.tags.includes('shared'),
            },
        });
    }
    return views;
}

/** Returns the state that must be equal on all devices. */
export async function readSharedState(reader: RowReader) {
    return {
        items: (await readItemViews(reader)).map(({ local, ...view }) => view),
        topics: (await getTopicSummaries(reader)).map(({ name, itemCount }) => [name, itemCount]),
        settings: await getSettings(reader),
    };
}
