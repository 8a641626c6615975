import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { getTrialEndTime } from '@/utils/trial';
import { recordFieldWrite } from './field-versions';
import type { RowReader, Transaction } from './transaction';

export const entitlementSchema = z.object({
    trialStart: z.number().int().nullable(),
    /** Every known purchase by receipt id. */
    receipts: z.record(z.string(), z.enum(['purchased', 'revoked'])),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function isPurchased({ receipts }: Entitlement): boolean {
    return Object.values(receipts).includes('purchased');
}

/** Tells whether the trial has ended at `time` without a purchase. */
export function isLocked(entitlement: Entitlement, time: number): boolean {
    const { trialStart } = entitlement;
    return !isPurchased(entitlement) && trialStart !== null && time >= getTrialEndTime(trialStart);
}

export async function getEntitlement(reader: RowReader): Promise<Entitlement> {
    const [row] = await reader.getRows<{ trialStart: number | null; receiptsJson: string }>(
        'SELECT trial_start AS trialStart, receipts_json AS receiptsJson FROM entitlement'
    );
    return { trialStart: row?.trialStart ?? null, receipts: JSON.parse(row?.receiptsJson ?? '{}') };
}

/**
 * Adds what the clock, the app store or another device knows. The earliest trial start wins, and a
 * revoked receipt stays revoked, so the order of merges does not matter.
 */
export async function mergeEntitlement(
    transaction: Transaction,
    update: Partial<Entitlement>
): Promise<void> {
    const current = await getEntitlement(transaction);
    const startTimes = [current.trialStart, update.trialStart].filter(
        (time) => typeof time === 'number'
    );
    const merged: Entitlement = {
        trialStart: startTimes.length > 0 ? Math.min(...startTimes) : null,
        receipts: { ...update.receipts, ...current.receipts },
    };
    for (const [receiptId, state] of Object.entries(update.receipts ?? {})) {
        if (state === 'revoked') merged.receipts[receiptId] = state;
    }
    if (isEqual(merged, current)) return;

    await transaction.runStatement('INSERT OR REPLACE INTO entitlement VALUES (1, ?, ?)', [
        merged.trialStart,
        JSON.stringify(merged.receipts),
    ]);
    await recordFieldWrite(transaction, {
        recordType: 'entitlement',
        recordIds: ['entitlement'],
        fieldGroup: 'value',
        rank: 0,
    });
    transaction.reportChange(['entitlement']);
}
