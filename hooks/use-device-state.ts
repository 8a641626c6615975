import { useCallback } from 'react';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from '@/stores/db/device-state';
import { useAction } from './use-action';
import { useStoreQuery } from './use-store-query';

/** Returns the stored value of `entry`, `undefined` while it loads, and its setter. */
export function useDeviceState<Value>(
    entry: DeviceStateEntry<Value>
): [Value | undefined, (value: Value) => Promise<void>] {
    const runAction = useAction();
    const { data } = useStoreQuery({
        key: ['deviceState', entry.name],
        read: (reader) => getDeviceState(reader, entry),
        scopes: ['deviceState'],
    });
    const setValue = useCallback(
        async (value: Value) => {
            await runAction(
                (store) => store.write((transaction) => setDeviceState(transaction, entry, value)),
                { isAllowedWhenLocked: true }
            );
        },
        [entry, runAction]
    );
    return [data, setValue];
}
