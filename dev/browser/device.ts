import { z } from 'zod';
import { version } from '@/package.json';
import type { Device } from '@/services/device';
import { createUrlSetting } from './url-setting';

const SCREEN_SIZE = { width: 1170, height: 2532 };

/** A BCP 47 tag, or empty for the browser's languages. */
export const languageSetting = createUrlSetting('language', z.string(), '');
/** Expo's server answers a URL with a `platform` parameter with a native manifest, not the page. */
export const platformSetting = createUrlSetting('os', z.enum(['ios', 'android']), 'ios');

/**
 * Returns the name of this tab's storage. A database admits one connection, so each further tab
 * takes the next free name and acts as another device.
 */
export async function acquireDeviceName(): Promise<string> {
    for (let deviceNumber = 1; ; deviceNumber++) {
        const deviceName = `device-${deviceNumber}`;
        const isAcquired = await new Promise<boolean>((resolve) => {
            void navigator.locks.request(deviceName, { ifAvailable: true }, (lock) => {
                resolve(lock !== null);
                // A promise that never settles holds the lock until the tab closes.
                return lock && new Promise(() => {});
            });
        });
        if (isAcquired) return deviceName;
    }
}

function getLanguageTags(): string[] {
    const language = languageSetting.getValue();
    return language ? [language] : [...navigator.languages];
}

export interface BrowserDevice extends Device {
    /** Makes the next `getDeviceId` return a new id, as after a reinstall. */
    eraseDeviceId(): void;
}

export function createBrowserDevice(deviceName: string): BrowserDevice {
    const deviceIdKey = `${deviceName}:id`;
    return {
        platform: platformSetting.getValue(),
        appVersion: version,
        async getDeviceId() {
            const deviceId = localStorage.getItem(deviceIdKey) ?? crypto.randomUUID();
            localStorage.setItem(deviceIdKey, deviceId);
            return deviceId;
        },
        eraseDeviceId: () => localStorage.removeItem(deviceIdKey),
        createUuid: () => crypto.randomUUID(),
        getLanguageTags,
        subscribeToLanguages: languageSetting.subscribe,
        getFirstWeekday: () => (getLanguageTags()[0] === 'en-US' ? 0 : 1),
        getScreenSize: () => SCREEN_SIZE,
    };
}
