import { splitText } from '@/utils/split-text';

/** A native text input lays out all of its text on each keystroke, so its length is bounded. */
export const MAX_PART_LENGTH = 8000;

export interface TextPart {
    text: string;
    /** The line break after `text`, if any. Inside an input it would show as an empty line. */
    separator: string;
}

/** Splits `text` into one or more parts that can each be edited in an input of their own. */
export function splitTextParts(text: string): TextPart[] {
    if (text === '') return [{ text, separator: '' }];
    return [...splitText(text, MAX_PART_LENGTH)].map((chunk, index, chunks) =>
        index < chunks.length - 1 && chunk.endsWith('\n')
            ? { text: chunk.slice(0, -1), separator: '\n' }
            : { text: chunk, separator: '' }
    );
}

export function joinTextParts(parts: readonly TextPart[]): string {
    return parts.map(({ text, separator }) => text + separator).join('');
}

/** Returns `parts` with `text` at `partIndex`. Text that was pasted far over the limit is split. */
export function replaceTextPart(
    parts: readonly TextPart[],
    partIndex: number,
    text: string
): TextPart[] {
    return parts.flatMap((part, index) => {
        if (index !== partIndex) return part;
        const isOversized = text.length > 2 * MAX_PART_LENGTH;
        const newParts = isOversized ? splitTextParts(text) : [{ text, separator: '' }];
        return newParts.map((newPart) =>
            newPart === newParts.at(-1) ? { ...newPart, separator: part.separator } : newPart
        );
    });
}
