import type { ItemColor } from '@/utils/item-colors';

/** What the HTML and CSV exports say about a link or a saved text. */
export interface ExportedItem {
    url: string | null;
    text: string | null;
    title: string;
    note: string | null;
    topic: string | null;
    tags: string[];
    color: ItemColor | null;
    isArchived: boolean;
    savedAt: number;
}
