import { z } from 'zod';
import type { DeviceStateEntry } from '@/stores/db/device-state';

export const IS_SYNC_ENABLED: DeviceStateEntry<boolean> = {
    name: 'isSyncEnabled',
    schema: z.boolean(),
    defaultValue: true,
};

export const USES_MOBILE_DATA: DeviceStateEntry<boolean> = {
    name: 'syncUsesMobileData',
    schema: z.boolean(),
    defaultValue: false,
};

/** The cloud account that this library syncs with. */
export const SYNC_ACCOUNT_ID: DeviceStateEntry<string | null> = {
    name: 'syncAccountId',
    schema: z.string().nullable(),
    defaultValue: null,
};

export const LAST_SYNC_TIME: DeviceStateEntry<number | null> = {
    name: 'lastSyncTime',
    schema: z.number().nullable(),
    defaultValue: null,
};

/** When the cloud's media files were last compared with this device's; `null` makes it due. */
export const LAST_MEDIA_CHECK_TIME: DeviceStateEntry<number | null> = {
    name: 'lastMediaCheckTime',
    schema: z.number().nullable(),
    defaultValue: null,
};
