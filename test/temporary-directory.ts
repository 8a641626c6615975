import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

afterAll(() => {
    for (const directory of directories) rmSync(directory, { recursive: true, force: true });
});

/** Creates an empty directory that is deleted after the last test of the file. */
export function createTemporaryDirectory(): string {
    const directory = mkdtempSync(join(tmpdir(), 'bowerbird-test-'));
    directories.push(directory);
    return directory;
}
