import { Mutex } from 'async-mutex';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/subscription';
import { createEmitter } from '@/utils/emitter';
import { migrateDatabase } from './migrate';
import { updateSearchIndex } from './search-index';
import { loadReplicaId } from './sync/replica';
import {
    type RowReader,
    runInTransaction,
    type StoreChange,
    type Transaction,
} from './transaction';

export interface Store extends RowReader {
    /**
     * The single write path: runs `writeRows` in one transaction, updates the search index and,
     * after the commit, tells the subscribers what changed. Reads and other writes wait meanwhile,
     * so `writeRows` must read through its `transaction`, never through the store.
     */
    write<Result>(writeRows: (transaction: Transaction) => Promise<Result>): Promise<Result>;
    subscribe(listener: (change: StoreChange) => void): Unsubscribe;
    close(): Promise<void>;
}

export type StoreServices = Pick<Services, 'clock' | 'databaseFile' | 'device'>;

/** Opens and migrates the database. Rejects with `NewerDatabaseError` for a newer version's. */
export async function openStore({ clock, databaseFile, device }: StoreServices): Promise<Store> {
    const database = await databaseFile.openDatabase();
    let replicaId: string;
    try {
        await migrateDatabase(database);
        replicaId = await loadReplicaId(database, device);
    } catch (error) {
        await database.close();
        throw error;
    }

    // There is one connection, so a statement sent during a transaction would become part of it.
    const mutex = new Mutex();
    const changes = createEmitter<StoreChange>();

    async function write<Result>(
        writeRows: (transaction: Transaction) => Promise<Result>
    ): Promise<Result> {
        const change: StoreChange = { itemIds: new Set(), scopes: new Set() };
        const reindexedIds = new Set<string>();
        const result = await mutex.runExclusive(() =>
            runInTransaction(database, async () => {
                const transaction: Transaction = {
                    time: clock.getTime(),
                    replicaId,
                    createUuid: () => device.createUuid(),
                    getRows: (sql, parameters) => database.getRows(sql, parameters),
                    runStatement: (sql, parameters) => database.runStatement(sql, parameters),
                    reportChange(scopes, itemIds = []) {
                        for (const scope of scopes) change.scopes.add(scope);
                        for (const itemId of itemIds) change.itemIds.add(itemId);
                        if (!scopes.includes('search')) return;
                        for (const itemId of itemIds) reindexedIds.add(itemId);
                    },
                };
                const writeResult = await writeRows(transaction);
                await updateSearchIndex(transaction, [...reindexedIds]);
                return writeResult;
            })
        );
        if (change.scopes.size > 0 || change.itemIds.size > 0) changes.emit(change);
        return result;
    }

    return {
        getRows: (sql, parameters) => mutex.runExclusive(() => database.getRows(sql, parameters)),
        write,
        subscribe: changes.subscribe,
        close: () => mutex.runExclusive(() => database.close()),
    };
}
