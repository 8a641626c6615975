import { atom } from 'jotai';

/** The account whose question the user has put off in this window. */
export const postponedAccountIdAtom = atom<string | null>(null);
