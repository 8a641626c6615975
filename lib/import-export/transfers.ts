import { createExportController, type ExportController } from './export/export-controller';
import { createImportController, type ImportController } from './import/import-controller';
import type { TransferContext } from './transfer-context';

/** The import and the export of one process. */
export interface Transfers {
    importController: ImportController;
    exportController: ExportController;
    stop(): Promise<void>;
}

export function createTransfers(context: TransferContext): Transfers {
    const importController = createImportController(context);
    const exportController = createExportController(context);
    return {
        importController,
        exportController,
        async stop() {
            await Promise.all([importController.cancelImport(), exportController.cancelExport()]);
        },
    };
}
