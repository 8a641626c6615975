import type { ItemColor } from '@/utils/item-colors';
import type { ItemKind } from '@/utils/item-kinds';
import type { PictureName } from './pictures/pictures';

export interface SampleItem {
    kind: ItemKind;
    /** Days between the save and the moment when the library is loaded. */
    ageDays: number;
    title?: string;
    url?: string;
    siteName?: string;
    developer?: string;
    community?: string;
    /** A link's cover, or the attachments of a photo or screenshot. */
    pictures?: PictureName[];
    /** The main content of a link's page. */
    html?: string;
    /** The content of a text item. */
    text?: string;
    ocrText?: string;
    topic: string;
    tags: string[];
    color?: ItemColor;
    note?: string;
    isArchived?: boolean;
    daysInTrash?: number;
}
