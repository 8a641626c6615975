import { strToU8, zipSync } from 'fflate';
import { parseContent } from './parse-content';

const url = 'https://example.com/a';
const title = 'Crème brûlée';
const savedAt = Date.parse('2024-05-01T10:00:00Z');
const seconds = savedAt / 1000;
const tags = ['baking', 'french'];

function createBookmarkFile(body: string): string {
    return `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<H1>Bookmarks</H1>\n${body}`;
}

const omnivoreJson = JSON.stringify([
    { slug: 'a', title, url, state: 'Archived', labels: tags, savedAt: '2024-05-01T10:00:00.000Z' },
]);

const FORMAT_CASES: [source: string, content: string, expectedFields: object][] = [
    [
        'browser',
        createBookmarkFile(`<DL><p><DT><H3>Food</H3><DL><p>
            <DT><A HREF="${url}" ADD_DATE="${seconds}" TAGS="baking, french">${title}</A>
            <DD>Salt &amp; sugar</DL><p></DL>`),
        { topic: 'Food', note: 'Salt & sugar', isArchived: false },
    ],
    [
        'pocket',
        `title,url,time_added,cursor,tags,status\n${title},${url},${seconds},,baking|french,archive`,
        { isArchived: true },
    ],
    [
        'pocket',
        `<!DOCTYPE html><title>Pocket Export</title><h1>Unread</h1><ul></ul><h1>Read Archive</h1>
        <ul><li><a href="${url}" time_added="${seconds}" tags="baking,french">${title}</a></ul>`,
        { isArchived: true },
    ],
    [
        'instapaper',
        `URL,Title,Selection,Folder,Timestamp,Tags
${url},${title},Quoted,Archive,${seconds},"[""baking"",""french""]"`,
        { note: 'Quoted', topic: null, isArchived: true },
    ],
    [
        'raindrop',
        `id,title,note,excerpt,url,folder,tags,created,cover,highlights,favorite
1,${title},Mine,Theirs,${url},Food / Desserts,"baking, french",2024-05-01T10:00:00.000Z,,,true`,
        { note: 'Mine', topic: 'Desserts' },
    ],
    [
        'readwise',
        `Title,URL,ID,Document tags,Saved date,Reading progress,Location,Seen
${title},${url},1,"[""don't"", 'salt, sugar']",2024-05-01 10:00:00.000000+00:00,0,archive,`,
        { tags: ["don't", 'salt, sugar'], isArchived: true },
    ],
    [
        'mymind',
        `id,type,title,url,content,note,tags,created
1,Note,${title},,"One\nTwo",,"baking,french",2024-05-01T10:00:00Z`,
        { url: null, text: 'One\nTwo' },
    ],
    [
        'csv',
        `Name,Link,Labels,Category,Date added,Archived
${title},${url},baking; french,Food,2024-05-01T12:00:00+02:00,yes`,
        { topic: 'Food', isArchived: true },
    ],
    ['omnivore', omnivoreJson, { isArchived: true }],
    [
        'karakeep',
        JSON.stringify({
            bookmarks: [
                { createdAt: seconds, title, tags, lists: ['1'], content: { url }, archived: true },
            ],
            lists: [{ id: '1', name: 'Food' }],
        }),
        { topic: 'Food', isArchived: true },
    ],
    [
        'linkwarden',
        JSON.stringify({
            collections: [
                {
                    name: 'Food',
                    links: [
                        {
                            name: 'Cr&egrave;me brûlée',
                            url,
                            importDate: '2024-05-01T10:00:00.000Z',
                            createdAt: '2025-01-01T00:00:00.000Z',
                            tags: tags.map((name) => ({ name })),
                        },
                    ],
                },
            ],
        }),
        { topic: 'Food' },
    ],
    [
        'wallabag',
        JSON.stringify([
            {
                title,
                url,
                tags,
                is_archived: 1,
                content: '<p>Whisk.</p>',
                created_at: '2024-05-01T12:00:00+0200',
            },
        ]),
        { isArchived: true, articleHtml: '<p>Whisk.</p>' },
    ],
    [
        'goodlinks',
        JSON.stringify([{ url, title, tags, addedAt: seconds + 0.25, readAt: seconds + 60 }]),
        { savedAt: savedAt + 250, isArchived: true },
    ],
    [
        'pinboard',
        JSON.stringify([
            {
                href: url,
                description: title,
                extended: 'Mine',
                time: '2024-05-01T10:00:00Z',
                toread: 'no',
                tags: 'baking french',
            },
        ]),
        { note: 'Mine', isArchived: false },
    ],
];

test.each(FORMAT_CASES)('recognizes and maps a %s export', async (source, content, fields) => {
    expect(await parseContent(content)).toMatchObject({
        source,
        records: [{ url, title, savedAt, tags, ...fields }],
        skippedRows: [],
    });
});

test('takes the innermost bookmark folder as the topic', async () => {
    const { records } = await parseContent(
        createBookmarkFile(`<DL><p><DT><H3>Code</H3><DL><p>
            <DT><H3>Rust</H3><DL><p><DT><A HREF="${url}1">1</A></DL><p>
            <DT><A HREF="${url}2">2</A></DL><p>
            <DT><A HREF="${url}3">3</A></DL><p>`)
    );

    expect(records.map((record) => record.topic)).toEqual(['Rust', 'Code', null]);
});

test.each([
    '<DL><p><DT><H3 PERSONAL_TOOLBAR_FOLDER="true">Lesezeichenleiste</H3>',
    '<DL><p><DT><H3>Other bookmarks</H3>',
    '<DT><H3 FOLDED>Favoriten</H3>',
])('makes no topic of the built-in container %s', async (folder) => {
    const content = createBookmarkFile(`${folder}<DL><p><DT><A HREF="${url}">A</A></DL>`);

    expect((await parseContent(content)).records).toMatchObject([{ topic: null }]);
});

test('treats a title that equals the URL as no title', async () => {
    const { records } = await parseContent(`title,url\n${url},${url}`);

    expect(records).toMatchObject([{ title: null }]);
});

test.each([
    [`${url}_(b)`, { url: `${url}_(b)`, title: null }],
    ['https://example.com/@48.8,2.3,15z', { url: 'https://example.com/@48.8,2.3,15z' }],
    ['example.com/a', { url }],
    [`- [Ridge walks](${url})`, { url, title: 'Ridge walks' }],
    [`${url} - Ridge walks`, { url, title: 'Ridge walks' }],
])('reads the list line %s', async (line, expectedRecord) => {
    expect(await parseContent(line)).toMatchObject({
        source: 'urlList',
        records: [expectedRecord],
    });
});

test('joins the parts of a Pocket archive', async () => {
    const header = 'title,url,time_added,tags,status\n';
    const archive = zipSync({
        'part_000000.csv': strToU8(`${header}A,${url}1,,,unread`),
        'part_000001.csv': strToU8(`${header}B,${url}2,,,unread`),
        'annotations/part_000000.json': strToU8('[]'),
    });

    expect((await parseContent(archive)).records).toMatchObject([{ title: 'A' }, { title: 'B' }]);
});

test('attaches the article and highlights of an Omnivore archive', async () => {
    const archive = zipSync({
        'export/metadata_0_to_1.json': strToU8(omnivoreJson),
        'export/content/a.html': strToU8('<p>Whisk.</p>'),
        'export/highlights/a.md': strToU8('> Whisk.'),
    });

    expect((await parseContent(archive)).records).toMatchObject([
        { articleHtml: '<p>Whisk.</p>', note: '> Whisk.' },
    ]);
});

test("leaves out the passwords beside Safari's bookmarks", async () => {
    const archive = zipSync({
        'Bookmarks.html': strToU8(createBookmarkFile(`<DT><A HREF="${url}">A</A>`)),
        'Passwords.csv': strToU8('Title,URL,Username,Password\nBank,https://bank.example,me,x'),
    });

    expect((await parseContent(archive)).records).toMatchObject([{ url }]);
});
