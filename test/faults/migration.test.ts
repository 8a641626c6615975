import { rmSync } from 'node:fs';
import { getDatabasePath } from '@/lib/recovery/__tests__/corrupt-database';
import { getItem } from '@/stores/db/item-queries';
import { MIGRATIONS } from '@/stores/db/migrate';
import { insertTestItem } from '@/test/insert-test-item';
import { testEachFault } from './test-each-fault';

testEachFault('the next launch completes the migrations', {
    interruptsLaunch: true,
    // Without its file, the next process migrates from version 0.
    arrange: async ({ services }) => {
        for (const suffix of ['', '-wal', '-shm']) rmSync(getDatabasePath(services) + suffix);
    },
    run: ({ store }) => insertTestItem(store),
    async verify({ store }, _fixture, itemId) {
        expect(await store.getRows('PRAGMA user_version')).toEqual([
            { user_version: MIGRATIONS.length },
        ]);
        if (itemId) expect(await getItem(store, itemId)).not.toBeNull();
    },
});
