import { useTranslation } from 'react-i18next';
import { getCardTitle, getSourceName } from '@/components/item-card/card-text';
import type { Item } from '@/stores/db/item-types';

/** Returns the item's title, or its fallback: "4 photos", "Screenshot", the site's name. */
export function useHeading(item: Item): string {
    const { t } = useTranslation('library');
    return getCardTitle(item) || getSourceName(item, t);
}
