import { statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import {
    type Command,
    parseOptions,
    resolveCallerPath,
    UsageError,
    writeOutput,
} from '@/dev/cli/command';
import { withLibrary } from '@/dev/cli/with-library';
import { importAllBatches } from '@/lib/import-export/import/import-plan';
import { planImport } from '@/lib/import-export/import/plan-import';
import { ImportError } from '@/lib/import-export/import-error';
import type { DateOrder } from '@/lib/import-export/parsing/dates';
import { deleteReservedFiles, reserveTransferDirectory } from '@/lib/import-export/reserved-files';

function parseDateOrder(value: string | undefined): DateOrder | undefined {
    if (value === undefined) return undefined;
    if (value === 'day-first') return 'dayFirst';
    if (value === 'month-first') return 'monthFirst';
    throw new UsageError(`--date-order must be day-first or month-first, got ${value}`);
}

function explainError(error: unknown): never {
    if (!(error instanceof ImportError) || error.code !== 'ambiguousDate') throw error;
    throw new Error(`${error.message} Pass --date-order day-first or --date-order month-first.`);
}

/** Prints the import's report as JSON. */
export const runCommand: Command = async ({ args, dataDirectory }) => {
    const { options, positionals } = parseOptions(args, ['date-order']);
    const [file] = positionals;
    if (!file || positionals.length > 1) throw new UsageError('import needs one FILE');
    const dateOrder = parseDateOrder(options['date-order']);
    const sourcePath = resolveCallerPath(file);
    if (!statSync(sourcePath).isFile()) throw new Error(`${sourcePath} is not a file`);

    await withLibrary(dataDirectory, async (library) => {
        const directory = await reserveTransferDirectory(library);
        try {
            const path = `${directory}/import`;
            await library.services.fileStore.copyFromUri(pathToFileURL(sourcePath).href, path);
            const plan = await planImport(library, path, dateOrder).catch(explainError);
            const report = await importAllBatches(plan);
            await writeOutput(`${JSON.stringify({ source: plan.preview.source, ...report })}\n`);
            if (report.skippedRows.length > 0 && plan.preview.itemCount === 0) {
                throw new Error('No row of the file could be imported; see skippedRows.');
            }
        } finally {
            await deleteReservedFiles(library, [directory]);
        }
    });
};
