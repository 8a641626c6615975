import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLine } from '@/components/ui/status-line';
import { useSortAgainAction } from '@/lib/classification/hooks/use-sort-again-action';
import type { Item } from '@/stores/db/item-types';

const STATUS_ICONS = { pending: Clock, processing: Sparkles, failed: CircleAlert };

export function SortStatusLine({ item }: { item: Item }): ReactElement | null {
    const { t } = useTranslation('model');
    const sortAgain = useSortAgainAction(item.id);
    const { sortStatus } = item;
    if (!sortAgain || sortStatus === 'done' || sortStatus === 'skipped') return null;
    // The page or OCR job comes first and has a notice of its own.
    const isWaitingForText = item.pageStatus === 'pending' || item.ocrStatus === 'pending';
    if (sortStatus === 'pending' && isWaitingForText) return null;

    return (
        <StatusLine
            icon={STATUS_ICONS[sortStatus]}
            color={sortStatus === 'processing' ? 'accent' : 'muted'}
            message={t(`sorting.${sortStatus}`)}
            action={sortStatus === 'failed' ? sortAgain : undefined}
        />
    );
}
