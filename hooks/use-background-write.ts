import { useCallback } from 'react';
import type { Transaction } from '@/stores/db/transaction';
import { logError } from '@/utils/log-error';
import { useAction } from './use-action';

type WriteInBackground = (
    description: string,
    write: (transaction: Transaction) => Promise<unknown>
) => void;

/**
 * Returns a function for a write that the user did not request. The lock does not apply to it, and
 * a failure is logged with `description` in place of a toast.
 */
export function useBackgroundWrite(): WriteInBackground {
    const runAction = useAction();
    return useCallback(
        (description, write) => {
            void runAction(
                (store) => store.write(write).catch((error) => logError(description, error)),
                { isAllowedWhenLocked: true }
            );
        },
        [runAction]
    );
}
