/** Feeds damaged versions of the app's own files to a new library. */
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import cloneDeepWith from 'lodash/cloneDeepWith';
import noop from 'lodash/noop';
import { createPhoto, deliverShare } from '@/lib/capture/__tests__/capture-fixtures';
import { getStoredProblems } from '@/lib/capture/capture-problems';
import { importInbox } from '@/lib/capture/import-inbox';
import { getEntryFilePath, MANIFEST_FILE_NAME } from '@/lib/capture/inbox-paths';
import { exportContent, importContent } from '@/lib/import-export/__tests__/test-library';
import { ITEMS_ENTRY } from '@/lib/import-export/backup/backup-format';
import { syncLibrary } from '@/lib/sync/sync-library';
import { writeExampleLibrary } from '@/test/example-library';
import { type Library, withNewLibrary } from '@/test/faults/with-library';
import { ignoreImportError } from './ignore-import-error';
import {
    formatJsonLines,
    getFuzzParameters,
    mutateBytes,
    mutateJson,
    parseJsonLines,
} from './mutations';
import { expectLibraryUsable } from './usable-library';

jest.setTimeout(600_000);

function withExampleLibrary<Result>(run: (library: Library) => Promise<Result>) {
    return withNewLibrary(async (library) => {
        await writeExampleLibrary(library.services.fileStore, library.store);
        return run(library);
    });
}

function checkEachInput<Input>(
    inputs: fc.Arbitrary<Input>,
    runCount: number,
    readInput: (library: Library, input: Input) => Promise<unknown>
) {
    const property = fc.asyncProperty(inputs, (input) =>
        withNewLibrary(async (library) => {
            await readInput(library, input);
            await expectLibraryUsable(library);
        })
    );
    return fc.assert(property, getFuzzParameters(runCount));
}

describe('a change file', () => {
    function createChangeFile() {
        return withExampleLibrary(async (library) => {
            await syncLibrary(library);
            const [bytes] = library.services.syncStore.getCloud().changeFiles.values();
            return bytes;
        });
    }

    function pullFile(library: Library, bytes: Uint8Array) {
        library.services.syncStore.getCloud().changeFiles.set('v1.other.file.jsonl', bytes);
        return syncLibrary(library);
    }

    // A record that the database refuses is logged and skipped.
    beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(noop));
    afterEach(() => jest.mocked(console.error).mockRestore());

    test('with any value replaced leaves a usable library', async () => {
        const files = mutateJson(parseJsonLines(await createChangeFile()));

        await checkEachInput(files, 100, (library, lines) =>
            pullFile(library, formatJsonLines(lines))
        );
    });

    test.each([
        ['url', '"javascript:alert(1)"'],
        ['createdAt', String(Number.MAX_SAFE_INTEGER)],
        ['blocksJson', '"{"'],
        ['blocksJson', '"[1, {}]"'],
    ])('with %s set to %s leaves a usable library', async (field, json) => {
        const lines = parseJsonLines(await createChangeFile()).map((line) =>
            cloneDeepWith(line, (_, key) => (key === field ? JSON.parse(json) : undefined))
        );

        await checkEachInput(fc.constant(formatJsonLines(lines)), 1, pullFile);
    });

    test('with damaged bytes leaves a usable library', async () => {
        await checkEachInput(mutateBytes(await createChangeFile()), 20, pullFile);
    });
});

describe('a backup', () => {
    const createBackup = () => withExampleLibrary((library) => exportContent(library, 'zip'));

    function restoreBackup(library: Library, bytes: Uint8Array) {
        return importContent(library, bytes).catch(ignoreImportError);
    }

    test('with any value replaced is restored or refused', async () => {
        const entries = unzipSync(await createBackup());
        const itemLists = mutateJson(parseJsonLines(entries[ITEMS_ENTRY]));

        await checkEachInput(itemLists, 60, (library, items) =>
            restoreBackup(library, zipSync({ ...entries, [ITEMS_ENTRY]: formatJsonLines(items) }))
        );
    });

    test('with damaged bytes is restored or refused', async () => {
        await checkEachInput(mutateBytes(await createBackup()), 40, restoreBackup);
    });
});

test('a share with any value replaced is saved or refused, and never fails', async () => {
    const photo = await createPhoto();
    const manifests = mutateJson({
        version: 1,
        sharedAt: 1_700_000_000_000,
        text: 'Ridge walks https://ridges.example/walks',
        subject: 'Ridges',
        url: 'https://ridges.example/walks',
        pageHtmlFileName: 'file-0',
        files: [{ fileName: 'file-0', originalName: 'a.jpg', mimeType: 'image/jpeg' }],
        failedFileCount: 0,
        screenSize: { width: 40, height: 30 },
    });

    await checkEachInput(manifests, 40, async (library, manifest) => {
        const entryId = await deliverShare(library.services, { files: [photo] });
        const path = getEntryFilePath(entryId, MANIFEST_FILE_NAME);
        await library.services.shareInbox.files.writeBytes(path, formatJsonLines([manifest]));

        await importInbox(library, new AbortController().signal);

        const reasons = (await getStoredProblems(library.store)).map(({ reason }) => reason);
        expect(reasons).not.toContain('failed');
    });
});
