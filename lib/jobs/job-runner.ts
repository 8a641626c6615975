import maxBy from 'lodash/maxBy';
import type { Services } from '@/services/services';
import { dropJob } from '@/stores/db/drop-job';
import {
    clearJobDelays,
    deleteJob,
    findNextJob,
    getNextJobTime,
    JOB_TYPES,
    type Job,
    type JobType,
    rescheduleJob,
} from '@/stores/db/jobs';
import type { Store } from '@/stores/db/store';
import { logError } from '@/utils/log-error';
import { createSerialTask } from '@/utils/serial-task';
import { yieldWhenDue } from '@/utils/time-slicing';
import type { JobHandler, JobOutcome } from './job-handler';

export const MAX_ATTEMPT_COUNT = 8;
const MAX_RUNNING_JOB_COUNT = 2;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 24 * 60 * 60 * 1000;

export type JobHandlers = Partial<Record<JobType, JobHandler>>;

export interface JobRunner {
    /** Runs every job that is due and allowed, and resolves when none is left. */
    runDueJobs(): Promise<void>;
    stop(): Promise<void>;
}

function getRetryDelay(attemptCount: number): number {
    return Math.min(FIRST_DELAY_MS * 4 ** attemptCount, MAX_DELAY_MS);
}

/** Runs the stored jobs, two at a time. A launch and a returning network end every backoff. */
export function startJobRunner(
    {
        appLifecycle,
        clock,
        networkMonitor,
    }: Pick<Services, 'appLifecycle' | 'clock' | 'networkMonitor'>,
    store: Store,
    handlers: JobHandlers
): JobRunner {
    const runningJobs = new Map<Job, Promise<void>>();
    const scheduler = createSerialTask('Job scheduling', startDueJobs);
    let shouldClearDelays = true;
    let cancelTimer: (() => void) | undefined;

    async function findRunnableJob(): Promise<{ job: Job; handler: JobHandler } | undefined> {
        const busyResources = [...runningJobs.keys()].map((job) => job.resource);
        const candidates = [];
        for (const type of JOB_TYPES) {
            const handler = handlers[type];
            const minimumPriority = (await handler?.getMinimumPriority()) ?? null;
            if (!handler || minimumPriority === null) continue;
            const time = clock.getTime();
            const job = await findNextJob(store, { type, minimumPriority, time, busyResources });
            if (job) candidates.push({ job, handler });
        }
        return maxBy(candidates, ({ job }) => job.priority);
    }

    async function runJob(job: Job, handler: JobHandler, signal: AbortSignal): Promise<void> {
        const outcome = await handler.runJob({ ...job, signal }).catch((error): JobOutcome => {
            logError(`The ${job.type} job of item ${job.itemId}`, error);
            return 'retry';
        });
        await store.write(async (transaction) => {
            if (outcome === 'postpone') {
                const runAfter = transaction.time + FIRST_DELAY_MS;
                await rescheduleJob(transaction, job.id, job.attemptCount, runAfter);
            } else if (outcome === 'done') {
                await deleteJob(transaction, job.id);
            } else if (job.attemptCount + 1 >= MAX_ATTEMPT_COUNT) {
                await dropJob(transaction, job);
            }
        });
    }

    async function startDueJobs(signal: AbortSignal): Promise<void> {
        if (shouldClearDelays) {
            shouldClearDelays = false;
            await store.write(clearJobDelays);
        }
        while (runningJobs.size < MAX_RUNNING_JOB_COUNT && !signal.aborted) {
            await yieldWhenDue();
            const next = await findRunnableJob();
            if (!next) break;
            const { job, handler } = next;
            if (job.attemptCount >= MAX_ATTEMPT_COUNT) {
                // The process died during the last attempt, and another could crash every launch.
                await store.write((transaction) => dropJob(transaction, job));
                continue;
            }
            // The retry is stored first, so a job that kills the process still uses up an attempt.
            await store.write((transaction) => {
                const runAfter = transaction.time + getRetryDelay(job.attemptCount);
                return rescheduleJob(transaction, job.id, job.attemptCount + 1, runAfter);
            });
            const run = runJob(job, handler, signal)
                .catch((error) => logError(`Finishing job ${job.id}`, error))
                .finally(() => {
                    runningJobs.delete(job);
                    scheduler.requestRun();
                });
            runningJobs.set(job, run);
        }
        const time = clock.getTime();
        const nextJobTime = await getNextJobTime(store, time);
        cancelTimer?.();
        if (nextJobTime === null) return;
        const delayMs = Math.min(nextJobTime - time, MAX_DELAY_MS);
        cancelTimer = clock.startTimer(delayMs, scheduler.requestRun);
    }

    let wasOffline = networkMonitor.getState() === 'offline';
    const subscriptions = [
        store.subscribe(({ scopes }) => {
            if (scopes.has('jobs') || scopes.has('settings')) scheduler.requestRun();
        }),
        networkMonitor.subscribe((state) => {
            shouldClearDelays ||= wasOffline && state !== 'offline';
            wasOffline = state === 'offline';
            scheduler.requestRun();
        }),
        appLifecycle.subscribe(scheduler.requestRun),
    ];
    scheduler.requestRun();

    return {
        async runDueJobs() {
            await scheduler.requestRun();
            while (runningJobs.size > 0) {
                await Promise.all(runningJobs.values());
                await scheduler.requestRun();
            }
        },
        async stop() {
            for (const unsubscribe of subscriptions) unsubscribe();
            await scheduler.stop();
            cancelTimer?.();
            await Promise.all(runningJobs.values());
        },
    };
}
