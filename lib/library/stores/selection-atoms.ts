import { atom } from 'jotai';

/** The selected item ids, or `null` outside a selection. */
export const selectedIdsAtom = atom<ReadonlySet<string> | null>(null);

export const isSelectingAtom = atom((get) => get(selectedIdsAtom) !== null);

export const selectedCountAtom = atom((get) => get(selectedIdsAtom)?.size ?? 0);

/** Selects or deselects one item, and starts a selection if there is none. */
export const toggleSelectedAtom = atom(null, (get, set, itemId: string) => {
    const selectedIds = new Set(get(selectedIdsAtom));
    if (!selectedIds.delete(itemId)) selectedIds.add(itemId);
    set(selectedIdsAtom, selectedIds);
});

export const deselectAtom = atom(null, (get, set, itemIds: string[]) => {
    if (!get(isSelectingAtom)) return;
    const selectedIds = new Set(get(selectedIdsAtom));
    for (const itemId of itemIds) selectedIds.delete(itemId);
    set(selectedIdsAtom, selectedIds);
});
