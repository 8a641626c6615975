import { getItemLabel } from '@/lib/import-export/import/import-plan';
import { ImportError } from '@/lib/import-export/import-error';
import type { RowIssue } from '@/lib/import-export/import-record';
import type { TransferContext } from '@/lib/import-export/transfer-context';
import { writeChunks } from '@/utils/file-chunks';
import type { MatchedRow } from './match-backup-rows';
import type { Backup } from './read-backup';

export interface BackupFile {
    row: MatchedRow;
    entryName: string;
    /** Where it is written in the `FileStore`. */
    path: string;
}

/** Returns those of `files` that are missing or damaged. They do not stop the others. */
export async function extractFiles(
    { services, signal }: TransferContext,
    backup: Backup,
    files: readonly BackupFile[]
): Promise<BackupFile[]> {
    async function* readUntilAborted(entryName: string): AsyncGenerator<Uint8Array> {
        for await (const bytes of backup.readFile(entryName)) {
            signal?.throwIfAborted();
            yield bytes;
        }
    }

    const failedFiles: BackupFile[] = [];
    for (const file of files) {
        try {
            await writeChunks(services.fileStore, file.path, readUntilAborted(file.entryName));
        } catch (error) {
            if (!(error instanceof ImportError)) throw error;
            failedFiles.push(file);
        }
    }
    return failedFiles;
}

/** Returns one issue for each row that has a file among `failedFiles`. */
export function createFileIssues(failedFiles: readonly BackupFile[]): RowIssue[] {
    const rows = new Set(failedFiles.map((file) => file.row));
    return [...rows].map(({ rowNumber, item }) => ({
        rowNumber,
        reason: 'missingFile',
        label: getItemLabel([item.title, item.url]),
    }));
}
