import { screen } from '@testing-library/react-native';
import { deliverShare } from '@/lib/capture/__tests__/capture-fixtures';
import { SYNC_INTERVAL_MS } from '@/lib/sync/sync-controller';
import { createTestServices } from '@/test/create-test-services';
import { createFakeCloud } from '@/test/fakes/sync-store';
import { findCard } from '@/test/library-screen';
import { launchApp, renderApp } from '@/test/render-app';

test("an item saved on the phone while offline shows in the tablet's library after it reconnects", async () => {
    const cloud = createFakeCloud();
    const phoneServices = createTestServices({ cloud });
    phoneServices.networkMonitor.setState('offline');
    await deliverShare(phoneServices, { text: 'Ridge walks https://site.example/ridges' });
    const phone = await launchApp(phoneServices).getRuntime();
    await phone.inboxImporter.importInbox();
    const tablet = await renderApp({ services: createTestServices({ cloud }), width: 1024 });
    await screen.findByText('Synced just now');
    expect(screen.getByText(/^Nothing saved yet/)).toBeVisible();

    phoneServices.networkMonitor.setState('unmetered');
    await phone.syncController.waitUntilIdle();
    tablet.services.clock.advanceTime(SYNC_INTERVAL_MS);

    expect(await findCard('Ridge walks')).toBeVisible();
});
