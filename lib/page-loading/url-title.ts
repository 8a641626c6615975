import upperFirst from 'lodash/upperFirst';

/** Turns a percent-encoded path segment, such as `annual-report_2026`, into a title. */
export function createTitleFromSegment(segment: string): string | null {
    try {
        const words = decodeURIComponent(segment).replace(/[\s_+-]+/g, ' ');
        return upperFirst(words.trim()) || null;
    } catch {
        return null;
    }
}
