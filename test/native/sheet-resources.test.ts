import path from 'node:path';
import mapValues from 'lodash/mapValues';
import { LANGUAGE_TAGS } from '@/app.config';
import {
    ANDROID_SHEET_DIRECTORY,
    findMatches,
    findProjectFiles,
    IOS_SHEET_DIRECTORY,
    readProjectFile,
    readProjectFiles,
} from './project-files';

type Strings = Record<string, string>;

function readStrings(filePath: string, pattern: RegExp): Strings {
    const matches = [...readProjectFile(filePath).matchAll(pattern)];
    return Object.fromEntries(matches.map(([, key, value]) => [key, value]));
}

function readIosStrings(languageTag: string): Strings {
    const filePath = `${IOS_SHEET_DIRECTORY}/${languageTag}.lproj/Localizable.strings`;
    return readStrings(filePath, /^"(\w+)" = "([^"]+)";$/gm);
}

function readAndroidStrings(languageTag: string): Strings {
    const qualifier = languageTag.includes('-')
        ? `b+${languageTag.replace('-', '+')}`
        : languageTag;
    const directory = languageTag === 'en' ? 'values' : `values-${qualifier}`;
    const filePath = `${ANDROID_SHEET_DIRECTORY}/res/${directory}/strings.xml`;
    // The pattern excludes a straight quote, which Android's resource compiler rejects.
    return readStrings(filePath, /<string name="(\w+)">([^'"<]+)<\/string>/g);
}

function getPlaceholdersByKey(strings: Strings): Record<string, string[]> {
    return mapValues(strings, (text) => findMatches(text, /(%\d\$\w*d)/g));
}

describe.each(LANGUAGE_TAGS)('the share sheet in %s', (languageTag) => {
    test('has every key that the Swift sources use', () => {
        const swiftSources = readProjectFiles(IOS_SHEET_DIRECTORY, '.swift');

        expect(Object.keys(readIosStrings(languageTag)).sort()).toEqual(
            findMatches(swiftSources, /"(share_\w+)"/g)
        );
    });

    test('has the placeholders of the English text', () => {
        expect(getPlaceholdersByKey(readIosStrings(languageTag))).toEqual(
            getPlaceholdersByKey(readIosStrings('en'))
        );
    });

    test('has the same text on Android as on iOS', () => {
        const expectedStrings = mapValues(readIosStrings(languageTag), (text) =>
            text.replaceAll('$ld', () => '$d')
        );

        expect(readAndroidStrings(languageTag)).toEqual(expectedStrings);
    });
});

test('every Android resource that the sheet references is declared', () => {
    const xml = readProjectFiles(ANDROID_SHEET_DIRECTORY, '.xml');
    const kotlin = readProjectFiles(ANDROID_SHEET_DIRECTORY, '.kt');
    const fileResources = findProjectFiles(`${ANDROID_SHEET_DIRECTORY}/res`, '.xml').map(
        (filePath) => `${path.basename(path.dirname(filePath))}/${path.basename(filePath, '.xml')}`
    );
    const valueResources = [...xml.matchAll(/<(color|string|style) name="([\w.]+)"/g)].map(
        ([, type, name]) => `${type}/${name}`
    );
    const idResources = findMatches(xml, /@\+(id\/\w+)/g);

    const references = [
        ...findMatches(xml, /@(\w+\/[\w.]+)/g),
        ...findMatches(kotlin, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ];

    expect([...fileResources, ...valueResources, ...idResources]).toEqual(
        expect.arrayContaining(references)
    );
});
