import once from 'lodash/once';
import { startPurchaseController } from '@/lib/purchase/purchase-controller';
import type { Store } from '@/stores/db/store';
import { addCleanup } from '@/test/cleanup';
import { createTestServices, openTestStore } from '@/test/create-test-services';

/** Launches the purchase controller. Pass `store` to launch it again on the same library. */
export async function startDevice(services = createTestServices(), existingStore?: Store) {
    const store = existingStore ?? (await openTestStore(services));
    const controller = startPurchaseController(services, store);
    const stop = once(controller.stop);
    addCleanup(stop);

    function waitUntil(isReached: () => boolean): Promise<void> {
        return new Promise((resolve) => {
            const unsubscribe = controller.subscribe(resolveIfReached);
            function resolveIfReached() {
                if (!isReached()) return;
                unsubscribe();
                resolve();
            }
            resolveIfReached();
        });
    }

    /** Returns to the foreground, and resolves when the store query has ended. */
    function reopenApp(): Promise<void> {
        const { checkedOpeningCount } = controller.getState();
        services.appLifecycle.setForeground(true);
        return waitUntil(() => controller.getState().checkedOpeningCount > checkedOpeningCount);
    }

    return { ...services, services, store, controller, stop, waitUntil, reopenApp };
}

/** Resolves when the launch's store query has ended. */
export async function launchDevice(...parameters: Parameters<typeof startDevice>) {
    const device = await startDevice(...parameters);
    await device.waitUntil(() => device.controller.getState().checkedOpeningCount > 0);
    return device;
}
