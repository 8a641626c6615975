import type { ItemColor } from '@/utils/item-colors';

export type ImportSource =
    | 'backup'
    | 'bowerbird'
    | 'browser'
    | 'csv'
    | 'goodlinks'
    | 'instapaper'
    | 'karakeep'
    | 'linkwarden'
    | 'mymind'
    | 'omnivore'
    | 'pinboard'
    | 'pocket'
    | 'raindrop'
    | 'readwise'
    | 'urlList'
    | 'wallabag';

export type SkipReason =
    'notWebLink' | 'noContent' | 'feedEntry' | 'unreadable' | 'textTooLong' | 'repeated';

/** Where a row is in the imported file. */
export interface RowLocation {
    /** One-based: the spreadsheet row, the line of a URL list, or the entry in HTML and JSON. */
    rowNumber: number;
    /** The entry's name when the row comes from a ZIP archive. */
    fileName?: string;
}

/** One row as a format maps it, before validation. */
export interface SourceRecord {
    url?: string | null;
    /** The content of a note or quotation. With it, `url` is optional and names the source. */
    text?: string | null;
    title?: string | null;
    note?: string | null;
    date?: string | number | null;
    tags?: readonly string[] | null;
    topic?: string | null;
    color?: string | null;
    isArchived?: boolean;
    articleHtml?: string | null;
    /** Names the file that holds `articleHtml` in an Omnivore archive. */
    slug?: string | null;
    skipReason?: SkipReason;
}

export type SourceRow = SourceRecord & RowLocation;

export interface SourceRows {
    source: ImportSource;
    rows: SourceRow[];
}

/** A validated row. At least one of `url` and `text` is set. */
export interface ImportRecord {
    url: string | null;
    /** Set for a link, and not for a text. */
    linkKey: string | null;
    text: string | null;
    title: string | null;
    note: string | null;
    /** `null` when the file gives no readable date. */
    savedAt: number | null;
    tags: string[];
    topic: string | null;
    color: ItemColor | null;
    isArchived: boolean;
    articleHtml: string | null;
}

/** A row that was skipped, or that was imported without one of its parts. */
export interface RowIssue extends RowLocation {
    reason: SkipReason | 'unreadableDate' | 'missingFile';
    /** The row's title or URL, by which the user recognizes it. */
    label: string;
    /** The value that was refused. */
    value?: string;
}
