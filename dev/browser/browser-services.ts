import type { Services } from '@/services/services';
import { createBrowserAppLifecycle } from './app-lifecycle';
import { offsetClock } from './clock';
import { createBrowserDatabaseFile } from './database-file';
import { acquireDeviceName, createBrowserDevice } from './device';
import { browserExternalApps } from './external-apps';
import { browserFilePicker } from './file-picker';
import { openBrowserFileStore } from './file-store';
import { canvasImageProcessor } from './image-processor';
import { settingNetworkMonitor } from './network-monitor';
import { proxyPageFetcher } from './page-fetcher';
import { BrowserPager } from './pager';
import { openBrowserShareInbox } from './share-inbox';

/** The inferred return type keeps each stand-in's own methods for the dev panel and tests. */
export async function createBrowserServices() {
    const deviceName = await acquireDeviceName();
    return {
        appLifecycle: createBrowserAppLifecycle(),
        clock: offsetClock,
        databaseFile: createBrowserDatabaseFile(deviceName),
        device: createBrowserDevice(deviceName),
        externalApps: browserExternalApps,
        filePicker: browserFilePicker,
        fileStore: await openBrowserFileStore(`${deviceName}:files`),
        imageProcessor: canvasImageProcessor,
        networkMonitor: settingNetworkMonitor,
        pageFetcher: proxyPageFetcher,
        Pager: BrowserPager,
        shareInbox: await openBrowserShareInbox(`${deviceName}:inbox`),
    } satisfies Services;
}

export type BrowserServices = Awaited<ReturnType<typeof createBrowserServices>>;
