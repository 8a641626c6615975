import { millisecondsInDay } from 'date-fns/constants';

export const TRIAL_DAY_COUNT = 5;

export function getTrialEndTime(trialStart: number): number {
    return trialStart + TRIAL_DAY_COUNT * millisecondsInDay;
}
