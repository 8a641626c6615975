export const ITEM_KINDS = ['web', 'photo', 'screenshot', 'video', 'app', 'text', 'post'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** The kinds that a saved URL can have. */
export type LinkKind = Extract<ItemKind, 'web' | 'video' | 'app' | 'post'>;

/** Whether an item of `kind` has a page that can be read and summarized. */
export function isReadableKind(kind: ItemKind): boolean {
    return kind === 'web' || kind === 'post';
}
