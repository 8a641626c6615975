import { atom, useSetAtom } from 'jotai';
import type { IconComponent } from '@/components/ui/icon';

export interface Toast {
    message: string;
    icon?: IconComponent;
    action?: { label: string; onPress(): void };
}

export const toastAtom = atom<Toast | null>(null);

/** Returns a function that shows a toast in this window, in place of the current one. */
export function useToast(): (toast: Toast) => void {
    return useSetAtom(toastAtom);
}
