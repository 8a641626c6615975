import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';
import type { ExternalApps } from '@/services/external-apps';
import { parseWebUrl } from '@/utils/web-url';

export const externalApps: ExternalApps = {
    async openUrl(url) {
        if (!parseWebUrl(url)) throw new Error(`url must be http or https, got ${url}`);
        try {
            await Linking.openURL(url);
        } catch {
            // No installed app took the URL.
            await openBrowserAsync(url);
        }
    },
    async shareText(text) {
        await Share.share({ message: text });
    },
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    getClipboardText: () => getStringAsync(),
    async setClipboardText(text) {
        await setStringAsync(text);
    },
};
