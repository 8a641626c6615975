import { createInferenceQueue } from '@/lib/inference/inference-queue';
import { createFakeClock } from '@/test/fakes/clock';
import { waitForDelay } from '@/utils/wait-for-delay';

/** Returns a queue whose first task has started and takes `durationMs`. */
async function createBusyQueue(durationMs: number) {
    const clock = createFakeClock();
    const queue = createInferenceQueue(clock);
    const controller = new AbortController();
    const startedNames: string[] = [];
    const firstResult = queue.runTask('classification', controller.signal, () =>
        waitForDelay(clock, durationMs)
    );
    await new Promise(setImmediate);

    function addTask(type: 'classification' | 'summary', signal = new AbortController().signal) {
        return queue.runTask(type, signal, async () => startedNames.push(type));
    }
    return { clock, controller, firstResult, startedNames, addTask };
}

test('a waiting summary runs before a classification that has waited longer', async () => {
    const { clock, addTask, startedNames } = await createBusyQueue(1000);
    const tasks = [addTask('classification'), addTask('summary')];

    clock.advanceTime(1000);
    await Promise.all(tasks);

    expect(startedNames).toEqual(['summary', 'classification']);
});

test('an aborted task keeps the model until its inference has ended', async () => {
    const { controller, firstResult, addTask, startedNames } = await createBusyQueue(1000);
    void addTask('summary');

    controller.abort();
    await expect(firstResult).rejects.toBeDefined();
    await new Promise(setImmediate);

    expect(startedNames).toEqual([]);
});

test('a task that is aborted while it waits never starts', async () => {
    const { clock, addTask, startedNames } = await createBusyQueue(1000);
    const controller = new AbortController();
    const tasks = [addTask('summary', controller.signal), addTask('classification')];

    controller.abort();
    clock.advanceTime(1000);
    await Promise.allSettled(tasks);

    expect(startedNames).toEqual(['classification']);
});

test('an inference that hangs frees the queue after 60 s', async () => {
    const { clock, firstResult, addTask, startedNames } = await createBusyQueue(1e9);

    clock.advanceTime(60_000);
    await expect(firstResult).rejects.toMatchObject({ reason: 'timeout' });
    await addTask('summary');

    expect(startedNames).toEqual(['summary']);
});
