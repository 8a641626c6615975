import { join } from 'node:path';
import { createNodeDatabaseFile } from '@/dev/node/database';
import { createNodeFileStore } from '@/dev/node/file-store';
import { createNodeImageProcessor } from '@/dev/node/image-processor';
import { openStore, type StoreServices } from '@/stores/db/store';
import { addCleanup, createTemporaryDirectory } from './cleanup';
import { createFakeAppLifecycle } from './fakes/app-lifecycle';
import { createFakeBilling } from './fakes/billing';
import { createFakeClock } from './fakes/clock';
import { createFakeDevice } from './fakes/device';
import { createFakeExternalApps } from './fakes/external-apps';
import { createFakeFilePicker } from './fakes/file-picker';
import { createFakeImageLabeler } from './fakes/image-labeler';
import { createFakeKeyboardShortcuts } from './fakes/keyboard-shortcuts';
import { createFakeLocalModel } from './fakes/local-model';
import { createFakeNetworkMonitor } from './fakes/network-monitor';
import { createFakePageFetcher } from './fakes/page-fetcher';
import { createFakePageRenderer } from './fakes/page-renderer';
import { createFakeShareInbox } from './fakes/share-inbox';
import { createFakeCloud, createFakeSyncStore } from './fakes/sync-store';
import { createFakeTextReader } from './fakes/text-reader';
import { createFakeWindowManager } from './fakes/window-manager';

export type TestServices = ReturnType<typeof createTestServices>;

/** One device: real SQLite and files in a temporary directory, and a fake for everything else. */
export function createTestServices({ cloud = createFakeCloud() } = {}) {
    const directory = createTemporaryDirectory();
    const clock = createFakeClock();
    const fileStore = createNodeFileStore(join(directory, 'files'));
    const networkMonitor = createFakeNetworkMonitor();
    return {
        directory,
        appLifecycle: createFakeAppLifecycle(),
        billing: createFakeBilling(),
        clock,
        databaseFile: createNodeDatabaseFile(join(directory, 'library.db')),
        device: createFakeDevice(),
        externalApps: createFakeExternalApps(),
        filePicker: createFakeFilePicker(),
        fileStore,
        imageLabeler: createFakeImageLabeler(),
        imageProcessor: createNodeImageProcessor(),
        keyboardShortcuts: createFakeKeyboardShortcuts(),
        // Without a model, a test's items keep the topics and tags that it gives them.
        localModel: createFakeLocalModel(clock, 'unsupportedDevice'),
        networkMonitor,
        pageFetcher: createFakePageFetcher(networkMonitor),
        pageRenderer: createFakePageRenderer(),
        shareInbox: createFakeShareInbox(createNodeFileStore(join(directory, 'shared'))),
        syncStore: createFakeSyncStore({ fileStore, cloud, clock }),
        textReader: createFakeTextReader(),
        windowManager: createFakeWindowManager(),
    };
}

/** Opens a store that is closed after the current test. */
export async function openTestStore(services: StoreServices = createTestServices()) {
    const store = await openStore(services);
    addCleanup(() => store.close());
    return store;
}
