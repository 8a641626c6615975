import type { Job, JobPriority } from '@/stores/db/jobs';

export type JobOutcome =
    | 'done'
    /** The attempt failed; the job runs again with exponential backoff, until its last attempt. */
    | 'retry'
    /** The job could not start, for example while offline. This does not count as an attempt. */
    | 'postpone';

export interface JobAttempt extends Job {
    /** Aborted when the runner stops. */
    signal: AbortSignal;
}

export interface JobHandler {
    /**
     * Returns the lowest priority that may run now, or `null` for none. It is asked again when the
     * network, the foreground state or the settings change.
     */
    getMinimumPriority(): Promise<JobPriority | null>;
    /** Must be safe to repeat, because a kill can follow its write. A rejection means `retry`. */
    runJob(attempt: JobAttempt): Promise<JobOutcome>;
}
