import { atom } from 'jotai';
import type { RestoreSource } from '@/lib/recovery/replace-database';

/** What the user chose on this window's recovery screen. It selects the window's first screen. */
export const restoreSourceAtom = atom<RestoreSource | null>(null);
