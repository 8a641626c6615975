import { getRuntime } from '@/app/get-runtime';
import { runBackgroundWork } from '@/app/run-background-work';
import { writeInboxEntry } from '@/lib/capture/write-inbox-entry';
import { getItemIds } from '@/stores/db/item-lists';
import { addCleanup } from '@/test/cleanup';
import { createTestServices } from '@/test/create-test-services';
import { getCloudText } from '@/test/sync-device';

/** Returns a running app in the background, with one share that it was not notified of. */
async function createAppWithWaitingShare() {
    const services = { ...createTestServices(), Pager: () => null };
    services.appLifecycle.setForeground(false);
    const runtime = await getRuntime(services);
    addCleanup(() => runtime.stop());
    await runtime.inboxImporter.importInbox();
    await writeInboxEntry(services, { url: 'https://example.com/ridge-walks' });
    return { services, runtime };
}

test('imports a share that arrived while the app was in the background', async () => {
    const { services, runtime } = await createAppWithWaitingShare();

    await runBackgroundWork(services);

    expect(await getItemIds(runtime.store, {})).toHaveLength(1);
});

test('runs the due jobs after the import has queued them', async () => {
    const { services, runtime } = await createAppWithWaitingShare();
    let itemIdsAtJobRun: string[] = [];
    jest.spyOn(runtime.jobRunner, 'runDueJobs').mockImplementation(async () => {
        itemIdsAtJobRun = await getItemIds(runtime.store, {});
    });

    await runBackgroundWork(services);

    expect(itemIdsAtJobRun).toHaveLength(1);
});

test('uploads the imported share before it ends', async () => {
    const { services } = await createAppWithWaitingShare();

    await runBackgroundWork(services);

    expect(getCloudText(services.syncStore.getCloud())).toContain('ridge-walks');
});
