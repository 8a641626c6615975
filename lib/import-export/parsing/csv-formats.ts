import { unescapeFormula } from '@/lib/import-export/csv-formula';
import type { ImportSource, SourceRecord } from '@/lib/import-export/import-record';
import { getTopicName, isTrue, joinParagraphs, parseTagList } from './field-values';

/** Returns the first of the named cells that is not empty. Names are lowercase and unspaced. */
type GetCell = (...columnNames: string[]) => string;

interface CsvFormat {
    source: ImportSource;
    /** The columns that identify the format. Others may be present, in any order. */
    columnNames: string[];
    mapRow(getCell: GetCell): SourceRecord;
}

export const URL_COLUMNS = ['url', 'link', 'href', 'uri', 'urls', 'links', 'pageurl', 'linkurl'];

const TITLE_COLUMNS = ['title', 'name', 'pagetitle', 'titel', 'titre', 'titolo', 'título'];

const DATE_COLUMNS = [
    ...['savedat', 'saved', 'saveddate', 'datesaved', 'addedat', 'added', 'dateadded', 'timeadded'],
    ...['createdat', 'created', 'datecreated', 'createdtime', 'date', 'timestamp', 'time'],
];

function isArchiveName(name: string): boolean {
    return /^archived?$/i.test(name);
}

const KNOWN_FORMATS: CsvFormat[] = [
    {
        source: 'bowerbird',
        columnNames: ['url', 'title', 'text', 'note', 'topic', 'color', 'archived', 'savedat'],
        mapRow(getCell) {
            const getText = (name: string): string => unescapeFormula(getCell(name));
            return {
                url: getCell('url'),
                title: getText('title'),
                text: getText('text'),
                note: getText('note'),
                topic: getText('topic'),
                tags: parseTagList(getText('tags'), ','),
                color: getCell('color'),
                isArchived: isTrue(getCell('archived')),
                date: getCell('savedat'),
            };
        },
    },
    {
        source: 'pocket',
        columnNames: ['url', 'timeadded', 'status'],
        mapRow: (getCell) => ({
            url: getCell('url'),
            title: getCell('title'),
            date: getCell('timeadded'),
            tags: getCell('tags').split('|'),
            isArchived: isArchiveName(getCell('status')),
        }),
    },
    {
        source: 'instapaper',
        columnNames: ['url', 'selection', 'folder'],
        mapRow: (getCell) => ({
            url: getCell('url'),
            title: getCell('title'),
            note: getCell('selection'),
            date: getCell('timestamp'),
            tags: parseTagList(getCell('tags'), ','),
            topic: isArchiveName(getCell('folder')) ? null : getTopicName(getCell('folder')),
            isArchived: isArchiveName(getCell('folder')),
        }),
    },
    {
        source: 'raindrop',
        columnNames: ['url', 'excerpt', 'folder', 'created'],
        mapRow: (getCell) => ({
            url: getCell('url'),
            title: getCell('title'),
            note: joinParagraphs([getCell('note'), getCell('highlights')]),
            date: getCell('created'),
            tags: getCell('tags').split(','),
            topic: getTopicName(getCell('folder').split('/').pop()),
        }),
    },
    {
        source: 'readwise',
        columnNames: ['url', 'documenttags', 'location'],
        mapRow: (getCell) => ({
            url: getCell('url'),
            title: getCell('title'),
            date: getCell('saveddate'),
            tags: parseTagList(getCell('documenttags'), ','),
            isArchived: isArchiveName(getCell('location')),
            skipReason: getCell('location').toLowerCase() === 'feed' ? 'feedEntry' : undefined,
        }),
    },
    {
        source: 'mymind',
        columnNames: ['id', 'type', 'url', 'content', 'created'],
        mapRow: (getCell) => ({
            url: getCell('url'),
            text: getCell('content'),
            title: getCell('title'),
            note: getCell('note'),
            date: getCell('created'),
            tags: getCell('tags').split(','),
        }),
    },
];

const GENERIC_FORMAT: CsvFormat = {
    source: 'csv',
    columnNames: [],
    mapRow: (getCell) => ({
        url: getCell(...URL_COLUMNS),
        title: getCell(...TITLE_COLUMNS),
        note: getCell('note', 'notes', 'comment', 'comments', 'description'),
        date: getCell(...DATE_COLUMNS),
        tags: parseTagList(getCell('tags', 'tag', 'labels', 'keywords'), /[,;|]/),
        topic: getTopicName(getCell('topic', 'folder', 'collection', 'category', 'list')),
        isArchived:
            isTrue(getCell('archived', 'isarchived')) || isArchiveName(getCell('status', 'state')),
    }),
};

export function findCsvFormat(columnNames: readonly string[]): CsvFormat {
    const format = KNOWN_FORMATS.find((candidate) =>
        candidate.columnNames.every((name) => columnNames.includes(name))
    );
    return format ?? GENERIC_FORMAT;
}
