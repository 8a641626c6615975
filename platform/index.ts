import { fetch } from 'expo/fetch';
import { Paths } from 'expo-file-system';
import { getImageAnalysisModule } from '@/modules/image-analysis/image-analysis-module';
import { getKeyboardShortcutsModule } from '@/modules/keyboard-shortcuts/keyboard-shortcuts-module';
import { getLanguageModelModule } from '@/modules/language-model/language-model-module';
import type { Services } from '@/services/services';
import { systemClock } from '@/utils/system-clock';
import { setTimeSlicingEnabled } from '@/utils/time-slicing';
import { createAppLifecycle } from './app-lifecycle';
import { createBilling } from './billing/billing';
import { createDatabaseFile } from './database-file';
import { device } from './device';
import { externalApps } from './external-apps';
import { filePicker } from './file-picker';
import { createFileStore } from './file-store';
import { createImageLabeler } from './image-labeler';
import { imageProcessor } from './image-processor';
import { createKeyboardShortcuts } from './keyboard-shortcuts';
import { createLocalModel } from './local-model/local-model';
import { createNetworkMonitor } from './network-monitor';
import { createPageFetcher } from './page-fetcher';
import { createPageRenderer } from './page-renderer/page-renderer';
import { Pager } from './pager';
import { createShareInbox } from './share-inbox';
import { createSyncStore } from './sync-store';
import { createTextReader } from './text-reader';
import { createWindowManager } from './window-manager';

/** Returns the real services. Call it once per process. */
export function createPlatformServices(): Services {
    const fileStore = createFileStore(Paths.document);
    const appLifecycle = createAppLifecycle();
    setTimeSlicingEnabled(appLifecycle.isForeground());
    appLifecycle.subscribe(setTimeSlicingEnabled);

    return {
        appLifecycle,
        billing: createBilling(systemClock),
        clock: systemClock,
        databaseFile: createDatabaseFile(fileStore),
        device,
        externalApps,
        filePicker,
        fileStore,
        imageLabeler: createImageLabeler(getImageAnalysisModule()),
        imageProcessor,
        keyboardShortcuts: createKeyboardShortcuts(getKeyboardShortcutsModule()),
        localModel: createLocalModel(getLanguageModelModule(), device),
        networkMonitor: createNetworkMonitor(),
        pageFetcher: createPageFetcher(fetch, {
            // Many sites refuse the default agents of OkHttp and CFNetwork.
            'User-Agent': `Mozilla/5.0 (compatible; Bowerbird/${device.appVersion})`,
            'Accept-Language': device.getLanguageTags().join(', '),
        }),
        pageRenderer: createPageRenderer(),
        Pager,
        shareInbox: createShareInbox(),
        syncStore: createSyncStore(fileStore, systemClock),
        textReader: createTextReader(getImageAnalysisModule(), device),
        windowManager: createWindowManager(),
    };
}
