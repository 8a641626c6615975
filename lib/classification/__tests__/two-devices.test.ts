import { syncLibrary } from '@/lib/sync/sync-library';
import { REMOTE_JOB_DELAY_MS } from '@/stores/db/sync/remote-jobs';
import { renameTag } from '@/stores/db/tags';
import { createTestServices } from '@/test/create-test-services';
import { createFakeCloud } from '@/test/fakes/sync-store';
import { startOrganizing } from './organizing-fixtures';

async function startDevices() {
    const cloud = createFakeCloud();
    const phone = await startOrganizing(createTestServices({ cloud }));
    const tablet = await startOrganizing(createTestServices({ cloud }));
    async function syncBoth() {
        for (const device of [phone, tablet, phone])
            await syncLibrary({ services: device, store: device.store });
    }
    return { phone, tablet, syncBoth };
}

test('an item from a device without a model is classified by a device with one', async () => {
    const { phone, tablet, syncBoth } = await startDevices();
    phone.localModel.setStatus('unsupportedDevice');
    const { id } = await phone.saveItem();
    await syncBoth();

    tablet.clock.advanceTime(REMOTE_JOB_DELAY_MS);
    await tablet.runJobs();
    await syncBoth();

    expect(await phone.readItem(id)).toMatchObject({ topicName: 'Travel', sortStatus: 'done' });
});

test('an item that arrives classified is not classified again', async () => {
    const { phone, tablet, syncBoth } = await startDevices();
    await phone.saveItem();
    await syncBoth();

    tablet.clock.advanceTime(REMOTE_JOB_DELAY_MS);
    await tablet.runJobs();

    expect(tablet.localModel.inferences).toEqual([]);
});

test('a tag that was renamed on one device has its new name on the other’s new items', async () => {
    const { phone, tablet, syncBoth } = await startDevices();
    await phone.saveItem();
    await phone.store.write((transaction) => renameTag(transaction, 'huts', 'refuges'));
    await syncBoth();

    expect((await tablet.saveItem()).tags).toEqual(['hiking', 'spain', 'refuges']);
});
