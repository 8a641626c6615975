import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/action-sheet';
import { useAction } from '@/hooks/use-action';
import { getImageAttachments } from '@/lib/ocr/ocr-job';
import type { Item } from '@/stores/db/item-types';
import { requestOcr } from '@/stores/db/organizing-jobs';

/** Returns `null` for an item without images. */
export function useReadTextAction(item: Item): Action | null {
    const { t } = useTranslation('model');
    const runAction = useAction();
    if (getImageAttachments(item).length === 0) return null;
    return {
        label: t('ocr.readText'),
        icon: ScanText,
        onPress: () =>
            runAction((store) => store.write((transaction) => requestOcr(transaction, item.id))),
    };
}
