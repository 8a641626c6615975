export interface PickedFile {
    /** A URI that `FileStore.copyFromUri` accepts. */
    uri: string;
    name: string;
    mimeType: string | null;
    byteCount: number | null;
}

/** The system's pickers. Neither asks for a permission. */
export interface FilePicker {
    /** Returns the chosen photos and videos; none when the user cancels. */
    pickMedia(): Promise<PickedFile[]>;
    /** Returns `null` when the user cancels. */
    pickDocument(): Promise<PickedFile | null>;
}
