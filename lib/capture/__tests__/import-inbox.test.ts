import { beginAttempt, MAX_ATTEMPT_COUNT } from '@/lib/capture/import-attempts';
import { getEntryFilePath, MANIFEST_FILE_NAME } from '@/lib/capture/inbox-paths';
import { REDELIVERY_WINDOW_MS } from '@/lib/capture/recent-shares';
import type { Store } from '@/stores/db/store';
import { createTestServices } from '@/test/create-test-services';
import {
    createPhoto,
    DAMAGED_PHOTO,
    deliverShare,
    importShares,
    launchImporter,
    listItems,
    listStoredFiles,
} from './capture-fixtures';

const DISK_FULL_ERROR = new Error('ENOSPC: no space left on device');

function waitForNewItem(store: Store): Promise<void> {
    return new Promise((resolve) => {
        store.subscribe(({ scopes }) => scopes.has('membership') && resolve());
    });
}

describe('an import starts', () => {
    test('when the app comes to the foreground', async () => {
        const { services, store } = await launchImporter();
        await deliverShare(services, { text: 'Hello' });

        services.appLifecycle.setForeground(true);
        await waitForNewItem(store);

        expect(await listItems(store)).toHaveLength(1);
    });

    test('when the share sheet adds an entry', async () => {
        const { services, store } = await launchImporter();
        await deliverShare(services, { text: 'Hello' });

        services.shareInbox.notifySubscribers();
        await waitForNewItem(store);

        expect(await listItems(store)).toHaveLength(1);
    });
});

describe('each share is saved once', () => {
    test('when its entry appears again', async () => {
        const { services, store, importer } = await launchImporter();
        const entryId = await deliverShare(services, { text: 'Hello' });
        await importer.importInbox();
        services.clock.advanceTime(REDELIVERY_WINDOW_MS + 1);

        await deliverShare(services, { text: 'Hello' }, entryId);
        await importer.importInbox();

        expect(await listItems(store)).toHaveLength(1);
    });

    test('when it is delivered as two entries', async () => {
        const share = { files: [await createPhoto()], sharedAt: 1000 };

        const { items } = await importShares(share, { ...share, sharedAt: 2000 });

        expect(items).toHaveLength(1);
    });

    test('when different shares have the same time', async () => {
        const { items } = await importShares(
            { text: 'One', sharedAt: 1000 },
            { text: 'Two', sharedAt: 1000 },
            { files: [await createPhoto(10)], sharedAt: 1000 },
            { files: [await createPhoto(11)], sharedAt: 1000 }
        );

        expect(items).toHaveLength(4);
    });

    test('when the same text is shared again later', async () => {
        const { items } = await importShares({ text: 'Buy milk' }, { text: 'Buy milk' });

        expect(items).toHaveLength(2);
    });
});

describe('an entry that cannot be saved', () => {
    test.each(['', '{"version":1', 'null', '{"version":1,"files":[{"fileName":"../a"}]}'])(
        'is quarantined with its manifest %j and blocks no other',
        async (manifestText) => {
            const services = createTestServices();
            const { files } = services.shareInbox;
            const bytes = new TextEncoder().encode(manifestText);
            await files.writeBytes(getEntryFilePath('damaged', MANIFEST_FILE_NAME), bytes);
            await deliverShare(services, { text: 'Hello' });

            const { store } = await launchImporter(services);

            const [name] = await files.listDirectory('quarantine');
            expect(await files.readBytes(`quarantine/${name}/manifest.json`)).toEqual(bytes);
            expect(await files.listDirectory('inbox')).toEqual([]);
            expect(await listItems(store)).toHaveLength(1);
        }
    );

    test.each([
        ['unsupported', { text: ' \n' }],
        ['unsupported', { files: [{ mimeType: 'application/zip', bytes: new Uint8Array(1) }] }],
        ['unreadable', { files: [DAMAGED_PHOTO] }],
    ])('is reported as %s and leaves no item or file', async (reason, share) => {
        const { services, importer, items } = await importShares(share);

        expect(await importer.getProblems()).toEqual([{ reason, count: 1 }]);
        expect([items, listStoredFiles(services)]).toEqual([[], []]);
    });

    test('is still reported after a relaunch', async () => {
        const { services } = await importShares({ files: [DAMAGED_PHOTO] });

        const { importer } = await launchImporter(services);

        expect(await importer.getProblems()).toHaveLength(1);
    });

    test('is no longer reported once dismissed', async () => {
        const { importer } = await importShares({ files: [DAMAGED_PHOTO] });

        await importer.dismissProblem('unreadable');

        expect(await importer.getProblems()).toEqual([]);
    });
});

test('an entry that kills the app at every launch is quarantined', async () => {
    const { services, store, importer } = await launchImporter();
    const entryId = await deliverShare(services, { files: [await createPhoto()] });
    for (let count = 0; count < MAX_ATTEMPT_COUNT; count++) {
        await store.write((transaction) => beginAttempt(transaction, entryId));
    }

    await importer.importInbox();

    expect(await importer.getProblems()).toEqual([{ reason: 'failed', count: 1 }]);
});

describe('an entry of a newer format', () => {
    test('stays in the inbox through any number of imports, and is reported', async () => {
        const { services, importer } = await importShares({ version: 2 as 1, text: 'Hello' });

        for (let count = 0; count < 10; count++) await importer.importInbox();

        expect(await services.shareInbox.files.listDirectory('inbox')).toHaveLength(1);
        expect(await importer.getProblems()).toEqual([{ reason: 'newerVersion', count: 1 }]);
    });
});

describe('when copying a file keeps failing', () => {
    async function importPhotoAndText(error: Error) {
        const services = createTestServices();
        const copyFromUri = jest.spyOn(services.fileStore, 'copyFromUri').mockRejectedValue(error);
        await deliverShare(services, { files: [await createPhoto()], sharedAt: 1 });
        await deliverShare(services, { text: 'Hello', sharedAt: 2 });
        return { ...(await launchImporter(services)), copyFromUri };
    }

    test.each([
        ['storageFull', DISK_FULL_ERROR],
        ['failed', new Error('EIO')],
    ])('the entry is reported as %s and the next one is saved', async (reason, error) => {
        const { store, importer } = await importPhotoAndText(error);

        expect(await importer.getProblems()).toEqual([{ reason, count: 1 }]);
        expect(await listItems(store)).toMatchObject([{ kind: 'text' }]);
    });

    test('the entry waits for free space through any number of imports', async () => {
        const { store, importer, copyFromUri } = await importPhotoAndText(DISK_FULL_ERROR);
        for (let count = 0; count < 10; count++) await importer.importInbox();

        copyFromUri.mockRestore();
        await importer.importInbox();

        expect(await listItems(store)).toHaveLength(2);
        expect(await importer.getProblems()).toEqual([]);
    });

    test('the user can try the quarantined entry again', async () => {
        const { store, importer, copyFromUri } = await importPhotoAndText(new Error('EIO'));

        copyFromUri.mockRestore();
        await importer.retryFailedEntries();

        expect(await listItems(store)).toHaveLength(2);
        expect(await importer.getProblems()).toEqual([]);
    });
});
