import { execFile } from 'node:child_process';
import { resolve } from 'node:path';

const PROJECT_DIRECTORY = resolve(__dirname, '../../..');

export interface CliResult {
    exitCode: number;
    stdout: string;
    stderr: string;
}

/** Runs `npm run cli` from `callerDirectory`, with `data` below it as the data directory. */
export function runCli(callerDirectory: string, ...args: string[]): Promise<CliResult> {
    const npmArgs = ['--prefix', PROJECT_DIRECTORY, 'run', '-s', 'cli', '--'];
    return new Promise((resolveResult) => {
        execFile(
            'npm',
            [...npmArgs, '--data-directory', 'data', ...args],
            { cwd: callerDirectory, maxBuffer: Number.POSITIVE_INFINITY },
            (error, stdout, stderr) =>
                resolveResult({ exitCode: Number(error?.code ?? 0), stdout, stderr })
        );
    });
}

export async function readItems(callerDirectory: string, ...args: string[]) {
    return JSON.parse((await runCli(callerDirectory, ...args)).stdout);
}
