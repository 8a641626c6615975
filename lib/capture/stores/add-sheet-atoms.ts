import { atom } from 'jotai';

export const isAddSheetOpenAtom = atom(false);

/** The text in the add sheet. It outlives the sheet, so closing it loses nothing. */
export const draftTextAtom = atom('');

/** Shown under the add sheet's field until the next edit. */
export const draftErrorAtom = atom<string | undefined>(undefined);
