import { insertItems } from '@/stores/db/insert-items';
import { getItem } from '@/stores/db/item-queries';
import { JOB_PRIORITIES } from '@/stores/db/jobs';
import { addCleanup } from '@/test/cleanup';
import { createTestServices, openTestStore } from '@/test/create-test-services';
import { createTestItem } from '@/test/insert-test-item';
import { MAX_ATTEMPT_COUNT, startJobRunner } from '../job-runner';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createQueue(runJob, minimumPriority = JOB_PRIORITIES.bulk) {
    const services = createTestServices();
    const store = await openTestStore(services);
    const handler = { getMinimumPriority: async () => minimumPriority, runJob: jest.fn(runJob) };
    return {
        ...services,
        store,
        getStartedIds: () => handler.runJob.mock.calls.map(([job]) => job.itemId),
        addLink(id, { host = id, priority = JOB_PRIORITIES.newSave, ...fields } = {}) {
            const url = `https://${host}.example/${id}`;
            const item = createTestItem({ id, url, fetchedAt: null, ...fields });
            return store.write((transaction) => insertItems(transaction, [item], priority));
        },
        startRunner() {
            const runner = startJobRunner(services, store, { page: handler });
            addCleanup(runner.stop);
            return runner;
        },
    };
}

async function getPeakConcurrency(hosts) {
    let runningCount = 0;
    let peakCount = 0;
    const queue = await createQueue(async () => {
        runningCount += 1;
        peakCount = Math.max(peakCount, runningCount);
        await new Promise((resolve) => setTimeout(resolve, 200));
        runningCount -= 1;
        return 'done';
    });
    for (const [index, host] of hosts.entries()) await queue.addLink(`link-${index}`, { host });
    await queue.startRunner().runDueJobs();
    return peakCount;
}

test('runs two jobs at a time', async () => {
    expect(await getPeakConcurrency(['a', 'b', 'c', 'd'])).toBe(2);
});

test('runs one page job per host at a time', async () => {
    expect(await getPeakConcurrency(['a', 'a', 'a'])).toBe(1);
});

test('runs a new save before the bulk', async () => {
    const queue = await createQueue(async () => 'done');
    await queue.addLink('imported', { priority: JOB_PRIORITIES.bulk });
    await queue.addLink('shared');

    await queue.startRunner().runDueJobs();

    expect(queue.getStartedIds()).toEqual(['shared', 'imported']);
});

test("leaves jobs below the handler's minimum priority queued", async () => {
    const queue = await createQueue(async () => 'done', JOB_PRIORITIES.visible);
    await queue.addLink('imported', { priority: JOB_PRIORITIES.bulk });

    await queue.startRunner().runDueJobs();

    expect(queue.getStartedIds()).toEqual([]);
});

test('does not run the job of a trashed item', async () => {
    const queue = await createQueue(async () => 'done');
    await queue.addLink('a', { deletedAt: 1000 });

    await queue.startRunner().runDueJobs();

    expect(queue.getStartedIds()).toEqual([]);
});

test('waits longer before each retry', async () => {
    const queue = await createQueue(async () => 'retry');
    await queue.addLink('a');
    const runner = queue.startRunner();

    const attemptCounts = [];
    for (const elapsedMs of [0, 30_000, 30_000, 90_000]) {
        queue.clock.advanceTime(elapsedMs);
        await runner.runDueJobs();
        attemptCounts.push(queue.getStartedIds().length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3]);
});

test.each([
    ['retry', MAX_ATTEMPT_COUNT],
    ['postpone', 20],
])('runs a job whose outcome is always %s %i times in 20 days', async (outcome, expectedCount) => {
    const queue = await createQueue(async () => outcome);
    await queue.addLink('a');
    const runner = queue.startRunner();

    for (let day = 0; day < 20; day += 1) {
        queue.clock.advanceTime(DAY_MS);
        await runner.runDueJobs();
    }

    expect(queue.getStartedIds()).toHaveLength(expectedCount);
});

test('retries at once when the network returns', async () => {
    const queue = await createQueue(async () => 'retry');
    await queue.addLink('a');
    const runner = queue.startRunner();
    await runner.runDueJobs();

    queue.networkMonitor.setState('offline');
    queue.networkMonitor.setState('metered');
    await runner.runDueJobs();

    expect(queue.getStartedIds()).toEqual(['a', 'a']);
});

test('retries at once on the next launch', async () => {
    const queue = await createQueue(async () => 'retry');
    await queue.addLink('a');
    const firstRunner = queue.startRunner();
    await firstRunner.runDueJobs();
    await firstRunner.stop();

    await queue.startRunner().runDueJobs();

    expect(queue.getStartedIds()).toEqual(['a', 'a']);
});

test('drops a job whose every attempt killed the process', async () => {
    const queue = await createQueue(async () => 'done');
    await queue.addLink('a');
    await queue.store.write((transaction) =>
        transaction.runStatement('UPDATE jobs SET attempt_count = ?', [MAX_ATTEMPT_COUNT])
    );

    await queue.startRunner().runDueJobs();

    expect(queue.getStartedIds()).toEqual([]);
});

test("ends the item's pending status when its job is dropped", async () => {
    const queue = await createQueue(async () => 'retry');
    await queue.addLink('a');
    const runner = queue.startRunner();

    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
        queue.clock.advanceTime(DAY_MS);
        await runner.runDueJobs();
    }

    expect(await getItem(queue.store, 'a')).toMatchObject({ pageStatus: 'unreachable' });
});
