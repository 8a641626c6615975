import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createDirectorySyncStore } from '@/dev/node/directory-sync-store';
import { createNodeFileStore } from '@/dev/node/file-store';
import { createTemporaryDirectory } from '@/test/cleanup';
import { createFakeClock } from '@/test/fakes/clock';

const BYTES = Uint8Array.of(1, 2, 3);

function createStore(cloudDirectory = createTemporaryDirectory()) {
    const clock = createFakeClock();
    const fileStore = createNodeFileStore(createTemporaryDirectory());
    const store = createDirectorySyncStore({ cloudDirectory, fileStore, clock });
    return { store, clock, cloudDirectory };
}

test('is unreachable while its directory is missing', async () => {
    const { store } = createStore(join(createTemporaryDirectory(), 'missing'));

    expect(await store.getStatus()).toEqual({ state: 'unreachable' });
});

test('leaves no file after a failed upload', async () => {
    const { store, cloudDirectory } = createStore();

    await expect(store.uploadMediaFile('a', 'missing.jpg')).rejects.toThrow('ENOENT');
    expect(readdirSync(join(cloudDirectory, 'media'))).toEqual([]);
});

test.each(['unreachable', 'refused', 'signedOut', 'storageFull'] as const)(
    'rejects an upload with the injected fault %s',
    async (reason) => {
        const { store } = createStore();
        store.setFault(reason);

        await expect(store.pushChanges('a', BYTES)).rejects.toMatchObject({ reason });
    }
);

test('still reads when the storage is full', async () => {
    const { store } = createStore();
    await store.pushChanges('a', BYTES);

    store.setFault('storageFull');

    expect(await store.pullChanges('a')).toEqual(BYTES);
});

test('writes only after the injected delay', async () => {
    const { store, clock } = createStore();
    store.setDelay(1000);
    const upload = store.pushChanges('a', BYTES);
    store.setDelay(0);

    expect(await store.pullChanges('a')).toBeNull();
    clock.advanceTime(1000);
    await upload;
    expect(await store.pullChanges('a')).toEqual(BYTES);
});
