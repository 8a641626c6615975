import Sparkles from 'lucide-react-native/icons/sparkles';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRow, IconTile } from '@/components/ui/grouped-list';
import { useAction } from '@/hooks/use-action';
import { useSettings } from '@/hooks/use-settings';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToast } from '@/hooks/use-toast';
import { useModelStatus } from '@/lib/inference/hooks/use-model-status';
import { countSkippedItems, resumeClassification } from '@/stores/db/organizing-jobs';

/** Offers to classify the items that were skipped, once a model is there. */
export function SortSkippedRow(): ReactElement | null {
    const { t } = useTranslation('model');
    const runAction = useAction();
    const showToast = useToast();
    const isAvailable = useModelStatus() === 'available';
    const canClassify = useSettings()?.autoOrganize === true && isAvailable;
    const { data: count = 0 } = useStoreQuery({
        key: ['skippedItemCount'],
        read: countSkippedItems,
        scopes: ['statuses', 'membership'],
        isEnabled: canClassify,
    });
    if (!canClassify || count === 0) return null;

    async function classifySkippedItems(): Promise<void> {
        const { isDone } = await runAction((store) => store.write(resumeClassification));
        if (isDone) showToast({ message: t('sorting.started', { count }), icon: Sparkles });
    }

    return (
        <GroupedRow
            title={t('sorting.sortSkipped', { count })}
            titleColor="accent"
            subtitle={t('sorting.skippedHint')}
            start={<IconTile icon={Tags} color="purple" />}
            end={null}
            onPress={classifySkippedItems}
        />
    );
}
