import { createNodeFileStore } from '@/dev/node/file-store';
import { createTemporaryDirectory } from '@/test/cleanup';

const BYTES = new Uint8Array([1, 2, 3]);

function createFileStore() {
    return createNodeFileStore(`${createTemporaryDirectory()}/root`);
}

test.each(['', '../a', 'a/../../b', '/a', 'a//b', './a', 'a\\b'])('refuses the path %j', (path) => {
    expect(() => createFileStore().getUri(path)).toThrow(/below the root/);
});

test('treats a missing path as empty', async () => {
    const fileStore = createFileStore();

    await fileStore.deletePath('a/b');

    expect(await fileStore.getByteCount('a/b')).toBeNull();
    expect(await fileStore.listDirectory('a')).toEqual([]);
});

test('shows a streamed file only after its commit', async () => {
    const fileStore = createFileStore();
    const writer = await fileStore.openWriter('a/b');
    await writer.appendBytes(BYTES);
    expect(await fileStore.listDirectory('a')).toEqual([]);

    await writer.commit();

    expect(await fileStore.readBytes('a/b')).toEqual(BYTES);
});

test('reads fewer bytes at the end of a file', async () => {
    const fileStore = createFileStore();
    await fileStore.writeBytes('a', BYTES);
    const reader = await fileStore.openReader('a');

    const bytes = await reader.readBytes(2, 10);
    await reader.close();

    expect(bytes).toEqual(new Uint8Array([3]));
});
