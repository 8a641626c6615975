import { useEffect, useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useServices } from '@/hooks/use-services';
import { type FullTextStatus, loadFullText } from '@/lib/page-loading/load-full-text';

export type TextLoadStatus = FullTextStatus | 'loading';

export interface TextLoad {
    status: TextLoadStatus;
    retryLoad(): void;
}

/** Completes the item's text while the reader is open, and again when the network returns. */
export function useFullText(itemId: string): TextLoad {
    const services = useServices();
    const runAction = useAction();
    const isOffline = useIsOffline();
    const [retryCount, setRetryCount] = useState(0);
    const [status, setStatus] = useState<TextLoadStatus>('loading');

    // A change of `isOffline` or `retryCount` restarts the load.
    useEffect(() => {
        const controller = new AbortController();
        setStatus('loading');
        void runAction((store) => loadFullText({ services, store }, itemId, controller.signal), {
            isAllowedWhenLocked: true,
        }).then((result) => {
            if (!controller.signal.aborted) setStatus(result.isDone ? result.value : 'unreachable');
        });
        return () => controller.abort();
    }, [isOffline, itemId, retryCount, runAction, services]);

    return { status, retryLoad: () => setRetryCount((count) => count + 1) };
}
