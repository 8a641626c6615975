import { millisecondsInDay } from 'date-fns/constants';
import { LAUNCH_QUERY_WAIT_MS } from '@/lib/purchase/purchase-controller';
import { startSyncController } from '@/lib/sync/sync-controller';
import { addCleanup } from '@/test/cleanup';
import { createTestServices } from '@/test/create-test-services';
import { createFakeCloud } from '@/test/fakes/sync-store';
import { launchDevice, startDevice } from './start-device';

const PURCHASED = { status: 'purchased', receiptId: 'receipt-1' } as const;

async function launchLockedDevice(services = createTestServices()) {
    const device = await launchDevice(services);
    device.clock.advanceTime(6 * millisecondsInDay);
    await device.reopenApp();
    return device;
}

async function launchPaidDevice() {
    const device = await launchLockedDevice();
    await device.controller.buyProduct();
    return device;
}

/** Launches a locked device again, and holds the answer to its store query. */
async function relaunchWithHeldQuery() {
    const { services, stop, store } = await launchLockedDevice();
    await stop();
    const releaseResponses = services.billing.holdResponses();
    const device = await startDevice(services, store);
    await device.waitUntil(device.controller.isLocked);
    return { ...device, releaseResponses };
}

async function syncDevice({ services, store }: Awaited<ReturnType<typeof launchDevice>>) {
    const syncController = startSyncController(services, store);
    addCleanup(syncController.stop);
    await syncController.syncNow();
}

test.each(['cancelled', 'pending', 'failed', 'unreachable'] as const)(
    'stays locked after a %s purchase',
    async (outcome) => {
        const { billing, controller } = await launchLockedDevice();
        billing.setPurchaseOutcome(outcome);

        expect(await controller.buyProduct()).toBe(outcome);
        expect(controller.isLocked()).toBe(true);
    }
);

test('a second Buy during a purchase does not reach the store', async () => {
    const { billing, controller } = await launchLockedDevice();
    const buySpy = jest.spyOn(billing, 'buyProduct');

    await Promise.all([controller.buyProduct(), controller.buyProduct()]);

    expect(buySpy).toHaveBeenCalledTimes(1);
});

test('a pending purchase unlocks when it completes', async () => {
    const { billing, controller, waitUntil } = await launchLockedDevice();
    billing.setPurchaseOutcome('pending');
    await controller.buyProduct();

    billing.completePurchase();
    await waitUntil(() => !controller.isLocked());

    expect(controller.getState().isPending).toBe(false);
});

test('finds a purchase on the return to the foreground', async () => {
    const { billing, controller, reopenApp } = await launchLockedDevice();

    billing.setEntitlement(PURCHASED);
    await reopenApp();

    expect(controller.isLocked()).toBe(false);
});

test('finds a purchase when the network returns', async () => {
    const { billing, controller, networkMonitor, waitUntil } = await launchLockedDevice();
    networkMonitor.setState('offline');

    billing.setEntitlement(PURCHASED);
    networkMonitor.setState('metered');
    await waitUntil(() => !controller.isLocked());

    expect(controller.getState().access).toEqual({ status: 'purchased' });
});

test.each(['failed', 'unreachable'] as const)('a %s store query does not lock', async (failure) => {
    const { billing, controller, reopenApp } = await launchPaidDevice();

    billing.setFailure(failure);
    await reopenApp();

    expect(controller.isLocked()).toBe(false);
});

test.each([{ status: 'none' }, { status: 'revoked', receiptId: 'another-receipt' }] as const)(
    'another store account with %j does not lock',
    async (entitlement) => {
        const { billing, controller, reopenApp } = await launchPaidDevice();

        billing.setEntitlement(entitlement);
        await reopenApp();

        expect(controller.isLocked()).toBe(false);
    }
);

describe('after a revocation', () => {
    async function launchRevokedDevice() {
        const device = await launchPaidDevice();
        device.billing.revokePurchase();
        await device.waitUntil(device.controller.isLocked);
        return device;
    }

    test('a cached answer with the same receipt does not unlock', async () => {
        const { billing, controller, reopenApp } = await launchRevokedDevice();

        billing.setEntitlement(PURCHASED);
        await reopenApp();

        expect(controller.isLocked()).toBe(true);
    });

    test('Restore unlocks when the store has reinstated the receipt', async () => {
        const { billing, controller } = await launchRevokedDevice();

        billing.setEntitlement(PURCHASED);
        await controller.restorePurchase();

        expect(controller.isLocked()).toBe(false);
    });

    test('a reinstated receipt can be revoked again', async () => {
        const { billing, controller, reopenApp } = await launchRevokedDevice();
        billing.setEntitlement(PURCHASED);
        await controller.restorePurchase();

        billing.setEntitlement({ ...PURCHASED, status: 'revoked' });
        await reopenApp();

        expect(controller.isLocked()).toBe(true);
    });
});

describe("checkIsLocked during the launch's store query", () => {
    test('waits for the answer', async () => {
        const { billing, controller, releaseResponses } = await relaunchWithHeldQuery();
        billing.setEntitlement(PURCHASED);

        const isLocked = controller.checkIsLocked();
        setImmediate(releaseResponses);

        expect(await isLocked).toBe(false);
    });

    test('stops waiting after the timeout', async () => {
        const { clock, controller } = await relaunchWithHeldQuery();
        const interval = setInterval(() => clock.advanceTime(LAUNCH_QUERY_WAIT_MS));
        addCleanup(() => clearInterval(interval));

        expect(await controller.checkIsLocked()).toBe(true);
    });
});

describe('through sync', () => {
    test('a purchase unlocks a device with another store account', async () => {
        const cloud = createFakeCloud();
        const phone = await launchLockedDevice(createTestServices({ cloud }));
        const tablet = await launchLockedDevice(createTestServices({ cloud }));

        await phone.controller.buyProduct();
        await syncDevice(phone);
        await syncDevice(tablet);

        expect(await tablet.controller.checkIsLocked()).toBe(false);
    });

    test('a new installation adopts the earlier trial start', async () => {
        const cloud = createFakeCloud();
        await syncDevice(await launchDevice(createTestServices({ cloud })));
        const services = createTestServices({ cloud });
        services.clock.advanceTime(6 * millisecondsInDay);
        const reinstalled = await launchDevice(services);

        await syncDevice(reinstalled);

        expect(await reinstalled.controller.checkIsLocked()).toBe(true);
    });
});
