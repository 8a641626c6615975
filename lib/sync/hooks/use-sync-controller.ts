import { createRequiredContext } from '@/hooks/required-context';
import { useObservableState } from '@/hooks/use-observable-state';
import type { SyncController } from '@/lib/sync/sync-controller';
import type { SyncState } from '@/lib/sync/sync-state';

export const [SyncControllerContext, useSyncController] =
    createRequiredContext<SyncController>('SyncControllerContext');

export function useSyncState(): SyncState {
    return useObservableState(useSyncController());
}

/** Returns the signed-in account while sync is paused because it is not the library's own. */
export function useOtherAccountId(): string | null {
    const { changesProblem, mediaProblem } = useSyncState();
    const problem = changesProblem ?? mediaProblem;
    return problem?.type === 'otherAccount' ? problem.accountId : null;
}
