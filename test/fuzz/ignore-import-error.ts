import { ImportError } from '@/lib/import-export/import-error';

/** An `ImportError` is a refusal with a message for the user. Any other error is a defect. */
export function ignoreImportError(error: unknown): void {
    if (!(error instanceof ImportError)) throw error;
}
