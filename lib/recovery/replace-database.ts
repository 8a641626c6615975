import { IS_SYNC_ENABLED } from '@/lib/sync/sync-settings';
import { setDeviceState } from '@/stores/db/device-state';
import { openStore, type StoreServices } from '@/stores/db/store';

export type RestoreSource = 'cloud' | 'backup';

/**
 * Quarantines the closed database and creates an empty one.
 *
 * Media files stay where they are: sync reuses those that the restored items name, and nothing
 * deletes a file that the database does not know. The new database has its own replica id, so it
 * reads its predecessor's change files as another device's and never compacts them.
 */
export async function replaceDatabase(
    services: StoreServices,
    source: RestoreSource
): Promise<void> {
    await services.databaseFile.quarantineDatabase();
    const store = await openStore(services);
    try {
        // The old value of the switch is lost, and it may have been off.
        await store.write((transaction) =>
            setDeviceState(transaction, IS_SYNC_ENABLED, source === 'cloud')
        );
    } finally {
        await store.close();
    }
}
