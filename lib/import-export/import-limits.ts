import { LIMITS } from '@/utils/limits';
import { ImportError } from './import-error';

export function assertImportByteCount(byteCount: number): void {
    if (byteCount <= LIMITS.importByteCount) return;
    throw new ImportError(
        'fileTooLarge',
        `The export holds ${byteCount} bytes; the limit is ${LIMITS.importByteCount} bytes.`
    );
}

/** Call it while rows accumulate, because a row takes far more memory than its text. */
export function assertImportRowCount(rowCount: number): void {
    if (rowCount <= LIMITS.importRowCount) return;
    throw new ImportError('tooManyRows', `The export has more than ${LIMITS.importRowCount} rows.`);
}
