import { join } from 'node:path';
import sharp from 'sharp';
import { parseOptions } from '@/dev/cli/command';
import { createCliServices } from '@/dev/cli/services';
import { withLibrary } from '@/dev/cli/with-library';
import { createNodeFileStore } from '@/dev/node/file-store';
import { createTemporaryDirectory } from '@/test/cleanup';
import { openTestStore } from '@/test/create-test-services';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import { readItems, runCli } from './run-cli';

jest.setTimeout(120_000);

async function createLibrary() {
    const directory = createTemporaryDirectory();
    return { directory, store: await openTestStore(createCliServices(join(directory, 'data'))) };
}

test('list prints a shared link with every field', async () => {
    const directory = createTemporaryDirectory();

    await runCli(directory, 'share', '--text', 'Ridge walks https://example.com/a');

    expect(await readItems(directory, 'list')).toEqual([
        {
            kind: 'web',
            title: 'Ridge walks',
            url: 'https://example.com/a',
            bodyText: null,
            note: null,
            topic: null,
            tags: [],
            color: null,
            archived: false,
            createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT.*Z$/),
            attachmentCount: 0,
        },
    ]);
});

test("share reads a relative FILE from the caller's directory", async () => {
    const directory = createTemporaryDirectory();
    const image = sharp({ create: { width: 4, height: 3, channels: 3, background: 'teal' } });
    await image.toFile(join(directory, 'photo.jpg'));

    const { stdout } = await runCli(directory, 'share', 'photo.jpg');

    expect(JSON.parse(stdout)).toMatchObject({ status: 'saved', failedFileCount: 0 });
});

test('a file that cannot be saved is reported on stderr, and the rest is saved', async () => {
    const result = await runCli(createTemporaryDirectory(), 'share', '--text', 'Lake', 'a.jpg');

    expect(result).toMatchObject({ exitCode: 0, stderr: expect.stringMatching(/not be saved: 1/) });
});

test('two commands at once both save', async () => {
    const directory = createTemporaryDirectory();

    await Promise.all(['One', 'Two'].map((text) => runCli(directory, 'share', '--text', text)));

    expect(await readItems(directory, 'list')).toHaveLength(2);
});

test('a refusal goes to stderr with a non-zero exit code', async () => {
    const result = await runCli(createTemporaryDirectory(), 'share', '--text', ' ');

    expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringMatching(/can't be/) });
});

test('list prints a large library whole, with the archive and without the trash', async () => {
    const { directory, store } = await createLibrary();
    await insertTestItems(store, 450, { bodyText: 'word '.repeat(200), isArchived: true });
    await insertTestItem(store, { deletedAt: 1 });

    expect(await readItems(directory, 'list')).toHaveLength(450);
});

test('search prints title matches before newer text matches', async () => {
    const { directory, store } = await createLibrary();
    await insertTestItem(store, { title: 'Crème brûlée' });
    await insertTestItem(store, { title: 'Desserts', bodyText: 'With crème fraîche' });
    await insertTestItem(store, { title: 'Ridge walks' });

    expect(await readItems(directory, 'search', 'creme')).toMatchObject([
        { title: 'Crème brûlée' },
        { title: 'Desserts' },
    ]);
});

test("an option's value may start with a dash", () => {
    expect(parseOptions(['--text', '- milk'], ['text']).options).toEqual({ text: '- milk' });
});

test('an unknown option is refused', () => {
    expect(() => parseOptions(['--txet', 'a'], ['text'])).toThrow('Unknown option --txet');
});

test.each(['share/staging/entry/file-0.jpg', 'share/.tmp/partial', '.tmp/partial'])(
    'the next command deletes %s, which a killed command left',
    async (path) => {
        const directory = createTemporaryDirectory();
        const files = createNodeFileStore(directory);
        await files.writeBytes(`data/${path}`, Uint8Array.of(1));

        await withLibrary(join(directory, 'data'), async () => {});

        expect(await files.getByteCount(`data/${path}`)).toBeNull();
    }
);
