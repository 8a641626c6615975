import type { RowReader, Transaction } from './transaction';

export async function isInboxEntryImported(reader: RowReader, entryId: string): Promise<boolean> {
    const rows = await reader.getRows('SELECT 1 FROM imported_inbox_entries WHERE entry_id = ?', [
        entryId,
    ]);
    return rows.length > 0;
}

/** Call in the transaction that saves the entry, so that a kill cannot import it twice. */
export async function markInboxEntryImported(
    transaction: Transaction,
    entryId: string
): Promise<void> {
    await transaction.runStatement('INSERT INTO imported_inbox_entries VALUES (?)', [entryId]);
}
