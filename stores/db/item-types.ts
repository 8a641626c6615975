import type { ItemColor } from '@/utils/item-colors';
import type { ItemKind } from '@/utils/item-kinds';
import type { TitleSource } from './field-groups';
import type { WriteSource } from './field-versions';

/** `unreachable` may be retried; `gone` is a page that the site says does not exist. */
export type PageStatus = 'none' | 'pending' | 'done' | 'unreachable' | 'gone';
export type OcrStatus = 'none' | 'pending' | 'done' | 'failed';
export type SortStatus = 'pending' | 'processing' | 'done' | 'skipped' | 'failed';

export interface Cover {
    /** The thumbnail that lists show. */
    path: string;
    width: number;
    height: number;
}

export interface Attachment {
    id: string;
    localPath: string;
    thumbnailPath: string | null;
    width: number;
    height: number;
    mime: string;
}

/** What a list shows of an item. */
export interface ItemCard {
    id: string;
    sortKey: number;
    kind: ItemKind;
    title: string;
    titleSource: TitleSource;
    url: string | null;
    siteName: string | null;
    developer: string | null;
    community: string | null;
    cover: Cover | null;
    /** The start of a text item's text. */
    excerpt: string | null;
    color: ItemColor | null;
    isArchived: boolean;
    createdAt: number;
    deletedAt: number | null;
    pageStatus: PageStatus;
    attachmentCount: number;
    tags: string[];
}

/** An item with everything but its body text, which `getItemText` reads. */
export interface Item extends ItemCard {
    note: string | null;
    ocrText: string | null;
    topicId: string | null;
    topicName: string | null;
    topicSource: WriteSource;
    language: string;
    lastSavedAt: number;
    updatedAt: number;
    fetchedAt: number | null;
    wordCount: number;
    /** From 0 to 1. */
    readingPosition: number;
    ocrStatus: OcrStatus;
    sortStatus: SortStatus;
    attachments: Attachment[];
}
