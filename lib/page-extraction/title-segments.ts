/** A bar or underscore, or a dash, dot, arrow or colon with a space on each side. */
const SEPARATOR_PATTERN =
    /(\s*[|｜]\s*|\s+(?:[-–—·•»«›>/~:]|::|--)\s+|(?<=[\u3000-\ud7af\uff00-\uffef])[_-]+|[_-]+(?=[\u3000-\ud7af]))/;

/** Splits "Title | Section | Site" into its segments. */
export function splitTitle(title: string): string[] {
    return title.split(SEPARATOR_PATTERN).filter((_part, index) => index % 2 === 0);
}

/** Removes the first and last segments for which `isSiteName` holds. One segment always remains. */
export function removeSiteSegments(title: string, isSiteName: (text: string) => boolean): string {
    // Segments have even indexes, and separators odd ones.
    const parts = title.split(SEPARATOR_PATTERN);
    const siteIndex = parts.findIndex(
        (part, index) => index > 0 && index % 2 === 0 && isSiteName(part)
    );
    if (siteIndex > 0) return parts.slice(0, siteIndex - 1).join('');
    return parts.length > 1 && isSiteName(parts[0] ?? '') ? parts.slice(2).join('') : title;
}
