import { z } from 'zod';
import { createFakeBilling, FAKE_PRODUCT, type FakeBilling } from '@/test/fakes/billing';
import { platformSetting } from './device';
import { networkSetting } from './network-monitor';
import { createUrlSetting } from './url-setting';

/** How a purchase ends. `unreachable` fails the price and Restore too. */
export const billingSetting = createUrlSetting(
    'billing',
    z.enum(['purchased', 'cancelled', 'pending', 'failed', 'unreachable']),
    'purchased'
);

/** The store account lasts until the page reloads. */
export function createBrowserBilling(): FakeBilling {
    const billing = createFakeBilling();
    billing.setProduct({
        ...FAKE_PRODUCT,
        isFamilyShareable: platformSetting.getValue() === 'ios',
    });

    function applySettings(): void {
        const outcome =
            networkSetting.getValue() === 'offline' ? 'unreachable' : billingSetting.getValue();
        billing.setPurchaseOutcome(outcome);
        billing.setFailure(outcome === 'unreachable' ? outcome : null);
    }
    applySettings();
    billingSetting.subscribe(applySettings);
    networkSetting.subscribe(applySettings);
    return billing;
}
