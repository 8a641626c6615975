import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import { getDriveAuthorizationModule } from '@/modules/drive-authorization/drive-authorization-module';
import { getIcloudDriveModule } from '@/modules/icloud-drive/icloud-drive-module';
import type { Clock } from '@/services/clock';
import type { FileStore } from '@/services/file-store';
import type { SyncStore } from '@/services/sync-store';
import { createDriveSyncStore } from './google-drive/drive-sync-store';
import { createIcloudSyncStore } from './icloud/icloud-sync-store';

export function createSyncStore(fileStore: FileStore, clock: Clock): SyncStore {
    if (Platform.OS === 'ios') {
        return createIcloudSyncStore({ icloudDrive: getIcloudDriveModule(), fileStore, clock });
    }
    return createDriveSyncStore({
        apiOrigin: 'https://www.googleapis.com',
        fetch,
        tokenSource: getDriveAuthorizationModule(),
        fileStore,
        clock,
    });
}
