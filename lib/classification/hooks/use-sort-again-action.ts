import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/action-sheet';
import { useAction } from '@/hooks/use-action';
import { useModelStatus } from '@/lib/inference/hooks/use-model-status';
import { requestClassification } from '@/stores/db/organizing-jobs';

/** Returns `null` while there is no model. */
export function useSortAgainAction(itemId: string): Action | null {
    const { t } = useTranslation('model');
    const runAction = useAction();
    if (useModelStatus() !== 'available') return null;
    return {
        label: t('sorting.sortAgain'),
        icon: Sparkles,
        onPress: () =>
            runAction((store) =>
                store.write((transaction) => requestClassification(transaction, itemId))
            ),
    };
}
