import { millisecondsInHour } from 'date-fns/constants';
import { useSetAtom } from 'jotai';
import { useEffect, useRef } from 'react';
import { isPaywallOpenAtom } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { usePurchaseController, usePurchaseState } from './use-purchase-controller';

/** Coming back from a link, a file picker or the store's sheet also counts as an opening. */
export const PAYWALL_INTERVAL_MS = millisecondsInHour;

/** Opens the paywall when a locked app is opened, after the store query has ended. */
export function usePaywallOnOpening(): void {
    const { clock } = useServices();
    const controller = usePurchaseController();
    const { checkedOpeningCount } = usePurchaseState();
    const setPaywallOpen = useSetAtom(isPaywallOpenAtom);
    const lastOpenTimeRef = useRef(Number.NEGATIVE_INFINITY);

    useEffect(() => {
        if (checkedOpeningCount === 0 || !controller.isLocked()) return;
        if (clock.getTime() - lastOpenTimeRef.current < PAYWALL_INTERVAL_MS) return;
        lastOpenTimeRef.current = clock.getTime();
        setPaywallOpen(true);
    }, [checkedOpeningCount, clock, controller, setPaywallOpen]);
}
