import { useCallback } from 'react';
import { useAction } from './use-action';
import { useServices } from './use-services';

/** Returns a function that opens a URL in the app that claims it, or in the browser. */
export function useOpenUrl(): (url: string | null) => void {
    const { externalApps } = useServices();
    const runAction = useAction();
    return useCallback(
        (url) => {
            if (url) void runAction(() => externalApps.openUrl(url), { isAllowedWhenLocked: true });
        },
        [externalApps, runAction]
    );
}
