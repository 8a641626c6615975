import { atom } from 'jotai';

/** The account whose confirmation dialog the user has postponed in this window. */
export const postponedAccountIdAtom = atom<string | null>(null);
