import { access, constants, copyFile, rename, rm } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
    type Command,
    parseOptions,
    resolveCallerPath,
    UsageError,
    writeOutput,
} from '@/dev/cli/command';
import { withLibrary } from '@/dev/cli/with-library';
import { EXPORT_FORMATS, exportLibrary } from '@/lib/import-export/export/export-library';
import { deleteReservedFiles, reserveTransferDirectory } from '@/lib/import-export/reserved-files';

/** An earlier export at `targetPath` is replaced only by a complete one. */
async function copyAtomically(sourcePath: string, targetPath: string): Promise<void> {
    const partialPath = `${targetPath}.${process.pid}.partial`;
    try {
        await copyFile(sourcePath, partialPath);
        await rename(partialPath, targetPath);
    } finally {
        await rm(partialPath, { force: true });
    }
}

/** Writes FILE in the format of its extension, and prints the counts as JSON. */
export const runCommand: Command = async ({ args, dataDirectory }) => {
    const { positionals } = parseOptions(args, []);
    const [file] = positionals;
    if (!file || positionals.length > 1) throw new UsageError('export needs one FILE');
    const format = EXPORT_FORMATS.find((name) => extname(file).toLowerCase() === `.${name}`);
    if (!format) throw new UsageError(`FILE must end in .html, .csv or .zip, got ${file}`);
    const targetPath = resolveCallerPath(file);
    await access(dirname(targetPath), constants.W_OK);

    await withLibrary(dataDirectory, async (library) => {
        const directory = await reserveTransferDirectory(library);
        try {
            const path = `${directory}/export`;
            const result = await exportLibrary(library, format, path);
            await copyAtomically(
                fileURLToPath(library.services.fileStore.getUri(path)),
                targetPath
            );
            await writeOutput(`${JSON.stringify(result)}\n`);
        } finally {
            await deleteReservedFiles(library, [directory]);
        }
    });
};
