import { getRuntime } from '@/app/get-runtime';
import { type Share, writeInboxEntry } from '@/lib/capture/write-inbox-entry';
import { billingSetting } from './browser/billing';
import type { BrowserServices } from './browser/browser-services';
import { clockOffsetDaysSetting } from './browser/clock';
import { languageSetting, platformSetting } from './browser/device';
import { ocrSetting } from './browser/image-analysis';
import { type LibraryName, replaceLibrary } from './browser/library-loader';
import { inferenceSetting, modelSetting } from './browser/local-model';
import { networkSetting } from './browser/network-monitor';
import { cloudAccountSetting, cloudSetting } from './browser/sync-store';
import { frameSetting } from './panel/frame-layout';

/** What the dev panel and, as `window.preview`, browser tests can do outside the app's own UI. */
export function createPreviewControls(services: BrowserServices) {
    return {
        services,
        /** Gives tests the store, for states that the UI cannot reach quickly. */
        getRuntime: () => getRuntime(services),
        /** Keyed by URL parameter. */
        settings: {
            billing: billingSetting,
            clockOffsetDays: clockOffsetDaysSetting,
            cloud: cloudSetting,
            cloudAccount: cloudAccountSetting,
            frame: frameSetting,
            inference: inferenceSetting,
            language: languageSetting,
            model: modelSetting,
            network: networkSetting,
            ocr: ocrSetting,
            os: platformSetting,
        },
        replaceLibrary: (libraryName: LibraryName) => replaceLibrary(services, libraryName),
        async sendShare(share: Share) {
            const result = await writeInboxEntry(services, share);
            if (result.status === 'written') services.shareInbox.notifyEntryAdded();
            return result;
        },
    };
}

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
    interface Window {
        /** Set when the library has been loaded. */
        preview: PreviewControls;
    }
}
