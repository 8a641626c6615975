export const ITEM_KINDS = ['web', 'photo', 'screenshot', 'video', 'app', 'text', 'post'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** The kinds that a saved URL can have. */
export type LinkKind = Extract<ItemKind, 'web' | 'video' | 'app' | 'post'>;
