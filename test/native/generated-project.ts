import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './project-files';
import { runTool } from './run-tool';

const PREBUILD_INPUTS = [
    'app.config.ts',
    'assets',
    'identifiers.json',
    'modules',
    'package.json',
    'plugins',
    'targets',
];

export interface GeneratedProject {
    getPath(relativePath: string): string;
    readFile(relativePath: string): string;
    deleteFiles(): void;
}

/** Runs `expo prebuild` in a temporary copy, which leaves the working tree's projects unchanged. */
export function generateProject(platform: 'ios' | 'android'): GeneratedProject {
    const directory = mkdtempSync(path.join(tmpdir(), 'bowerbird-prebuild-'));
    for (const name of PREBUILD_INPUTS) {
        cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    runTool('expo', ['prebuild', '--no-install', '--platform', platform], directory);
    return {
        getPath: (relativePath) => path.join(directory, relativePath),
        readFile: (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'),
        deleteFiles: () => rmSync(directory, { recursive: true }),
    };
}
