import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { IconComponent } from '@/components/ui/icon';
import type { SyncStatusType } from '@/lib/sync/hooks/use-sync-status';
import type { TileColorName } from '@/theme/colors';

export const STATUS_ICONS: Record<SyncStatusType, { icon: IconComponent; color: TileColorName }> = {
    synced: { icon: Cloud, color: 'blue' },
    neverSynced: { icon: Cloud, color: 'blue' },
    syncing: { icon: RefreshCw, color: 'blue' },
    off: { icon: CloudOff, color: 'gray' },
    signedOut: { icon: CloudOff, color: 'gray' },
    unavailable: { icon: CloudOff, color: 'gray' },
    otherAccount: { icon: CloudAlert, color: 'orange' },
    newerFormat: { icon: CloudAlert, color: 'orange' },
    cloudFull: { icon: CloudAlert, color: 'red' },
    deviceFull: { icon: CloudAlert, color: 'red' },
    failed: { icon: CloudAlert, color: 'red' },
};
