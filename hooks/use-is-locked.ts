import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '@/services/subscription';
import { createRequiredContext } from './required-context';

/** Whether the trial has ended without a purchase. */
export interface Lock {
    /** The last known answer, for rendering. */
    isLocked(): boolean;
    /** Reads the entitlement and the clock again. Briefly waits for the launch's store query. */
    checkIsLocked(): Promise<boolean>;
    subscribe(listener: () => void): Unsubscribe;
}

export const [LockContext, useLock] = createRequiredContext<Lock>('LockContext');

/** For a control's appearance only. `useAction` enforces the lock. */
export function useIsLocked(): boolean {
    const { subscribe, isLocked } = useLock();
    return useSyncExternalStore(subscribe, isLocked);
}
