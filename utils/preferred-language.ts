import type { Device } from '@/services/device';

/** Returns the BCP 47 tag of the user's first language. */
export function getPreferredLanguageTag(device: Pick<Device, 'getLanguageTags'>): string {
    return device.getLanguageTags()[0] ?? 'en';
}
