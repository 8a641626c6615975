import type { Services } from '@/services/services';
import { createBrowserAppLifecycle } from './app-lifecycle';
import { createBrowserBilling } from './billing';
import { offsetClock } from './clock';
import { createBrowserDatabaseFile } from './database-file';
import { acquireDeviceName, createBrowserDevice } from './device';
import { browserExternalApps } from './external-apps';
import { browserFilePicker } from './file-picker';
import { openBrowserFileStore } from './file-store';
import { fixedImageLabeler, settingTextReader } from './image-analysis';
import { canvasImageProcessor } from './image-processor';
import { createBrowserKeyboardShortcuts } from './keyboard-shortcuts';
import { createBrowserLocalModel } from './local-model';
import { settingNetworkMonitor } from './network-monitor';
import { proxyPageFetcher } from './page-fetcher';
import { framePageRenderer } from './page-renderer';
import { BrowserPager } from './pager';
import { openBrowserShareInbox } from './share-inbox';
import { createBrowserSyncStore } from './sync-store';
import { createBrowserWindowManager } from './window-manager';

/** The inferred return type keeps each stand-in's own methods for the dev panel and tests. */
export async function createBrowserServices() {
    const deviceName = await acquireDeviceName();
    const fileStore = await openBrowserFileStore(`${deviceName}:files`);
    return {
        appLifecycle: createBrowserAppLifecycle(),
        billing: createBrowserBilling(),
        clock: offsetClock,
        databaseFile: createBrowserDatabaseFile(deviceName),
        device: createBrowserDevice(deviceName),
        externalApps: browserExternalApps,
        filePicker: browserFilePicker,
        fileStore,
        imageLabeler: fixedImageLabeler,
        imageProcessor: canvasImageProcessor,
        keyboardShortcuts: createBrowserKeyboardShortcuts(),
        localModel: createBrowserLocalModel(),
        networkMonitor: settingNetworkMonitor,
        pageFetcher: proxyPageFetcher,
        pageRenderer: framePageRenderer,
        Pager: BrowserPager,
        shareInbox: await openBrowserShareInbox(`${deviceName}:inbox`),
        syncStore: createBrowserSyncStore(fileStore, offsetClock),
        textReader: settingTextReader,
        windowManager: createBrowserWindowManager(),
    } satisfies Services;
}

export type BrowserServices = Awaited<ReturnType<typeof createBrowserServices>>;
