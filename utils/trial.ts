export const TRIAL_DAY_COUNT = 5;

const DAY_MS = 24 * 60 * 60 * 1000;

export function getTrialEndTime(trialStart: number): number {
    return trialStart + TRIAL_DAY_COUNT * DAY_MS;
}
