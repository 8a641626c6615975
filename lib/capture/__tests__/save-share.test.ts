import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Share, SharedFile } from '@/lib/capture/write-inbox-entry';
import { createTemporaryDirectory } from '@/test/cleanup';
import { LIMITS } from '@/utils/limits';
import { createPhoto, launchImporter, listItems } from './capture-fixtures';

function createFile(name: string, bytes: Uint8Array, byteCount = bytes.length): SharedFile {
    const path = join(createTemporaryDirectory(), name);
    writeFileSync(path, bytes);
    return { uri: pathToFileURL(path).href, name, mimeType: null, byteCount };
}

const BYTES = new Uint8Array([1, 2, 3]);

test('returns the new item', async () => {
    const { store, importer } = await launchImporter();

    const result = await importer.saveShare({ text: 'Hello' });

    const [item] = await listItems(store);
    expect(result).toEqual({ status: 'saved', itemId: item.id, failedFileCount: 0 });
});

test('counts the files that are unsupported or missing beside a photo', async () => {
    const { importer } = await launchImporter();
    const photo = createFile('a b#.jpg', (await createPhoto()).bytes);
    const files = [photo, createFile('a.zip', BYTES), { ...photo, uri: `${photo.uri}-missing` }];

    expect(await importer.saveShare({ files })).toMatchObject({ failedFileCount: 2 });
});

test('saves a link once when two saves overlap', async () => {
    const { importer } = await launchImporter();
    const texts = ['https://example.com/a', 'https://www.example.com/a/'];

    const results = await Promise.all(texts.map((text) => importer.saveShare({ text })));

    expect(results.map(({ status }) => status)).toEqual(['saved', 'alreadySaved']);
});

test('saves text of exactly the limit', async () => {
    const { importer } = await launchImporter();
    const text = 'é'.repeat(LIMITS.textByteCount / 2);

    expect(await importer.saveShare({ text })).toMatchObject({ status: 'saved' });
});

test.each<[string, () => Share]>([
    ['unsupported', () => ({ text: ' \n' })],
    ['unsupported', () => ({ subject: 'a.zip', files: [createFile('a.zip', BYTES)] })],
    ['unreadable', () => ({ files: [createFile('a.jpg', BYTES)] })],
    ['textTooLong', () => ({ text: `${'é'.repeat(LIMITS.textByteCount / 2)}!` })],
    ['tooManyFiles', () => ({ files: Array(101).fill(createFile('a.jpg', BYTES)) })],
    ['imageTooLarge', () => ({ files: [createFile('a.jpg', BYTES, LIMITS.imageByteCount + 1)] })],
    ['videoTooLarge', () => ({ files: [createFile('a.mov', BYTES, LIMITS.videoByteCount + 1)] })],
])('refuses as %s and keeps nothing', async (reason, createShare) => {
    const { services, store, importer } = await launchImporter();
    const { files } = services.shareInbox;

    const result = await importer.saveShare(createShare());

    expect(result).toEqual({ status: 'refused', reason });
    expect(await listItems(store)).toEqual([]);
    expect(await files.listDirectory('inbox')).toEqual([]);
    expect(await files.listDirectory('staging')).toEqual([]);
});

test('refuses when the disk is full', async () => {
    const { services, importer } = await launchImporter();
    jest.spyOn(services.shareInbox.files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

    expect(await importer.saveShare({ text: 'Hello' })).toMatchObject({ reason: 'storageFull' });
});
