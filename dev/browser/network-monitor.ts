import { z } from 'zod';
import type { NetworkMonitor } from '@/services/network-monitor';
import { createUrlSetting } from './url-setting';

export const networkSetting = createUrlSetting(
    'network',
    z.enum(['offline', 'metered', 'unmetered']),
    'unmetered'
);

export const settingNetworkMonitor: NetworkMonitor = {
    getState: networkSetting.getValue,
    subscribe: networkSetting.subscribe,
};
