/** Returns a topic name or tag as it is shown: one line, without a leading `#`. */
export function cleanLabel(label: string): string {
    return label
        .normalize('NFC')
        .replace(/^[\s#]+/, '')
        .replace(/\s+/g, ' ')
        .trim();
}

/**
 * Returns the key under which two topic names or tags are the same. It ignores case in every script
 * (SQLite's NOCASE covers ASCII only) and the separator between words.
 */
export function getLabelKey(label: string): string {
    return cleanLabel(label.normalize('NFKC'))
        .toUpperCase()
        .toLowerCase()
        .replace(/[\s_-]+/g, ' ');
}
