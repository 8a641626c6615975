/** The platform's on-device text recognition. */
export interface TextReader {
    /** Returns the image's lines of text, or '' for none. Rejects when it cannot be decoded. */
    readText(imageUri: string): Promise<string>;
}
