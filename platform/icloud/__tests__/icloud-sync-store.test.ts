import { createNodeFileStore } from '@/dev/node/file-store';
import type { IcloudDriveModule } from '@/modules/icloud-drive/icloud-drive-module';
import { createIcloudSyncStore, DOWNLOAD_TIMEOUT_MS } from '@/platform/icloud/icloud-sync-store';
import type { SyncStore } from '@/services/sync-store';
import { createTemporaryDirectory } from '@/test/cleanup';
import {
    type ContainerFile,
    createContainerFile,
    createFakeIcloudDrive,
} from '@/test/fakes/icloud-drive-module';
import { systemClock } from '@/utils/system-clock';

const BYTES = Uint8Array.of(1, 2, 3);

let files: Map<string, ContainerFile>;

function createStore(overrides: Partial<IcloudDriveModule> = {}): SyncStore {
    return createIcloudSyncStore({
        icloudDrive: { ...createFakeIcloudDrive(files), ...overrides },
        fileStore: createNodeFileStore(createTemporaryDirectory()),
        clock: systemClock,
    });
}

beforeEach(() => {
    files = new Map();
    jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('is signed out without an account', async () => {
    const store = createStore({ getAccountId: async () => null });

    expect(await store.getStatus()).toEqual({ state: 'signedOut' });
});

test.each([
    ['ERR_ICLOUD_SIGNED_OUT', 'signedOut'],
    ['ERR_UNEXPECTED', 'refused'],
])('maps the native error %s to the reason %s', async (code, reason) => {
    const store = createStore({ listFiles: () => Promise.reject({ code }) });

    await expect(store.listChangeFiles()).rejects.toMatchObject({ reason });
});

test('lists a file as not uploaded until iCloud confirms it', async () => {
    files.set('changes.a', createContainerFile({ isUploaded: false }));

    expect(await createStore().listChangeFiles()).toEqual([{ name: 'a', isUploaded: false }]);
});

test('ignores the copy that iCloud makes of a conflicting file', async () => {
    files.set('media.a 2.jpg', createContainerFile());

    expect(await createStore().listMediaFiles()).toEqual([]);
});

test('waits for the download of a listed change file', async () => {
    files.set('changes.a', createContainerFile({ bytes: BYTES, isDownloaded: false }));
    const store = createStore({
        startDownloads: async (names) =>
            void setTimeout(() => createFakeIcloudDrive(files).startDownloads(names), 2000),
    });
    await store.listChangeFiles();

    const result = store.pullChanges('a');
    await jest.advanceTimersByTimeAsync(3000);

    expect(await result).toEqual(BYTES);
});

test('shares one download timeout between the change files of a listing', async () => {
    files.set('changes.a', createContainerFile({ isDownloaded: false }));
    files.set('changes.b', createContainerFile({ isDownloaded: false }));
    const store = createStore({ startDownloads: async () => {} });
    await store.listChangeFiles();

    const firstResult = store.pullChanges('a');
    await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS);

    expect(await firstResult).toBeNull();
    expect(await store.pullChanges('b')).toBeNull();
});

test('downloads a media file only after it is requested', async () => {
    files.set('media.a', createContainerFile({ isDownloaded: false }));
    const store = createStore();
    await store.listMediaFiles();

    expect(await store.downloadMediaFile('a', 'a.jpg')).toBe(false);
    expect(await store.downloadMediaFile('a', 'a.jpg')).toBe(true);
});

describe('when an upload exceeds the quota', () => {
    let store: SyncStore;

    beforeEach(async () => {
        files.set('media.a', createContainerFile({ isUploaded: false, isOverQuota: true }));
        store = createStore({ copyToContainer: async () => {} });
        await store.listMediaFiles();
    });

    test('rejects further media files as storageFull', async () => {
        await expect(store.uploadMediaFile('b', 'b.jpg')).rejects.toMatchObject({
            reason: 'storageFull',
        });
    });

    test('still accepts change files', async () => {
        await store.pushChanges('b', BYTES);

        expect(await store.pullChanges('b')).toEqual(BYTES);
    });

    test('accepts media files again after the upload succeeds', async () => {
        files.set('media.a', createContainerFile());
        await store.listMediaFiles();

        await expect(store.uploadMediaFile('b', 'b.jpg')).resolves.toBeUndefined();
    });
});
