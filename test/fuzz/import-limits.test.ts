/** Small archives that expand past a limit. The byte limit itself is tested beside the importer. */
import { zipSync } from 'fflate';
import { openTestLibrary, planContent } from '@/lib/import-export/__tests__/test-library';
import { LIMITS } from '@/utils/limits';

jest.mock('@/utils/limits', () => ({
    LIMITS: {
        ...jest.requireActual('@/utils/limits').LIMITS,
        importByteCount: 100_000,
        importRowCount: 100,
    },
}));

const BACKUP_MANIFEST = '{"format":"bowerbird-backup","version":1}';

const createRows: Record<string, (rowCount: number) => string> = {
    'URL list': (rowCount) => 'https://a.example/\n'.repeat(rowCount),
    CSV: (rowCount) => `url,title\n${'https://a.example/,A\n'.repeat(rowCount)}`,
    HTML: (rowCount) =>
        `<!DOCTYPE NETSCAPE-Bookmark-file-1>${'<a href="https://a.example/">A</a>'.repeat(rowCount)}`,
    JSON: (rowCount) => JSON.stringify(Array(rowCount).fill({ href: 'https://a.example/' })),
};

function createArchive(texts: Record<string, string>) {
    const entries = Object.entries(texts).map(([name, text]) => [name, Buffer.from(text)]);
    return zipSync(Object.fromEntries(entries));
}

async function planFile(content: string | Uint8Array) {
    return planContent(await openTestLibrary(), content);
}

describe.each(Object.entries(createRows))('a %s file', (_, createFile) => {
    test('is read with as many rows as the limit', async () => {
        const { preview } = await planFile(createFile(LIMITS.importRowCount));

        expect(preview.itemCount + preview.skippedCount).toBe(LIMITS.importRowCount);
    });

    test('is refused with one row more', async () => {
        await expect(planFile(createFile(LIMITS.importRowCount + 1))).rejects.toMatchObject({
            code: 'tooManyRows',
        });
    });
});

test('refuses endlessly nested JSON', async () => {
    const json = `[{"href":${'['.repeat(1000)}${']'.repeat(1000)}}]`;

    await expect(planFile(json)).rejects.toMatchObject({ code: 'invalidJson' });
});

test('refuses endlessly nested HTML', async () => {
    const html = `<!DOCTYPE NETSCAPE-Bookmark-file-1>${'<dl>'.repeat(1000)}`;

    await expect(planFile(html)).rejects.toMatchObject({ code: 'tooManyRows' });
});

test('refuses an archive whose rows read one entry past the byte limit', async () => {
    const row = { url: 'https://a.example/', slug: 'a', savedAt: null };
    const archive = createArchive({
        'metadata_0.json': JSON.stringify([row, row, row]),
        'content/a.html': 'a'.repeat(LIMITS.importByteCount / 2),
    });

    await expect(planFile(archive)).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('refuses a backup that expands a thousandfold', async () => {
    const archive = createArchive({
        'bowerbird.json': BACKUP_MANIFEST,
        'items.jsonl': ' \n'.repeat(10 * LIMITS.importByteCount),
    });

    await expect(planFile(archive)).rejects.toMatchObject({ code: 'damagedArchive' });
});

test('refuses a backup with more unreadable rows than the limit', async () => {
    const archive = createArchive({
        'bowerbird.json': BACKUP_MANIFEST,
        'items.jsonl': '1\n'.repeat(2 * LIMITS.importRowCount),
    });

    await expect(planFile(archive)).rejects.toMatchObject({ code: 'tooManyRows' });
});
