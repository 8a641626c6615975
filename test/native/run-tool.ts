import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './project-files';

/** Runs a binary of node_modules/.bin and returns its standard output. Throws on a non-zero exit. */
export function runTool(name: string, parameters: string[], cwd = PROJECT_DIRECTORY): string {
    return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name), parameters, {
        cwd,
        encoding: 'utf8',
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: ['ignore', 'pipe', 'pipe'],
    });
}
