export type ModelStatus =
    | 'available'
    | 'unsupportedDevice'
    /** The operating system is too old. */
    | 'unsupportedSystem'
    | 'unsupportedLanguage'
    /** Apple Intelligence is switched off. */
    | 'disabled'
    /** `downloadModel` installs the model. Android only. */
    | 'downloadable'
    | 'downloading';

export interface Classification {
    topic: string;
    tags: string[];
}

/** The library's own topics and tags, which the model is asked to prefer. */
export interface KnownLabels {
    topics: string[];
    tags: string[];
}

/**
 * The platform's on-device language model. It runs one inference at a time and keeps nothing
 * between two. An inference rejects with a `ModelError`. `language` is the reply's BCP 47 tag.
 */
export interface LocalModel {
    isAvailable(): Promise<boolean>;
    getStatus(): Promise<ModelStatus>;
    /** Resolves when the model is installed. */
    downloadModel(): Promise<void>;
    classifyText(text: string, language: string, knownLabels: KnownLabels): Promise<Classification>;
    /** Returns the main points of `text`, which must fit the model's context. */
    summarizeText(text: string, language: string): Promise<string[]>;
}
