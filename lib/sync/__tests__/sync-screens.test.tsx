import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AUTOSAVE_DELAY_MS } from '@/lib/item-detail/hooks/use-text-draft';
import { setItemNote } from '@/stores/db/item-edits';
import { REMOTE_JOB_DELAY_MS } from '@/stores/db/sync/remote-jobs';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import { FAKE_CLASSIFICATION } from '@/test/fakes/local-model';
import { createFakeCloud, createFakeSyncStore } from '@/test/fakes/sync-store';
import { insertTestItem } from '@/test/insert-test-item';
import { expectStoredItem, typeText } from '@/test/item-detail-screen';
import { launchApp, pressButton, pressDrawerRow, renderApp } from '@/test/render-app';
import { getCloudText, insertTestPhoto, openSyncDevice } from '@/test/sync-device';

async function openSettings(services: TestServices = createTestServices()) {
    const app = await renderApp({ services });
    await pressDrawerRow('Settings');
    await app.runtime.syncController.waitUntilIdle();
    return app;
}

async function pressSwitch(name: string) {
    await fireEvent.press(await screen.findByRole('switch', { name }));
}

test('shows how long ago the last sync was', async () => {
    const { services } = await openSettings();
    await screen.findByText('Last synced just now');

    services.appLifecycle.setForeground(false);
    services.clock.advanceTime(2 * 60_000);

    expect(await screen.findByText('Last synced 2 minutes ago')).toBeVisible();
});

test('shows that cloud storage is unavailable until Try Again succeeds', async () => {
    const services = createTestServices();
    services.syncStore.setFault('refused');
    await openSettings(services);
    await screen.findByText('Cloud storage unavailable');

    services.syncStore.setFault(null);
    await pressButton('Try Again');

    expect(await screen.findByText('Last synced just now')).toBeVisible();
});

test('connects to Google Drive', async () => {
    const services = createTestServices();
    services.syncStore = createFakeSyncStore({ ...services, provider: 'googleDrive' });
    services.syncStore.setFault('signedOut');
    await openSettings(services);

    await pressButton('Connect');

    expect(await screen.findByText('Last synced just now')).toBeVisible();
});

test('uploads what was saved while sync was off when it is switched on', async () => {
    const { services, store } = await openSettings();
    await pressSwitch('Sync this device');
    await screen.findByText('Sync is off');
    await insertTestItem(store, { title: 'Figs' });

    await pressSwitch('Sync this device');

    await waitFor(() => expect(getCloudText(services.syncStore.getCloud())).toContain('Figs'));
});

test('sends the photos that wait for Wi-Fi when mobile data is allowed', async () => {
    const app = await openSettings();
    await insertTestPhoto(app);
    app.services.networkMonitor.setState('metered');
    await screen.findByText('Photos and videos of 1 item are waiting for Wi-Fi.');

    await pressSwitch('Use mobile data for photos and videos');

    await waitFor(() => expect(app.services.syncStore.getCloud().mediaFiles.size).toBe(2));
});

test('asks before it uploads to another account, and again from Settings', async () => {
    const { services, store } = await openSettings();
    await insertTestItem(store, { title: 'Figs' });
    const otherCloud = createFakeCloud('other-account');
    services.syncStore.setCloud(otherCloud);
    services.appLifecycle.setForeground(true);
    await pressButton('Not Now');
    await screen.findByText('Sync is paused');
    expect(otherCloud.changeFiles.size).toBe(0);

    await pressButton('Review');
    await pressButton('Sync with This Account');

    await waitFor(() => expect(getCloudText(otherCloud)).toContain('Figs'));
});

test('keeps a note that arrives during typing under the typed one until it is dismissed', async () => {
    const cloud = createFakeCloud();
    const phone = await openSyncDevice(cloud);
    const itemId = await insertTestItem(phone.store, { title: 'Ridge walks' });
    await phone.sync();
    const { runtime, services, store } = await renderApp({
        services: createTestServices({ cloud }),
    });
    await pressButton(/^Ridge walks/);
    await typeText('Note', 'Bring cash');
    await phone.write(setItemNote, itemId, 'Book the hut');
    await phone.sync();
    await runtime.syncController.syncNow();

    services.clock.advanceTime(AUTOSAVE_DELAY_MS);
    await expectStoredItem(store, itemId, { note: 'Bring cash' });
    await screen.findByText('Book the hut');
    await pressButton('Dismiss this version');

    await waitFor(() => expect(screen.queryByText('Book the hut')).toBeNull());
});

test('a device with a model classifies what one without it skipped, and sends the result back', async () => {
    const cloud = createFakeCloud();
    const tabletServices = createTestServices({ cloud });
    tabletServices.localModel.setStatus('available');
    const tablet = await launchApp(tabletServices).getRuntime();
    const phone = await launchApp(createTestServices({ cloud })).getRuntime();
    const itemId = await insertTestItem(phone.store, { title: 'Ridge walks' });
    await expectStoredItem(phone.store, itemId, { sortStatus: 'skipped' });
    for (const { syncController } of [phone, tablet]) await syncController.syncNow();

    tabletServices.clock.advanceTime(REMOTE_JOB_DELAY_MS);
    await tablet.jobRunner.runDueJobs();
    for (const { syncController } of [tablet, phone]) await syncController.syncNow();

    await expectStoredItem(phone.store, itemId, {
        topicName: FAKE_CLASSIFICATION.topic,
        sortStatus: 'done',
    });
});
