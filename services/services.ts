import type { AppLifecycle } from './app-lifecycle';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DatabaseFile } from './database';
import type { Device } from './device';
import type { ExternalApps } from './external-apps';
import type { FilePicker } from './file-picker';
import type { FileStore } from './file-store';
import type { ImageLabeler } from './image-labeler';
import type { ImageProcessor } from './image-processor';
import type { KeyboardShortcuts } from './keyboard-shortcuts';
import type { LocalModel } from './local-model';
import type { NetworkMonitor } from './network-monitor';
import type { PageFetcher } from './page-fetcher';
import type { PageRenderer } from './page-renderer';
import type { Pager } from './pager';
import type { ShareInbox } from './share-inbox';
import type { SyncStore } from './sync-store';
import type { TextReader } from './text-reader';
import type { WindowManager } from './window-manager';

/** Everything that the app needs from a device. An entry point creates one set per process. */
export interface Services {
    appLifecycle: AppLifecycle;
    billing: Billing;
    clock: Clock;
    databaseFile: DatabaseFile;
    device: Device;
    externalApps: ExternalApps;
    filePicker: FilePicker;
    fileStore: FileStore;
    imageLabeler: ImageLabeler;
    imageProcessor: ImageProcessor;
    keyboardShortcuts: KeyboardShortcuts;
    localModel: LocalModel;
    networkMonitor: NetworkMonitor;
    pageFetcher: PageFetcher;
    pageRenderer: PageRenderer;
    Pager: Pager;
    shareInbox: ShareInbox;
    syncStore: SyncStore;
    textReader: TextReader;
    windowManager: WindowManager;
}
