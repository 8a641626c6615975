/**
 * An item keeps every note text that no later edit has replaced. The last write is its note; any
 * other text was written concurrently on another device, and stays until the user dismisses it.
 */
import uniq from 'lodash/uniq';
import { type RowReader, selectValues, type Transaction } from '@/stores/db/transaction';
import { enqueueRecords } from './pending-records';
import { takeEditNumber } from './replica';
import type { NoteVersions } from './sync-records';

async function updateNoteVersions(
    transaction: Transaction,
    itemId: string,
    update: (versions: NoteVersions) => NoteVersions
): Promise<void> {
    const [versionsJson] = await selectValues(
        transaction,
        'SELECT note_versions_json AS value FROM item_records WHERE item_id = ?',
        [itemId]
    );
    if (!versionsJson) return;
    await transaction.runStatement(
        'UPDATE item_records SET note_versions_json = ? WHERE item_id = ?',
        [JSON.stringify(update(JSON.parse(versionsJson))), itemId]
    );
    await enqueueRecords(transaction, 'item', [itemId]);
    transaction.reportChange([], [itemId]);
}

/** Records that this device has edited `replacedText` into `text`. `null` is no note. */
export async function recordNoteEdit(
    transaction: Transaction,
    itemId: string,
    replacedText: string | null,
    text: string | null
): Promise<void> {
    const { replicaId } = transaction;
    const editNumber = await takeEditNumber(transaction);
    await updateNoteVersions(transaction, itemId, ({ edits, texts }) => ({
        edits: { ...edits, [replicaId]: editNumber },
        texts: [
            ...texts.filter((entry) => entry.text !== replacedText),
            ...(text === null ? [] : [{ replicaId, editNumber, text }]),
        ],
    }));
}

/** Returns the texts that lost against the item's note. */
export async function getConflictingNotes(reader: RowReader, itemId: string): Promise<string[]> {
    const texts = await selectValues(
        reader,
        `SELECT entry.value ->> 'text' AS value
         FROM items JOIN item_records ON item_id = items.id,
            json_each(note_versions_json, '$.texts') AS entry
         WHERE items.id = ? AND entry.value ->> 'text' IS NOT note`,
        [itemId]
    );
    return uniq(texts);
}

/** Removes a conflicting `text` on every device. */
export function dismissConflictingNote(
    transaction: Transaction,
    itemId: string,
    text: string
): Promise<void> {
    return updateNoteVersions(transaction, itemId, ({ edits, texts }) => ({
        edits,
        texts: texts.filter((entry) => entry.text !== text),
    }));
}
