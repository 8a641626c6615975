/**
 * A revoked receipt stays revoked, so that merges commute. When the store reinstates a purchase
 * under its old id (a reversed refund, a rejoined family), it is recorded as `<id>#2`, `<id>#3`, ….
 */
import type { StoreEntitlement } from '@/services/billing';
import { getEntitlement, mergeEntitlement } from '@/stores/db/entitlement';
import type { Transaction } from '@/stores/db/transaction';

async function getRecordedIds(transaction: Transaction, receiptId: string): Promise<string[]> {
    const { receipts } = await getEntitlement(transaction);
    return Object.keys(receipts).filter((id) => id === receiptId || id.startsWith(`${receiptId}#`));
}

/** Records an answer that may come from the store's cache. `none` changes nothing. */
export async function recordStoreEntitlement(
    transaction: Transaction,
    entitlement: StoreEntitlement
): Promise<void> {
    if (entitlement.status === 'none') return;
    const { receiptId, status } = entitlement;
    const ids = [receiptId, ...(await getRecordedIds(transaction, receiptId))];
    await mergeEntitlement(transaction, {
        receipts: Object.fromEntries(ids.map((id) => [id, status])),
    });
}

/** Records a purchase that Buy or Restore has just confirmed. It overrides a revocation. */
export async function recordConfirmedPurchase(
    transaction: Transaction,
    receiptId: string
): Promise<void> {
    const { receipts } = await getEntitlement(transaction);
    const recordedIds = await getRecordedIds(transaction, receiptId);
    if (recordedIds.some((id) => receipts[id] === 'purchased')) return;
    const newId = recordedIds.length === 0 ? receiptId : `${receiptId}#${recordedIds.length + 1}`;
    await mergeEntitlement(transaction, { receipts: { [newId]: 'purchased' } });
}
