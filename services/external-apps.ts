/** Hands content to other apps. */
export interface ExternalApps {
    /** Opens an `http` or `https` URL in the app that claims it, or else in the browser. */
    openUrl(url: string): Promise<void>;
    shareText(text: string): Promise<void>;
    shareFile(uri: string, mimeType: string): Promise<void>;
    getClipboardText(): Promise<string>;
    setClipboardText(text: string): Promise<void>;
}
