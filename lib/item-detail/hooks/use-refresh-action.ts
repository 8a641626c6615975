import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/action-sheet';
import { useAction } from '@/hooks/use-action';
import { requestPageRefresh } from '@/lib/page-loading/page-job';
import type { Item } from '@/stores/db/item-types';

/** Returns `null` unless `item` is a link. A first read completes the save, so it never locks. */
export function useRefreshAction({ id, pageStatus, fetchedAt }: Item): Action | null {
    const { t } = useTranslation('reader');
    const runAction = useAction();
    if (pageStatus === 'none') return null;
    return {
        label: t('actions.refresh'),
        icon: RefreshCw,
        onPress: () =>
            runAction(
                (store) => store.write((transaction) => requestPageRefresh(transaction, id)),
                { isAllowedWhenLocked: fetchedAt === null }
            ),
    };
}
