/** The platform's on-device image classifier. */
export interface ImageLabeler {
    /** Returns English names of what the image shows. Rejects when it cannot be decoded. */
    labelImage(imageUri: string): Promise<string[]>;
}
