export const ITEM_COLORS = ['red', 'orange', 'yellow', 'green', 'blue', 'purple'] as const;
export type ItemColor = (typeof ITEM_COLORS)[number];
