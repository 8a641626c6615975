import { randomUUID } from 'node:crypto';
import type { Device } from '@/services/device';

export function createFakeDevice(overrides: Partial<Device> = {}): Device {
    const deviceId = randomUUID();
    return {
        platform: 'ios',
        appVersion: '1.0.0',
        getDeviceId: async () => deviceId,
        createUuid: () => randomUUID(),
        getLanguageTags: () => ['en-US'],
        subscribeToLanguages: () => () => {},
        getFirstWeekday: () => 1,
        getScreenSize: () => ({ width: 1170, height: 2532 }),
        ...overrides,
    };
}
