import type { PurchaseOutcome, PurchaseState } from './purchase-state';

/** A key of `notices` in purchase.json. */
export type NoticeName =
    'pending' | 'unreachable' | 'priceFailed' | 'buyFailed' | 'restoreFailed' | 'nothingToRestore';

type NoticeNames<Key extends string> = Partial<Record<Key, NoticeName>>;

export const PRICE_NOTICES: NoticeNames<PurchaseState['price']['status']> = {
    failed: 'priceFailed',
    unreachable: 'unreachable',
};

export const BUY_NOTICES: NoticeNames<PurchaseOutcome> = {
    failed: 'buyFailed',
    unreachable: 'unreachable',
};

export const RESTORE_NOTICES: NoticeNames<PurchaseOutcome> = {
    failed: 'restoreFailed',
    unreachable: 'unreachable',
    none: 'nothingToRestore',
    revoked: 'nothingToRestore',
};
