import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const IOS_SHEET_DIRECTORY = 'targets/share';
export const ANDROID_SHEET_DIRECTORY = 'modules/share-inbox/android/src/main';
export const KOTLIN_SHEET_DIRECTORY = `${ANDROID_SHEET_DIRECTORY}/java/app/bowerbird/shareinbox`;

export function readProjectFile(relativePath: string): string {
    return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** Returns the project-relative paths under `directory` that end with `suffix`. */
export function findProjectFiles(directory: string, suffix: string): string[] {
    return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true })
        .map((relativePath) => `${directory}/${relativePath}`)
        .filter((filePath) => filePath.endsWith(suffix) && !filePath.includes('/build/'))
        .sort();
}

/** Returns the joined text of the files that `findProjectFiles` finds. */
export function readProjectFiles(directory: string, suffix: string): string {
    return findProjectFiles(directory, suffix).map(readProjectFile).join('\n');
}

/** Returns the distinct values of the first group of `pattern` in `text`, sorted. */
export function findMatches(text: string, pattern: RegExp): string[] {
    return [...new Set([...text.matchAll(pattern)].map((match) => match[1] ?? ''))].sort();
}
