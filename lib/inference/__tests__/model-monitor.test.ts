import { startModelMonitor } from '@/lib/inference/model-monitor';
import type { ModelStatus } from '@/services/local-model';
import { addCleanup } from '@/test/cleanup';
import { createTestServices } from '@/test/create-test-services';

async function startMonitor(status: ModelStatus) {
    const services = createTestServices();
    services.localModel.setStatus(status);
    const monitor = startModelMonitor(services);
    addCleanup(monitor.stop);
    await monitor.refreshStatus();
    return { ...services, monitor };
}

test('notices a model that was turned on while the app was in the background', async () => {
    const { monitor, localModel, appLifecycle } = await startMonitor('disabled');

    localModel.setStatus('available');
    appLifecycle.setForeground(true);
    await new Promise(setImmediate);

    expect(monitor.getState()).toBe('available');
});

test('notices the end of the system’s download', async () => {
    const { monitor, localModel, clock } = await startMonitor('downloading');

    localModel.setStatus('available');
    clock.advanceTime(10_000);
    await new Promise(setImmediate);

    expect(monitor.getState()).toBe('available');
});

test('offers the download again after it has failed', async () => {
    const { monitor, localModel } = await startMonitor('downloadable');
    localModel.setFailure('unavailable');

    await expect(monitor.downloadModel()).rejects.toThrow();

    expect(monitor.getState()).toBe('downloadable');
});
