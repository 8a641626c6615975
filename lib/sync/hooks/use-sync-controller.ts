import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '@/hooks/required-context';
import type { SyncController } from '@/lib/sync/sync-controller';
import type { SyncState } from '@/lib/sync/sync-state';

export const [SyncControllerContext, useSyncController] =
    createRequiredContext<SyncController>('SyncControllerContext');

export function useSyncState(): SyncState {
    const controller = useSyncController();
    return useSyncExternalStore(controller.subscribe, controller.getState);
}

/** Returns the signed-in account while sync is paused because it is not the library's own. */
export function useOtherAccountId(): string | null {
    const { changesProblem, mediaProblem } = useSyncState();
    const problem = changesProblem ?? mediaProblem;
    return problem?.type === 'otherAccount' ? problem.accountId : null;
}
