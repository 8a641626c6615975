import { recordFieldWrite } from './field-versions';
import { filterExistingItemIds } from './item-fields';
import type { RowReader, Transaction } from './transaction';
import { selectObjects, toJsonBoolean } from './transaction';

export type SummaryState = 'running' | 'ready' | 'no_text' | 'failed';

export interface SummaryContent {
    points: string[];
    /** The points come from evenly spaced parts of the page, not from all of it. */
    isSampled: boolean;
    createdAt: number;
}

export interface Summary {
    /** The state of the latest request. */
    state: SummaryState;
    /** The latest successful summary, which a failed request leaves in place. */
    content: SummaryContent | null;
}

export async function getSummary(reader: RowReader, itemId: string): Promise<Summary | null> {
    const [summary] = await selectObjects<Summary>(
        reader,
        `SELECT json_object('state', state, 'content', iif(created_at IS NULL, NULL, json_object(
            'points', json(points_json), 'createdAt', created_at,
            'isSampled', ${toJsonBoolean('is_sampled')}))) AS json
         FROM summaries WHERE item_id = ?`,
        [itemId]
    );
    return summary ?? null;
}

export async function setSummaryState(
    transaction: Transaction,
    itemId: string,
    state: SummaryState
): Promise<void> {
    await transaction.runStatement(
        `INSERT INTO summaries (item_id, state) SELECT id, ? FROM items WHERE id = ?
         ON CONFLICT DO UPDATE SET state = excluded.state`,
        [state, itemId]
    );
    transaction.reportChange([], [itemId]);
}

/** Sets the summary's columns and reports the change. The caller records its version. */
async function updateSummaryColumns(
    transaction: Transaction,
    itemId: string,
    { points, isSampled, createdAt }: SummaryContent
): Promise<void> {
    await transaction.runStatement(
        `INSERT OR REPLACE INTO summaries (item_id, state, points_json, is_sampled, created_at)
         SELECT id, 'ready', ?, ?, ? FROM items WHERE id = ?`,
        [JSON.stringify(points), Number(isSampled), createdAt, itemId]
    );
    transaction.reportChange([], [itemId]);
}

export async function setSummaryContent(
    transaction: Transaction,
    itemId: string,
    content: SummaryContent
): Promise<void> {
    await recordFieldWrite(transaction, {
        recordType: 'item',
        recordIds: await filterExistingItemIds(transaction, [itemId]),
        fieldGroup: 'summary',
        rank: 0,
    });
    await updateSummaryColumns(transaction, itemId, content);
}

/** Returns to the state before the latest request: the earlier summary, or none. */
export async function clearSummaryRequest(transaction: Transaction, itemId: string): Promise<void> {
    await transaction.runStatement(
        'DELETE FROM summaries WHERE item_id = ? AND created_at IS NULL',
        [itemId]
    );
    await transaction.runStatement(`UPDATE summaries SET state = 'ready' WHERE item_id = ?`, [
        itemId,
    ]);
    transaction.reportChange([], [itemId]);
}

/** Call at launch, when a summary can be `running` only because its process was killed. */
export async function failRunningSummaries(transaction: Transaction): Promise<void> {
    const rows = await transaction.getRows<{ itemId: string }>(
        `UPDATE summaries SET state = 'failed' WHERE state = 'running' RETURNING item_id AS itemId`
    );
    transaction.reportChange(
        [],
        rows.map((row) => row.itemId)
    );
}
