import { createRequiredContext } from '@/hooks/required-context';
import { useObservableState } from '@/hooks/use-observable-state';
import type { ModelMonitor } from '@/lib/inference/model-monitor';
import type { ModelStatus } from '@/services/local-model';

export const [ModelMonitorContext, useModelMonitor] =
    createRequiredContext<ModelMonitor>('ModelMonitorContext');

/** Returns `null` until the status is known. */
export function useModelStatus(): ModelStatus | null {
    return useObservableState(useModelMonitor());
}
