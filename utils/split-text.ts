const BOUNDARY_CHARACTERS = ['\n', '。', ' '];

function findChunkLength(window: string): number {
    for (const character of BOUNDARY_CHARACTERS) {
        const index = window.lastIndexOf(character);
        if (index > window.length / 2) return index + 1;
    }
    const endsInsideSurrogatePair = /[\ud800-\udbff]/.test(window.slice(-1));
    return endsInsideSurrogatePair ? window.length - 1 : window.length;
}

/**
 * Splits `text` into consecutive chunks of at most `maxLength` (2 or more) code units. A chunk ends
 * at a line, sentence or word boundary where its second half has one.
 */
export function* splitText(text: string, maxLength: number): Generator<string> {
    let start = 0;
    while (start < text.length) {
        const window = text.slice(start, start + maxLength);
        const isLastChunk = start + maxLength >= text.length;
        const length = isLastChunk ? window.length : findChunkLength(window);
        yield window.slice(0, length);
        start += length;
    }
}
