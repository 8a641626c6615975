import { insertTestPhoto } from '@/test/sync-device';
import { expectLibraryIntact } from './library-invariants';
import { type Library, withNewLibrary } from './with-library';

type Damage = (library: Library, photoPath: string) => Promise<void>;

function runStatement(sql: string): Damage {
    return ({ store }) => store.write((transaction) => transaction.runStatement(sql));
}

test.each<[string, Damage]>([
    ['a missing file', ({ services }, path) => services.fileStore.deletePath(path)],
    [
        'an orphaned file',
        ({ services }, path) => services.fileStore.writeBytes(`${path}.copy`, new Uint8Array(1)),
    ],
    ['an outdated search row', runStatement(`UPDATE items SET title = 'Ridge'`)],
    ['an item without its text row', runStatement('DELETE FROM item_texts')],
])('expectLibraryIntact finds %s', (_, damageLibrary) =>
    withNewLibrary(async (library) => {
        const { localPath } = await insertTestPhoto(library, { title: 'Lake' });
        await expectLibraryIntact(library);

        await damageLibrary(library, localPath);

        await expect(expectLibraryIntact(library)).rejects.toThrow('toEqual');
    })
);
