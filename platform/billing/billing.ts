import { Platform } from 'react-native';
import { getPlayBillingModule } from '@/modules/billing/play-billing-module';
import { getStoreKitModule } from '@/modules/billing/store-kit-module';
import type { Billing } from '@/services/billing';
import type { Clock } from '@/services/clock';
import { createAppStoreBilling } from './app-store-billing';
import { createPlayBilling } from './play-billing';

/** The product's id in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'bowerbird_lifetime';

export function createBilling(clock: Clock): Billing {
    return Platform.OS === 'ios'
        ? createAppStoreBilling({ storeKit: getStoreKitModule(), productId: PRODUCT_ID, clock })
        : createPlayBilling({ playBilling: getPlayBillingModule(), productId: PRODUCT_ID, clock });
}
