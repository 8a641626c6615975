import path from 'node:path';
import { resolveLinkedModules } from './autolinking';
import { findMatches, findProjectFiles, readProjectFile, readProjectFiles } from './project-files';

const modules = findProjectFiles('modules', 'expo-module.config.json').map((configPath) => ({
    directory: path.dirname(configPath),
    config: JSON.parse(readProjectFile(configPath)),
}));

describe.each([
    { platform: 'apple', sourceSuffix: '.swift' },
    { platform: 'android', sourceSuffix: '.kt' },
] as const)('on $platform', ({ platform, sourceSuffix }) => {
    const platformModules = modules.filter(
        ({ directory }) => findProjectFiles(directory, sourceSuffix).length > 0
    );

    test('every module with sources is autolinked', () => {
        const linkedNames = resolveLinkedModules(platform).map((module) => module.packageName);

        expect(linkedNames).toEqual(
            expect.arrayContaining(platformModules.map(({ directory }) => path.basename(directory)))
        );
    });

    test.each(platformModules)('$directory lists its module classes', ({ directory, config }) => {
        const sources = readProjectFiles(directory, sourceSuffix);
        const [packageName] = findMatches(sources, /^package ([\w.]+)/gm);
        const classNames = findMatches(sources, /class (\w+) ?: Module\b/g).map((name) =>
            packageName ? `${packageName}.${name}` : name
        );

        expect([...config[platform].modules].sort()).toEqual(classNames);
    });
});

test('every native module that TypeScript requires is defined', () => {
    const requiredNames = findMatches(
        readProjectFiles('platform', '.ts') + readProjectFiles('modules', '.ts'),
        /require\w*NativeModule(?:<\w+>)?\(\s*'(\w+)'/g
    );
    const sources = readProjectFiles('modules', '.swift') + readProjectFiles('modules', '.kt');

    expect(findMatches(sources, /\bName\("(\w+)"\)/g)).toEqual(
        expect.arrayContaining(requiredNames)
    );
});
