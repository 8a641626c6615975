import { atom } from 'jotai';

/**
 * The last text typed into a name sheet, so that dismissing the sheet loses nothing. `key`
 * identifies the label whose sheet it belongs to.
 */
export const nameDraftAtom = atom<{ key: string; text: string } | null>(null);
