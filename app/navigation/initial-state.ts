import type { InitialState } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import type { RestoreSource } from '@/lib/recovery/replace-database';
import { restoreSourceAtom } from '@/lib/recovery/stores/restore-source-atom';

/** Settings shows the progress of sync, and connects the cloud drive where that is needed. */
const RESTORE_STATES: Record<RestoreSource, InitialState> = {
    cloud: { routes: [{ name: 'Drawer', params: { screen: 'Settings' } }] },
    backup: { routes: [{ name: 'Drawer' }, { name: 'Import' }] },
};

const isInitialItemIgnoredAtom = atom(false);

/** Makes this window's navigation start at the library when it is mounted again. */
export const resetInitialStateAtom = atom(null, (_get, set) => {
    set(restoreSourceAtom, null);
    set(isInitialItemIgnoredAtom, true);
});

/** Returns the routes that a window starts with, or `undefined` for the library alone. */
export function useInitialState(itemId: string | undefined): InitialState | undefined {
    const restoreSource = useAtomValue(restoreSourceAtom);
    const isInitialItemIgnored = useAtomValue(isInitialItemIgnoredAtom);
    if (restoreSource) return RESTORE_STATES[restoreSource];
    if (!itemId || isInitialItemIgnored) return undefined;
    // The library lies under the item, for the back button.
    return { routes: [{ name: 'Drawer' }, { name: 'ItemDetail', params: { itemId } }] };
}
