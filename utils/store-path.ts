/** Throws unless `path` names something below a `FileStore`'s root. Every `FileStore` calls it. */
export function assertStorePath(path: string): void {
    const hasInvalidSegment = path.split('/').some((segment) => ['', '.', '..'].includes(segment));
    if (hasInvalidSegment || path.includes('\\') || path.includes('\0')) {
        throw new Error(`path must be relative and below the root, got ${JSON.stringify(path)}`);
    }
}
