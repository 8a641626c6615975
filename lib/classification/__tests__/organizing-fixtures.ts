import { createClassificationJobHandler } from '@/lib/classification/classification-job';
import { startSettingsWatcher } from '@/lib/classification/settings-watcher';
import { createInferenceQueue } from '@/lib/inference/inference-queue';
import { startJobRunner } from '@/lib/jobs/job-runner';
import { createOcrJobHandler } from '@/lib/ocr/ocr-job';
import type { Classification } from '@/services/local-model';
import type { NewItem } from '@/stores/db/insert-items';
import { getItem } from '@/stores/db/item-queries';
import type { Attachment } from '@/stores/db/item-types';
import { requestClassification } from '@/stores/db/organizing-jobs';
import { type Settings, setSetting } from '@/stores/db/settings';
import { selectValues } from '@/stores/db/transaction';
import { addCleanup } from '@/test/cleanup';
import { createTestServices, openTestStore } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';

export function createAttachments(...names: string[]): Attachment[] {
    return names.map((name) => ({
        id: name,
        localPath: `media/${name}`,
        thumbnailPath: null,
        width: 10,
        height: 10,
        mime: name.endsWith('.mp4') ? 'video/mp4' : 'image/png',
    }));
}

/** Starts the OCR and classification jobs on a device that has a model. */
export async function startOrganizing(services = createTestServices()) {
    services.localModel.setStatus('available');
    const store = await openTestStore(services);
    const inferenceQueue = createInferenceQueue(services.clock);
    const runner = startJobRunner(services, store, {
        ocr: createOcrJobHandler({ services, store }),
        classification: createClassificationJobHandler({ services, store, inferenceQueue }),
    });
    const watcher = startSettingsWatcher(store);
    addCleanup(() => Promise.all([watcher.stop(), runner.stop()]));

    async function runJobs() {
        await watcher.requestRun();
        await runner.runDueJobs();
    }

    async function readItem(itemId: string) {
        const item = await getItem(store, itemId);
        if (!item) throw new Error(`No item has the id ${itemId}`);
        return item;
    }

    return {
        ...services,
        store,
        runJobs,
        readItem,
        listTopicNames: () => selectValues(store, 'SELECT name AS value FROM topics ORDER BY name'),
        listJobTypes: () => selectValues(store, 'SELECT DISTINCT type AS value FROM jobs'),
        async setSwitch(name: keyof Settings, isEnabled: boolean) {
            await store.write((transaction) => setSetting(transaction, name, isEnabled));
            await watcher.requestRun();
        },
        /** Saves an item, runs its jobs and returns it. */
        async saveItem(overrides: Partial<NewItem> = {}, reply?: Classification) {
            if (reply) services.localModel.setClassification(reply);
            const itemId = await insertTestItem(store, overrides);
            await runJobs();
            return readItem(itemId);
        },
        async classifyAgain(itemId: string, reply?: Classification) {
            if (reply) services.localModel.setClassification(reply);
            await store.write((transaction) => requestClassification(transaction, itemId));
            await runJobs();
            return readItem(itemId);
        },
    };
}
