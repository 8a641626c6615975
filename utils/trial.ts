import { millisecondsInDay } from 'date-fns/constants';
import clamp from 'lodash/clamp';

export const TRIAL_DAY_COUNT = 5;

export function getTrialEndTime(trialStart: number): number {
    return trialStart + TRIAL_DAY_COUNT * millisecondsInDay;
}

/** Counts a started day as a whole one, so the result is 0 only once the trial has ended. */
export function getRemainingDayCount(trialStart: number, time: number): number {
    const dayCount = Math.ceil((getTrialEndTime(trialStart) - time) / millisecondsInDay);
    return clamp(dayCount, 0, TRIAL_DAY_COUNT);
}
