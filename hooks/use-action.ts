import { atom, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getEntitlement, isLocked } from '@/stores/db/entitlement';
import type { Store } from '@/stores/db/store';
import { logError } from '@/utils/log-error';
import { isStorageFullError } from '@/utils/storage-full-error';
import { useServices } from './use-services';
import { useStore } from './use-store';
import { useToast } from './use-toast';

export const isPaywallOpenAtom = atom(false);

export interface ActionOptions {
    /** For what stays free after the trial: reading, search, sync, export, backups, the trash. */
    isAllowedWhenLocked?: boolean;
}

export type ActionResult<Value> = { isDone: true; value: Value } | { isDone: false };

export type RunAction = <Value>(
    action: (store: Store) => Promise<Value> | Value,
    options?: ActionOptions
) => Promise<ActionResult<Value>>;

/**
 * Returns the function through which screens change anything. After the trial it opens the paywall
 * in place of the action, and it tells the user about a failure. It never rejects: a caller keeps
 * its sheet and typed text unless `isDone` is true.
 */
export function useAction(): RunAction {
    const store = useStore();
    const { clock } = useServices();
    const { t } = useTranslation('common');
    const showToast = useToast();
    const setPaywallOpen = useSetAtom(isPaywallOpenAtom);

    return useCallback<RunAction>(
        async (action, { isAllowedWhenLocked = false } = {}) => {
            try {
                if (
                    !isAllowedWhenLocked &&
                    isLocked(await getEntitlement(store), clock.getTime())
                ) {
                    setPaywallOpen(true);
                    return { isDone: false };
                }
                return { isDone: true, value: await action(store) };
            } catch (error) {
                logError('A user action', error);
                const message = isStorageFullError(error)
                    ? t('failures.storageFull')
                    : t('failures.action');
                showToast({ message, icon: CircleAlert });
                return { isDone: false };
            }
        },
        [clock, setPaywallOpen, showToast, store, t]
    );
}
