import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runTool } from './run-tool';

/** Hermes ships no Linux compiler for Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

/** Exports the production bundle and returns its source paths, which start with `/`. */
function exportBundleSources(platform: string): string[] {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bowerbird-export-'));
    try {
        const parameters = ['--platform', platform, '--output-dir', outputDirectory];
        if (!HAS_HERMES_COMPILER) parameters.push('--no-bytecode');
        runTool('expo', ['export', '--source-maps', ...parameters]);

        const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
        return readdirSync(bundleDirectory)
            .filter((fileName) => fileName.endsWith('.map'))
            .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
            .flatMap((sourceMap) => JSON.parse(sourceMap).sources);
    } finally {
        rmSync(outputDirectory, { recursive: true });
    }
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
    let sourcePaths: string[];

    beforeAll(() => {
        sourcePaths = exportBundleSources(platform);
    });

    test('holds the production entry and the platform services', () => {
        expect(sourcePaths).toEqual(expect.arrayContaining(['/index.ts', '/platform/index.ts']));
    });

    test('holds no development, test or benchmark code', () => {
        const projectPaths = sourcePaths.filter((source) => !source.includes('/node_modules/'));

        expect(
            projectPaths.filter((source) => /^\/(dev|test|bench)\/|\/__tests__\//.test(source))
        ).toEqual([]);
    });
});
