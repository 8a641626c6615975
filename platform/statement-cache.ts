import type { Database, SqlValue } from '@/services/database';

const MAX_CACHED_STATEMENT_COUNT = 100;

export interface PreparedStatement {
    executeAsync<Row>(parameters: SqlValue[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
    finalizeAsync(): Promise<void>;
}

/** The part of expo-sqlite's `SQLiteDatabase` that the cache uses. */
export interface Connection {
    execAsync(sql: string): Promise<void>;
    prepareAsync(sql: string): Promise<PreparedStatement>;
    closeAsync(): Promise<void>;
}

/**
 * A `Database` that keeps its most recently used statements prepared. expo-sqlite's `runAsync`
 * prepares, runs and finalizes in three native calls; a cached statement takes one.
 */
export function createCachingDatabase(connection: Connection): Database {
    /** In order of use, oldest first. A statement has one cursor, so it is absent while it runs. */
    const idleStatements = new Map<string, PreparedStatement>();

    async function withStatement<Result>(
        sql: string,
        runStatement: (statement: PreparedStatement) => Promise<Result>
    ): Promise<Result> {
        const idleStatement = idleStatements.get(sql);
        idleStatements.delete(sql);
        const statement = idleStatement ?? (await connection.prepareAsync(sql));
        let result: Result;
        try {
            result = await runStatement(statement);
        } catch (error) {
            // Finalizing a failed statement rejects with the same SQLite error again.
            await statement.finalizeAsync().catch(() => undefined);
            throw error;
        }
        await releaseStatement(sql, statement);
        return result;
    }

    async function releaseStatement(sql: string, statement: PreparedStatement): Promise<void> {
        if (idleStatements.has(sql)) return statement.finalizeAsync();
        idleStatements.set(sql, statement);
        if (idleStatements.size <= MAX_CACHED_STATEMENT_COUNT) return;
        const [oldestEntry] = idleStatements;
        if (!oldestEntry) return;
        const [oldestSql, oldestStatement] = oldestEntry;
        idleStatements.delete(oldestSql);
        await oldestStatement.finalizeAsync();
    }

    return {
        executeScript: (sql) => connection.execAsync(sql),
        async runStatement(sql, parameters = []) {
            await withStatement(sql, (statement) => statement.executeAsync([...parameters]));
        },
        getRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
            withStatement(sql, async (statement) => {
                const cursor = await statement.executeAsync<Row>([...parameters]);
                return cursor.getAllAsync();
            }),
        async close() {
            const statements = [...idleStatements.values()];
            idleStatements.clear();
            await Promise.all(statements.map((statement) => statement.finalizeAsync()));
            await connection.closeAsync();
        },
    };
}
