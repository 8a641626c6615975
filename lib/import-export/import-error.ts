export type ImportErrorCode =
    | 'emptyFile'
    | 'fileTooLarge'
    | 'tooManyRows'
    | 'unknownFormat'
    | 'spreadsheetFile'
    | 'invalidEncoding'
    | 'invalidJson'
    | 'missingUrlColumn'
    | 'ambiguousDate'
    | 'damagedArchive'
    | 'unsupportedArchive'
    | 'newerBackup';

export interface ImportErrorDetails {
    rowNumber?: number;
    value?: string;
}

/** A refusal of the whole file. The app translates `code`; the command line prints `message`. */
export class ImportError extends Error {
    readonly code: ImportErrorCode;
    readonly details: ImportErrorDetails;

    constructor(code: ImportErrorCode, message: string, details: ImportErrorDetails = {}) {
        super(message);
        this.name = 'ImportError';
        this.code = code;
        this.details = details;
    }
}
