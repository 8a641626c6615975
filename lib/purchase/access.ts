import { type Entitlement, isLocked, isPurchased } from '@/stores/db/entitlement';
import { getRemainingDayCount } from '@/utils/trial';

export type Access =
    { status: 'trial'; remainingDayCount: number } | { status: 'locked' } | { status: 'purchased' };

export function getAccess(entitlement: Entitlement, time: number): Access {
    if (isPurchased(entitlement)) return { status: 'purchased' };
    if (isLocked(entitlement, time)) return { status: 'locked' };
    const remainingDayCount = getRemainingDayCount(entitlement.trialStart ?? time, time);
    return { status: 'trial', remainingDayCount };
}
