import { type Connection, createCachingDatabase } from '@/platform/statement-cache';

/** As in expo-sqlite, a statement has one cursor. Its rows are the last bound parameters. */
function createRecordingConnection() {
    const counts = { prepared: 0, open: 0 };
    const connection: Connection = {
        execAsync: async () => undefined,
        closeAsync: async () => undefined,
        async prepareAsync(sql) {
            counts.prepared++;
            counts.open++;
            let rows: unknown[] = [];
            return {
                async executeAsync<Row>(parameters: unknown[]) {
                    if (sql === 'FAIL') throw new Error('constraint failed');
                    rows = parameters;
                    return { getAllAsync: async () => rows as Row[] };
                },
                finalizeAsync: async () => void counts.open--,
            };
        },
    };
    return { database: createCachingDatabase(connection), counts };
}

test('prepares a repeated statement once', async () => {
    const { database, counts } = createRecordingConnection();

    await database.runStatement('INSERT', [1]);
    await database.runStatement('INSERT', [2]);

    expect(counts.prepared).toBe(1);
});

test('gives concurrent runs of one statement their own rows', async () => {
    const { database } = createRecordingConnection();
    await database.getRows('SELECT', [0]);

    const results = await Promise.all([1, 2].map((value) => database.getRows('SELECT', [value])));

    expect(results).toEqual([[1], [2]]);
});

test('finalizes a statement that fails', async () => {
    const { database, counts } = createRecordingConnection();

    await expect(database.runStatement('FAIL')).rejects.toThrow('constraint failed');

    expect(counts.open).toBe(0);
});

test('keeps a bounded number of statements prepared', async () => {
    const { database, counts } = createRecordingConnection();

    for (let index = 0; index < 500; index++) await database.getRows(`SELECT ${index}`);

    expect(counts.open).toBe(100);
});

test('finalizes every statement on close', async () => {
    const { database, counts } = createRecordingConnection();
    await Promise.all([database.getRows('SELECT'), database.getRows('SELECT')]);

    await database.close();

    expect(counts.open).toBe(0);
});
