import { type Entitlement, isLocked, isPurchased } from '@/stores/db/entitlement';
import { countRemainingDays } from '@/utils/remaining-days';
import { TRIAL_DAY_COUNT } from '@/utils/trial';

export type Access =
    { status: 'trial'; remainingDayCount: number } | { status: 'locked' } | { status: 'purchased' };

export function getAccess(entitlement: Entitlement, time: number): Access {
    if (isPurchased(entitlement)) return { status: 'purchased' };
    if (isLocked(entitlement, time)) return { status: 'locked' };
    const trialStart = entitlement.trialStart ?? time;
    const remainingDayCount = countRemainingDays(trialStart, TRIAL_DAY_COUNT, time);
    return { status: 'trial', remainingDayCount };
}
