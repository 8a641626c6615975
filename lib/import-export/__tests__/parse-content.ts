import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeFileStore } from '@/dev/node/file-store';
import type { DateOrder } from '@/lib/import-export/parsing/dates';
import { type ParsedExport, parseExportFile } from '@/lib/import-export/parsing/parse-export-file';

/** Parses `content` as the bytes of an export file. */
export async function parseContent(
    content: string | Uint8Array,
    dateOrder?: DateOrder
): Promise<ParsedExport> {
    const directory = mkdtempSync(join(tmpdir(), 'bowerbird-import-'));
    try {
        const fileStore = createNodeFileStore(directory);
        await fileStore.writeBytes('export', Buffer.from(content));
        return await parseExportFile(fileStore, 'export', dateOrder);
    } finally {
        rmSync(directory, { recursive: true });
    }
}
