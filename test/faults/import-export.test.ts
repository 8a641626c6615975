import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { listItems, listStoredFiles } from '@/lib/capture/__tests__/capture-fixtures';
import { createUrlList, exportContent } from '@/lib/import-export/__tests__/test-library';
import { createExportController } from '@/lib/import-export/export/export-controller';
import { createImportController } from '@/lib/import-export/import/import-controller';
import type { PickedFile } from '@/services/file-picker';
import { createTemporaryDirectory } from '@/test/cleanup';
import { insertTestPhoto } from '@/test/sync-device';
import { testEachFault } from './test-each-fault';
import { type Library, withNewLibrary } from './with-library';

function createPickedFile(content: string | Uint8Array): PickedFile {
    const path = join(createTemporaryDirectory(), 'picked');
    writeFileSync(path, content);
    return { uri: pathToFileURL(path).href, name: 'picked', mimeType: null, byteCount: null };
}

async function importFile(library: Library, file: PickedFile) {
    const controller = createImportController(library);
    await controller.openFile(file);
    await controller.startImport();
    return controller.getState();
}

let backup: Uint8Array;

beforeAll(async () => {
    backup = await withNewLibrary(async (library) => {
        await insertTestPhoto(library, { title: 'Lake' });
        return exportContent(library, 'zip');
    });
});

testEachFault('a list of links is imported once', {
    arrange: async () => createPickedFile(createUrlList(3)),
    run: importFile,
    async verify(library, file, state) {
        if (state?.step !== 'finished') await importFile(library, file);

        expect(await listItems(library.store)).toHaveLength(3);
    },
});

testEachFault('a backup is restored once, with its files', {
    arrange: async () => createPickedFile(backup),
    run: importFile,
    async verify(library, file, state) {
        if (state?.step !== 'finished') await importFile(library, file);

        expect(await listItems(library.store)).toMatchObject([{ title: 'Lake' }]);
        expect(listStoredFiles(library.services)).toHaveLength(2);
    },
});

testEachFault('an export that is reported as ready holds every file', {
    arrange: (library) => insertTestPhoto(library),
    async run(library) {
        const controller = createExportController(library);
        await controller.startExport('zip');
        return controller.getState();
    },
    async verify(_library, _photo, state) {
        if (state?.step === 'ready') expect(state).toMatchObject({ missingFileCount: 0 });
    },
});
