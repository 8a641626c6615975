export type SqlValue = string | number | null;

/** One SQLite connection with FTS5. Callers serialize transactions (see `stores/db/store.ts`). */
export interface Database {
    /** Runs one or more statements that take no parameters. */
    executeScript(sql: string): Promise<void>;
    /** Runs one statement that returns no rows. `parameters` bind to `?` in order. */
    runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
    /** Runs one statement that returns rows. `parameters` bind to `?` in order. */
    getRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
    close(): Promise<void>;
}

/** The library's database file. */
export interface DatabaseFile {
    openDatabase(): Promise<Database>;
    /** Moves the closed database aside without deleting it. The next open creates an empty one. */
    quarantineDatabase(): Promise<void>;
}
