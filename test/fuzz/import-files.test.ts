/** Feeds damaged exports of other apps to one library. */
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { importContent } from '@/lib/import-export/__tests__/test-library';
import { withNewLibrary } from '@/test/faults/with-library';
import { ignoreImportError } from './ignore-import-error';
import { getFuzzParameters, mutateBytes, mutateJson } from './mutations';
import { expectLibraryUsable } from './usable-library';

jest.setTimeout(600_000);

const url = 'https://ridges.example/walks';
const date = '2024-03-14T10:00:00Z';

const CSV_EXPORT = `url,title,tags,folder,note,created\n${url},"Ridge, north",a|b,Hiking,"x\ny",${date}\n`;

const TEXT_EXPORTS = {
    CSV: CSV_EXPORT,
    'bookmark HTML': `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><H3>Hiking</H3><DL>
        <DT><A HREF="${url}" ADD_DATE="1710410400" TAGS="a,b">Ridge &amp; hut</A><DD>Note</DL></DL>`,
    'URL list': `1. Ridge - ${url}\n[Hut](${url}/hut)\nwww.ridges.example\n`,
    ZIP: zipSync({ 'part_0.csv': Buffer.from(CSV_EXPORT) }, { mtime: date }),
};

const JSON_EXPORTS = {
    Omnivore: [{ url, slug: 'ridge', title: 'Ridge', labels: [{ name: 'a' }], savedAt: date }],
    wallabag: [{ url, title: 'Ridge', content: '<p>Hut', is_archived: 1, created_at: date }],
    GoodLinks: [{ url, title: 'Ridge', summary: 'Note', tags: ['a'], addedAt: 1_710_410_400 }],
    Pinboard: [{ href: url, description: 'Ridge', extended: 'Note', time: date, tags: 'a b' }],
    Karakeep: {
        bookmarks: [{ createdAt: 1_710_410_400, lists: ['1'], content: { url, text: 'Hut' } }],
        lists: [{ id: '1', name: 'Hiking' }],
    },
    Linkwarden: {
        collections: [{ name: 'Hiking', links: [{ url, name: 'Ridge', textContent: 'Hut' }] }],
    },
};

function importEachFile(files: fc.Arbitrary<string | Uint8Array>) {
    return withNewLibrary(async (library) => {
        const property = fc.asyncProperty(files, async (content) => {
            await importContent(library, content).catch(ignoreImportError);
        });
        await fc.assert(property, getFuzzParameters(50));
        await expectLibraryUsable(library);
    });
}

test.each(Object.entries(TEXT_EXPORTS))('a damaged %s file is imported or refused', (_, content) =>
    importEachFile(mutateBytes(content))
);

test.each(Object.entries(JSON_EXPORTS))('a damaged %s file is imported or refused', (_, document) =>
    importEachFile(
        fc.oneof(
            mutateJson(document).map((value) => JSON.stringify(value)),
            mutateBytes(JSON.stringify(document))
        )
    )
);
