import { atom } from 'jotai';
import type { KindFilter } from '@/stores/db/item-lists';

/** `undefined` is the All chip. */
export const kindFilterAtom = atom<KindFilter | undefined>(undefined);

export const isArchiveShownAtom = atom(false);
