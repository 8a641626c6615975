import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { runCommand } from '@/dev/cli/commands/extract-pages';
import { createTemporaryDirectory } from '@/test/cleanup';

test('writes a prediction for each case, decoded by its content type', async () => {
    const directory = createTemporaryDirectory();
    const outputFile = join(directory, 'predictions.json');
    const cases = [
        { id: 'a', url: 'https://example.com/a', contentType: 'text/html; charset=latin1' },
    ];
    const html =
        '<title>Crème | Example</title><meta property="og:image" content="/a.jpg"><p>Brûlée';
    mkdirSync(join(directory, 'pages'));
    writeFileSync(join(directory, 'cases.json'), JSON.stringify(cases));
    writeFileSync(join(directory, 'pages/a.html.gz'), gzipSync(Buffer.from(html, 'latin1')));

    await runCommand({ args: [directory, outputFile], dataDirectory: null });

    expect(JSON.parse(readFileSync(outputFile, 'utf8'))).toEqual({
        a: {
            title: 'Crème',
            siteName: 'Example',
            coverUrl: 'https://example.com/a.jpg',
            text: 'Brûlée',
        },
    });
});
