import { atom, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Store } from '@/stores/db/store';
import { logError } from '@/utils/log-error';
import { isStorageFullError } from '@/utils/storage-full-error';
import { createRequiredContext } from './required-context';
import { useLock } from './use-is-locked';
import { useToast } from './use-toast';

export const isPaywallOpenAtom = atom(false);

// The hook stays private, so that a screen cannot write without passing the lock.
const [WritableStoreContext, useWritableStore] =
    createRequiredContext<Store>('WritableStoreContext');

export { WritableStoreContext };

interface ActionOptions {
    /** For what stays free after the trial: reading, search, sync, export, backups, the trash. */
    isAllowedWhenLocked?: boolean;
}

type ActionResult<Value> = { isDone: true; value: Value } | { isDone: false };

type RunAction = <Value>(
    action: (store: Store) => Promise<Value> | Value,
    options?: ActionOptions
) => Promise<ActionResult<Value>>;

/**
 * Returns the function through which screens change anything. After the trial it opens the paywall
 * in place of the action, and it tells the user about a failure. It never rejects: a caller keeps
 * its sheet and typed text unless `isDone` is true.
 */
export function useAction(): RunAction {
    const store = useWritableStore();
    const lock = useLock();
    const { t } = useTranslation('common');
    const showToast = useToast();
    const setPaywallOpen = useSetAtom(isPaywallOpenAtom);

    return useCallback<RunAction>(
        async (action, { isAllowedWhenLocked = false } = {}) => {
            try {
                if (!isAllowedWhenLocked && (await lock.checkIsLocked())) {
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
        [lock, setPaywallOpen, showToast, store, t]
    );
}
