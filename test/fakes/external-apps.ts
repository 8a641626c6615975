import type { ExternalApps } from '@/services/external-apps';

export interface FakeExternalApps extends ExternalApps {
    readonly openedUrls: string[];
    readonly sharedTexts: string[];
    readonly sharedFileUris: string[];
}

export function createFakeExternalApps(): FakeExternalApps {
    let clipboardText = '';
    const apps: FakeExternalApps = {
        openedUrls: [],
        sharedTexts: [],
        sharedFileUris: [],
        openUrl: async (url) => void apps.openedUrls.push(url),
        shareText: async (text) => void apps.sharedTexts.push(text),
        shareFile: async (uri) => void apps.sharedFileUris.push(uri),
        getClipboardText: async () => clipboardText,
        async setClipboardText(text) {
            clipboardText = text;
        },
    };
    return apps;
}
