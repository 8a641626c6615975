import type { TextReader } from '@/services/text-reader';

export interface FakeTextReader extends TextReader {
    /** A function receives the image's URI; it throws to make the reading fail. */
    setText(text: string | ((imageUri: string) => string | Promise<string>)): void;
}

export function createFakeTextReader(): FakeTextReader {
    let reply: Parameters<FakeTextReader['setText']>[0] = '';
    return {
        readText: async (imageUri) => (typeof reply === 'string' ? reply : reply(imageUri)),
        setText(text) {
            reply = text;
        },
    };
}
