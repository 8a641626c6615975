import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { runWithPreview } from './harness/preview-session';

const nameFilters = process.argv.slice(2);
const testPaths = readdirSync(__dirname)
    .filter((name) => name.endsWith('.e2e.ts'))
    .filter((name) => nameFilters.length === 0 || nameFilters.some((part) => name.includes(part)))
    .map((name) => path.join(__dirname, name));
if (testPaths.length === 0)
    throw new Error(`No test file name contains: ${nameFilters.join(', ')}`);

void runWithPreview(async (previewUrl) => {
    const testProcess = spawn(
        process.execPath,
        ['--import=tsx', '--test', '--test-concurrency=2', '--test-reporter=spec', ...testPaths],
        { env: { ...process.env, PREVIEW_URL: previewUrl }, stdio: 'inherit' }
    );
    const [exitCode] = await once(testProcess, 'exit');
    process.exitCode = exitCode ?? 1;
});
