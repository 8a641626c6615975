import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import type { Item } from '@/stores/db/item-types';

/** Returns a function that opens the item's URL in the app that claims it, or in the browser. */
export function useOpenOriginal({ url }: Item): () => void {
    const { externalApps } = useServices();
    const runAction = useAction();
    return () => {
        if (url) void runAction(() => externalApps.openUrl(url), { isAllowedWhenLocked: true });
    };
}
