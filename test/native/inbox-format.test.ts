import camelCase from 'lodash/camelCase';
import { inboxManifestSchema } from '@/utils/inbox-manifest';
import { LIMITS } from '@/utils/limits';
import androidManifest from './examples/android-manifest.json';
import iosManifest from './examples/ios-manifest.json';
import {
    findMatches,
    IOS_SHEET_DIRECTORY,
    KOTLIN_SHEET_DIRECTORY,
    readProjectFile,
} from './project-files';

function getKeysAtAnyDepth(value: object): string[] {
    return findMatches(JSON.stringify(value), /"(\w+)":/g);
}

/** Reads declarations such as `imageByteCount = 100 * megabyte`, with camelCase names. */
function readNativeLimits(filePath: string): Record<string, number> {
    const declarations = readProjectFile(filePath).matchAll(
        /(\w+count) = (\d+)( \* megabyte)?$/gim
    );
    return Object.fromEntries(
        [...declarations].map(([, name, value, unit]) => [
            camelCase(name),
            Number(value) * (unit ? 1024 * 1024 : 1),
        ])
    );
}

describe.each([
    {
        platform: 'iOS',
        example: iosManifest,
        sourcePath: `${IOS_SHEET_DIRECTORY}/InboxManifest.swift`,
        keyPattern: /(?:var|let) (\w+)/g,
    },
    {
        platform: 'Android',
        example: androidManifest,
        sourcePath: `${KOTLIN_SHEET_DIRECTORY}/ShareWriter.kt`,
        keyPattern: /\.put\("(\w+)"/g,
    },
])('the $platform example manifest', ({ example, sourcePath, keyPattern }) => {
    test('passes the schema without losing a key', () => {
        expect(inboxManifestSchema.parse(example)).toEqual(example);
    });

    test('has exactly the keys that the native writer encodes', () => {
        const nativeKeys = findMatches(readProjectFile(sourcePath), keyPattern);

        expect(getKeysAtAnyDepth(example)).toEqual(nativeKeys);
    });
});

describe('native limits', () => {
    const { shareFileCount, imageByteCount, videoByteCount, textByteCount, pageByteCount } = LIMITS;
    const shareLimits = { shareFileCount, imageByteCount, videoByteCount, textByteCount };

    test('equal LIMITS on iOS', () => {
        const limits = readNativeLimits(`${IOS_SHEET_DIRECTORY}/ShareLimits.swift`);

        expect(limits).toEqual({ ...shareLimits, pageByteCount });
    });

    test('equal LIMITS on Android', () => {
        expect(readNativeLimits(`${KOTLIN_SHEET_DIRECTORY}/ShareLimits.kt`)).toEqual(shareLimits);
    });
});
