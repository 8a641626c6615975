import fc from 'fast-check';
import omit from 'lodash/omit';
import { getCompleteTopics } from '@/stores/db/export-queries';
import { getItemBlocks, getItems, getItemText } from '@/stores/db/item-queries';
import { getSummary, setSummaryContent } from '@/stores/db/summaries';
import { findOrCreateTopic } from '@/stores/db/topics';
import { insertTestItem } from '@/test/insert-test-item';
import { ITEM_COLORS } from '@/utils/item-colors';
import { ITEM_KINDS } from '@/utils/item-kinds';
import { getMediaPath } from '@/utils/media-paths';
import {
    exportContent,
    importContent,
    openTestLibrary,
    readAllItems,
    type TestLibrary,
} from './test-library';

const DEVICE_FIELDS = ['topicId', 'pageStatus', 'ocrStatus', 'sortStatus'];

const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('a\r\nb', '"\\', '\u2028'));
const optionalText = fc.option(text);
const time = fc.integer({ min: 1, max: Date.UTC(2027, 0) });
const source = fc.constantFrom('auto', 'user');
const smallArray = <Value>(element: fc.Arbitrary<Value>) => fc.array(element, { maxLength: 3 });

const entry = fc.record({
    item: fc.record({
        id: fc.uuid(),
        kind: fc.constantFrom(...ITEM_KINDS),
        title: text,
        titleSource: fc.constantFrom('placeholder', 'sharedText', 'page', 'user'),
        language: fc.constantFrom('en-US', 'ja'),
        createdAt: time,
        lastSavedAt: time,
        deletedAt: fc.option(time),
        fetchedAt: fc.option(time),
        siteName: optionalText,
        developer: optionalText,
        community: optionalText,
        bodyText: optionalText,
        blocks: smallArray(fc.record({ type: fc.constant('code'), text })),
        ocrText: optionalText,
        note: optionalText,
        topic: fc.option(fc.record({ name: fc.constantFrom('Food', 'Über', null), source })),
        tags: smallArray(fc.record({ label: text, source, isRemoved: fc.boolean() })),
        color: fc.option(fc.constantFrom(...ITEM_COLORS)),
        isArchived: fc.boolean(),
        readingPosition: fc.integer({ min: 0, max: 7 }).map((step) => step / 7),
    }),
    files: smallArray(fc.uint8Array({ maxLength: 200 })),
    summary: fc.option(
        fc.record({ points: smallArray(text), isSampled: fc.boolean(), createdAt: time })
    ),
});
type Entry = typeof entry extends fc.Arbitrary<infer Value> ? Value : never;

async function insertEntry({ services, store }: TestLibrary, { item, files, summary }: Entry) {
    const attachments = [];
    for (const bytes of files) {
        const id = services.device.createUuid();
        const localPath = getMediaPath(item.id, id, 'png');
        const thumbnailPath = getMediaPath(item.id, services.device.createUuid(), 'jpg');
        await services.fileStore.writeBytes(localPath, bytes);
        await services.fileStore.writeBytes(thumbnailPath, bytes.subarray(1));
        attachments.push({ id, localPath, thumbnailPath, width: 4, height: 3, mime: 'image/png' });
    }
    const cover = attachments[0] && { path: attachments[0].thumbnailPath, width: 2, height: 1 };
    await insertTestItem(store, { ...item, attachments, cover });
    if (summary)
        await store.write((transaction) => setSummaryContent(transaction, item.id, summary));
}

/** Reads through the screens' queries too, so that a field missing from the backup's own shows. */
async function describeLibrary(library: TestLibrary) {
    const { services, store } = library;
    const completeItems = await readAllItems(library);
    const itemIds = completeItems.map(({ id }) => id);
    const items = [];
    for (const item of await getItems(store, itemIds)) {
        const paths = item.attachments.flatMap((file) => [
            file.localPath,
            file.thumbnailPath ?? '',
        ]);
        items.push({
            ...omit(item, DEVICE_FIELDS),
            text: await getItemText(store, item.id),
            blocks: await getItemBlocks(store, item.id),
            summary: await getSummary(store, item.id),
            files: await Promise.all(paths.map((path) => services.fileStore.readBytes(path))),
        });
    }
    return { completeItems, items, topics: await getCompleteTopics(store) };
}

test('restoring a backup reproduces every item, topic, tag and file', async () => {
    const entries = fc.uniqueArray(entry, { selector: ({ item }) => item.id, maxLength: 8 });
    const property = fc.asyncProperty(entries, source, async (libraryEntries, createdBy) => {
        const [original, restored] = [await openTestLibrary(), await openTestLibrary()];
        await original.store.write((transaction) =>
            findOrCreateTopic(transaction, 'Unused', createdBy)
        );
        for (const libraryEntry of libraryEntries) await insertEntry(original, libraryEntry);
        restored.services.clock.advanceTime(60_000);

        await importContent(restored, await exportContent(original, 'zip'));

        expect(await describeLibrary(restored)).toEqual(await describeLibrary(original));
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
});
