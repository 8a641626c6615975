import type { FilePicker, PickedFile } from '@/services/file-picker';

export interface FakeFilePicker extends FilePicker {
    /** Sets what the user chooses in either picker. With no files, the user cancels. */
    setPickedFiles(files: PickedFile[]): void;
}

export function createFakeFilePicker(): FakeFilePicker {
    let pickedFiles: PickedFile[] = [];
    return {
        pickMedia: async () => pickedFiles,
        pickDocument: async () => pickedFiles[0] ?? null,
        setPickedFiles(files) {
            pickedFiles = files;
        },
    };
}
