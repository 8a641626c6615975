import { useSyncExternalStore } from 'react';
import type { UrlSetting } from '@/dev/browser/url-setting';

export function useSettingValue<Value>(setting: UrlSetting<Value>): Value {
    return useSyncExternalStore(setting.subscribe, setting.getValue);
}
