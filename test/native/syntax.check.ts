/** Parses the Swift and Kotlin sources. Neither parser checks types or reserved words. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { findProjectFiles, PROJECT_DIRECTORY, readProjectFile } from './project-files';

registerDynamicLanguage({ swift });

function findSources(suffix: string): string[] {
    return ['modules', 'plugins', 'targets'].flatMap((name) => findProjectFiles(name, suffix));
}

/** The parser marks unexpected text as ERROR, and inserts a missing token as an empty leaf. */
function findErrorLines(node: SgNode): number[] {
    const isMissingToken = node.isLeaf() && !node.isNamed() && node.text() === '';
    if (node.kind() === 'ERROR' || isMissingToken) return [node.range().start.line + 1];
    return node.children().flatMap(findErrorLines);
}

function findSwiftErrorLines(source: string): number[] {
    return findErrorLines(parse('swift', source).root());
}

/** Returns ktlint's report. With the style rules off, it holds syntax errors only. */
function runKtlint(filePaths: string[]): string {
    const configPath = path.join(__dirname, 'ktlint.editorconfig');
    const { error, status, stdout, stderr } = spawnSync(
        'ktlint',
        [`--editorconfig=${configPath}`, ...filePaths],
        { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }
    );
    if (error) throw new Error('Cannot run ktlint, which must be on PATH', { cause: error });
    return status === 0 ? '' : `Exit status ${status}\n${stdout}${stderr}`;
}

describe('Swift', () => {
    test.each(['let count: = 1', 'func run() { print(1 }', 'func run() { print(1)'])(
        'the check rejects %s',
        (source) => {
            expect(findSwiftErrorLines(source)).not.toEqual([]);
        }
    );

    test.each(findSources('.swift'))('%s has no syntax error', (filePath) => {
        expect(findSwiftErrorLines(readProjectFile(filePath))).toEqual([]);
    });
});

describe('Kotlin', () => {
    test('the check rejects an unclosed parenthesis', () => {
        expect(runKtlint(['test/native/examples/InvalidSyntax.kt'])).toContain(
            'Not a valid Kotlin file'
        );
    });

    test('no source has a syntax error', () => {
        expect(runKtlint(findSources('.kt'))).toBe('');
    });
});
