import { requireNativeModule } from 'expo';

interface DeviceIdentityModule {
    getDeviceId(): Promise<string>;
}

/**
 * Returns this installation's UUID. System backups exclude it, so a device restored from another
 * one's backup syncs under an id of its own.
 */
export function getDeviceId(): Promise<string> {
    return requireNativeModule<DeviceIdentityModule>('DeviceIdentity').getDeviceId();
}
