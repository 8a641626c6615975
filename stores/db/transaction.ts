import type { Database, SqlValue } from '@/services/database';

/** What a query needs. Both the store and an open transaction are readers. */
export type RowReader = Pick<Database, 'getRows'>;

/** A class of queries whose results a write may have changed. */
export type ChangeScope =
    /** Which items are in the library, archive or trash, and their order. */
    | 'membership'
    /** Kinds and covers. */
    | 'pages'
    | 'colors'
    | 'topics'
    | 'tags'
    | 'search'
    /** Media files that finished downloading. */
    | 'files'
    | 'statuses'
    | 'settings'
    | 'entitlement'
    | 'deviceState'
    | 'jobs'
    | 'staleSearchRows'
    | 'unreferencedFiles'
    | 'pendingChanges';

export interface StoreChange {
    itemIds: Set<string>;
    scopes: Set<ChangeScope>;
}

export interface Transaction extends RowReader, Pick<Database, 'runStatement'> {
    /** The time at which the transaction began. */
    readonly time: number;
    /** Identifies this database as the author of versions and change files. */
    readonly replicaId: string;
    createUuid(): string;
    /** Records what subscribers are told after the commit. The `search` scope reindexes `itemIds`. */
    reportChange(scopes: readonly ChangeScope[], itemIds?: readonly string[]): void;
}

/** Matches the elements of a JSON array parameter, so that one statement covers any number of rows. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

export async function runInTransaction<Result>(
    database: Database,
    run: () => Promise<Result>
): Promise<Result> {
    await database.executeScript('BEGIN IMMEDIATE');
    try {
        const result = await run();
        await database.executeScript('COMMIT');
        return result;
    } catch (error) {
        // After an error such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
        await database.executeScript('ROLLBACK').catch(() => undefined);
        throw error;
    }
}

type InsertedRow = Record<string, string | number | boolean | null>;

/** Inserts `rows` with one statement. `statement` is the part up to the column list. */
export async function insertRows(
    transaction: Pick<Database, 'runStatement'>,
    statement: string,
    rows: readonly InsertedRow[],
    conflictClause = ''
): Promise<void> {
    const [firstRow] = rows;
    if (!firstRow) return;
    const columns = Object.keys(firstRow);
    const values = columns.map((_, index) => `value ->> ${index}`);
    await transaction.runStatement(
        `${statement} (${columns.join(', ')})
         SELECT ${values.join(', ')} FROM jsonb_each(?) WHERE true ${conflictClause}`,
        [JSON.stringify(rows.map((row) => Object.values(row)))]
    );
}

/** Inserts `rows`, or updates the columns that they name where `keyColumn` is already in use. */
export function upsertRows(
    transaction: Pick<Database, 'runStatement'>,
    table: string,
    keyColumn: string,
    rows: readonly InsertedRow[]
): Promise<void> {
    const assignments = Object.keys(rows[0] ?? {})
        .filter((column) => column !== keyColumn)
        .map((column) => `${column} = excluded.${column}`);
    const conflictClause = `ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`;
    return insertRows(transaction, `INSERT INTO ${table}`, rows, conflictClause);
}

/**
 * Returns the column named `value` of the query `sql`. SQLite packs it into one JSON array, which
 * reaches JavaScript much faster than one object per row.
 */
export async function selectValues<Value extends SqlValue = string>(
    reader: RowReader,
    sql: string,
    parameters?: readonly SqlValue[]
): Promise<Value[]> {
    const [row] = await reader.getRows<{ valuesJson: string }>(
        `SELECT json_group_array(value) AS valuesJson FROM (${sql})`,
        parameters
    );
    return row ? JSON.parse(row.valuesJson) : [];
}

/** Runs `sql`, whose `json` column holds one JSON object per row, and parses the objects. */
export async function selectObjects<Result>(
    reader: RowReader,
    ...query: Parameters<RowReader['getRows']>
): Promise<Result[]> {
    const rows = await reader.getRows<{ json: string }>(...query);
    return rows.map((row) => JSON.parse(row.json));
}

/** Returns an SQL expression for the JSON boolean of `conditionSql`. SQLite itself has only 0 and 1. */
export function toJsonBoolean(conditionSql: string): string {
    return `json(iif(${conditionSql}, 'true', 'false'))`;
}
