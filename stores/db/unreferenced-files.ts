/**
 * Files and rows cannot change in one transaction, so this table lists every file or directory that
 * no row refers to. Whatever step a kill interrupts, the next launch deletes what is listed.
 *
 * To add a file: `reserveFiles`, write it, then `claimFiles` in the transaction that refers to it.
 * To remove one: `releaseFiles` in the transaction that drops the reference.
 */
import { IN_JSON_ARRAY, type RowReader, selectValues, type Transaction } from './transaction';

async function insertUnreferencedFiles(
    transaction: Transaction,
    paths: readonly string[],
    isReserved: boolean
): Promise<void> {
    await transaction.runStatement(
        'INSERT OR REPLACE INTO unreferenced_files SELECT value, ? FROM json_each(?)',
        [Number(isReserved), JSON.stringify(paths)]
    );
}

export function reserveFiles(transaction: Transaction, paths: readonly string[]): Promise<void> {
    return insertUnreferencedFiles(transaction, paths, true);
}

export async function releaseFiles(
    transaction: Transaction,
    paths: readonly string[]
): Promise<void> {
    await insertUnreferencedFiles(transaction, paths, false);
    transaction.reportChange(['unreferencedFiles']);
}

/** Takes `paths` off the list, because a row refers to them or they have been deleted. */
export async function claimFiles(
    transaction: Transaction,
    paths: readonly string[]
): Promise<void> {
    await transaction.runStatement(`DELETE FROM unreferenced_files WHERE path ${IN_JSON_ARRAY}`, [
        JSON.stringify(paths),
    ]);
}

/** Releases the reservations of an earlier process. Call it before anything reserves a file. */
export async function releaseReservedFiles(transaction: Transaction): Promise<void> {
    await transaction.runStatement(
        'UPDATE unreferenced_files SET is_reserved = 0 WHERE is_reserved = 1'
    );
}

export function getReleasedFiles(reader: RowReader, limit: number): Promise<string[]> {
    return selectValues(
        reader,
        'SELECT path AS value FROM unreferenced_files WHERE is_reserved = 0 LIMIT ?',
        [limit]
    );
}
