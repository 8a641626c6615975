/** The tour records what goes through the services. This test finds code that could bypass them. */
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const SHIPPED_DIRECTORIES = 'app components hooks lib locales platform stores theme utils'.split(
    ' '
);

function findShippedFiles(pattern: RegExp): string[] {
    return SHIPPED_DIRECTORIES.flatMap((directory) =>
        readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
            .map((path) => join(directory, path))
            .filter((path) => /\.tsx?$/.test(path) && !path.includes('__tests__'))
    )
        .filter((path) => pattern.test(readFileSync(join(PROJECT_DIRECTORY, path), 'utf8')))
        .sort();
}

test('only the page fetcher and the Google Drive store make requests', () => {
    const requestCall =
        /\bfetch\(|XMLHttpRequest|WebSocket|downloadFileAsync|UploadTask|DownloadTask|\.prefetch\(/;

    expect(findShippedFiles(requestCall)).toEqual([
        'platform/google-drive/drive-connection.ts',
        'platform/page-fetcher.ts',
    ]);
});

test('only the page renderer has a web view', () => {
    expect(findShippedFiles(/'react-native-webview'/)).toEqual([
        'platform/page-renderer/hidden-web-view.tsx',
    ]);
});

test('only files that show or decode local media use a library that could load a URL', () => {
    const viewImport =
        /'expo-(image|video)'|import \{[^}]*\b(Image|ImageBackground|SvgUri)\b[^}]*\} from 'react-native/;

    expect(findShippedFiles(viewImport)).toEqual([
        'components/local-image.tsx',
        'lib/item-detail/components/video-player.tsx',
        'lib/reader/components/reader-image.tsx',
        'platform/image-processor.ts',
    ]);
});
