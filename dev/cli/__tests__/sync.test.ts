import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '@/test/cleanup';
import { readItems, runCli } from './run-cli';

jest.setTimeout(120_000);

test('sync carries an item from one data directory to another', async () => {
    const directory = createTemporaryDirectory();
    const [phone, tablet] = [join(directory, 'phone'), join(directory, 'tablet')];
    for (const device of [phone, tablet]) mkdirSync(device);
    await runCli(phone, 'share', '--text', 'Lake');

    for (const device of [phone, tablet]) await runCli(device, 'sync', '../cloud');

    expect(await readItems(tablet, 'list')).toMatchObject([{ bodyText: 'Lake' }]);
});

test('sync refuses a second cloud directory and names the option that accepts it', async () => {
    const directory = createTemporaryDirectory();
    await runCli(directory, 'sync', 'first');

    const result = await runCli(directory, 'sync', 'second');

    expect(result).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(/--switch-account/),
    });
});
