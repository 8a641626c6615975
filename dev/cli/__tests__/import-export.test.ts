import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '@/test/cleanup';
import { readItems, runCli } from './run-cli';

jest.setTimeout(120_000);

test('import reads the backup that export wrote', async () => {
    const [source, target] = [createTemporaryDirectory(), createTemporaryDirectory()];
    await runCli(source, 'share', '--text', 'Ridge walks https://example.com/a');
    await runCli(source, 'export', join(target, 'backup.zip'));

    await runCli(target, 'import', 'backup.zip');

    expect(await readItems(target, 'list')).toMatchObject([{ title: 'Ridge walks' }]);
});

test('import refuses an ambiguous date and names the option that resolves it', async () => {
    const directory = createTemporaryDirectory();
    writeFileSync(join(directory, 'links.csv'), 'url,date\nhttps://example.com/a,01/02/2024');

    expect(await runCli(directory, 'import', 'links.csv')).toEqual({
        exitCode: 1,
        stdout: '',
        stderr: expect.stringMatching(/Row 2.*01\/02\/2024.*--date-order/),
    });
});
