import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Calls `cleanup` after the current test. Later registrations run first. */
export function addCleanup(cleanup: () => unknown): void {
    cleanups.push(cleanup);
}

/** Creates a directory that is deleted after the current test. */
export function createTemporaryDirectory(): string {
    const directory = mkdtempSync(join(tmpdir(), 'bowerbird-test-'));
    addCleanup(() => rmSync(directory, { recursive: true, force: true }));
    return directory;
}
