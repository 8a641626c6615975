import { millisecondsInDay as DAY_MS } from 'date-fns/constants';
import { BACKUP_FILE_PATH, SHARE_SHEET_FILE_PATH } from '@/lib/purchase/entitlement-files';
import { getEntitlement, mergeEntitlement } from '@/stores/db/entitlement';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import { TEST_START_TIME } from '@/test/fakes/clock';
import { launchDevice } from './start-device';

async function readShareSheetFile({ shareInbox }: TestServices) {
    const bytes = await shareInbox.files.readBytes(SHARE_SHEET_FILE_PATH);
    return JSON.parse(new TextDecoder().decode(bytes));
}

/** A new installation, 6 days later, that has only what Android's Auto Backup restores. */
async function createReinstalledServices({ fileStore }: TestServices) {
    const services = createTestServices();
    services.clock.advanceTime(6 * DAY_MS);
    await services.fileStore.copyFromUri(fileStore.getUri(BACKUP_FILE_PATH), BACKUP_FILE_PATH);
    return services;
}

test.each([
    [0, { status: 'trial', remainingDayCount: 5 }],
    [DAY_MS, { status: 'trial', remainingDayCount: 4 }],
    [5 * DAY_MS - 1, { status: 'trial', remainingDayCount: 1 }],
    [5 * DAY_MS, { status: 'locked' }],
    [-30 * DAY_MS, { status: 'trial', remainingDayCount: 5 }],
])('%d ms after the first launch the access is %j', async (elapsedMs, expected) => {
    const { clock, controller, reopenApp } = await launchDevice();

    clock.setTime(TEST_START_TIME + elapsedMs);
    await reopenApp();

    expect(controller.getState().access).toEqual(expected);
});

test('locks when the trial ends while the app is open', async () => {
    const { clock, controller, waitUntil } = await launchDevice();

    clock.advanceTime(5 * DAY_MS);
    await waitUntil(controller.isLocked);

    expect(controller.getState().checkedOpeningCount).toBe(1);
});

test('checkIsLocked reads a clock that was set forward', async () => {
    const { clock, controller } = await launchDevice();

    clock.setTime(TEST_START_TIME + 6 * DAY_MS);

    expect(await controller.checkIsLocked()).toBe(true);
});

test.each([0, TEST_START_TIME + DAY_MS])('a launch at time %d keeps the start', async (time) => {
    const { clock, services, stop, store } = await launchDevice();
    await stop();

    clock.setTime(time);
    await launchDevice(services, store);

    expect((await getEntitlement(store)).trialStart).toBe(TEST_START_TIME);
});

test('a reinstall continues the trial of the system backup', async () => {
    const { services } = await launchDevice();

    const { controller } = await launchDevice(await createReinstalledServices(services));

    expect(controller.isLocked()).toBe(true);
});

test('a paying user who is offline after a reinstall stays unlocked', async () => {
    const original = await launchDevice();
    await original.controller.buyProduct();
    const services = await createReinstalledServices(original.services);
    services.billing.setFailure('unreachable');

    const { controller } = await launchDevice(services);

    expect(controller.getState().access).toEqual({ status: 'purchased' });
});

test('an invalid backup file does not prevent the trial from starting', async () => {
    const logSpy = jest.spyOn(console, 'error').mockImplementation();
    const services = createTestServices();
    await services.fileStore.writeBytes(BACKUP_FILE_PATH, new TextEncoder().encode('{"trialS'));

    const { store } = await launchDevice(services);
    logSpy.mockRestore();

    expect((await getEntitlement(store)).trialStart).toBe(TEST_START_TIME);
});

test('tells the share sheet when the trial ends', async () => {
    const { services } = await launchDevice();

    expect(await readShareSheetFile(services)).toEqual({
        version: 1,
        trialEndsAt: TEST_START_TIME + 5 * DAY_MS,
        isPurchased: false,
    });
});

test('tells the share sheet about an entitlement that sync merged', async () => {
    const { controller, services, stop, store, waitUntil } = await launchDevice();

    await store.write((transaction) =>
        mergeEntitlement(transaction, { trialStart: 0, receipts: { other: 'purchased' } })
    );
    await waitUntil(() => controller.getState().access?.status === 'purchased');
    await stop();

    expect(await readShareSheetFile(services)).toMatchObject({
        trialEndsAt: 5 * DAY_MS,
        isPurchased: true,
    });
});
