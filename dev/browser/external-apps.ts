import type { ExternalApps } from '@/services/external-apps';

function downloadFile(uri: string, fileName: string): void {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** Links open in a tab, shared text goes to the clipboard and a shared file is downloaded. */
export const browserExternalApps: ExternalApps = {
    openUrl: async (url) => void window.open(url, '_blank', 'noopener,noreferrer'),
    shareText: (text) => navigator.clipboard.writeText(text),
    async shareFile(uri, mimeType) {
        // The browser derives the file extension from the blob's type.
        const blob = new Blob([await (await fetch(uri)).blob()], { type: mimeType });
        downloadFile(URL.createObjectURL(blob), 'bowerbird');
    },
    getClipboardText: () => navigator.clipboard.readText(),
    setClipboardText: (text) => navigator.clipboard.writeText(text),
};
