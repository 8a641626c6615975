import { type ExportFormat, exportLibrary } from '@/lib/import-export/export/export-library';
import { importAllBatches } from '@/lib/import-export/import/import-plan';
import { planImport } from '@/lib/import-export/import/plan-import';
import { getCompleteItems, getExportRowIds } from '@/stores/db/export-queries';
import { createTestServices, openTestStore, type TestServices } from '@/test/create-test-services';

export type TestLibrary = Awaited<ReturnType<typeof openTestLibrary>>;

export async function openTestLibrary(services = createTestServices()) {
    return { services, store: await openTestStore(services) };
}

export async function planContent(library: TestLibrary, content: string | Uint8Array) {
    await library.services.fileStore.writeBytes('import', Buffer.from(content));
    return planImport(library, 'import');
}

export async function importContent(library: TestLibrary, content: string | Uint8Array) {
    return importAllBatches(await planContent(library, content));
}

export async function exportContent(library: TestLibrary, format: ExportFormat) {
    await exportLibrary(library, format, 'export');
    return Buffer.from(await library.services.fileStore.readBytes('export'));
}

/** Returns every item with all its fields, oldest first. */
export async function readAllItems({ store }: Pick<TestLibrary, 'store'>) {
    return getCompleteItems(store, await getExportRowIds(store, 'everything'));
}

export function createUrlList(linkCount: number): string {
    return Array.from({ length: linkCount }, (_, index) => `https://a.example/${index}`).join('\n');
}

export async function createPickedFile({ fileStore }: TestServices, content: string | Uint8Array) {
    const bytes = Buffer.from(content);
    await fileStore.writeBytes('picked', bytes);
    return {
        uri: fileStore.getUri('picked'),
        name: 'export',
        mimeType: null,
        byteCount: bytes.length,
    };
}
