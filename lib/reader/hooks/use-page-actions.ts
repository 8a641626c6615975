import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/action-sheet';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { requestPageRefresh } from '@/lib/page-loading/page-job';
import type { Item } from '@/stores/db/item-types';
import { isReadableKind } from '@/utils/item-kinds';

/** Returns `null` unless `item` is a web page or a post. */
export function useReadAction({ id, kind }: Item): Action | null {
    const { t } = useTranslation('reader');
    const navigation = useAppNavigation();
    if (!isReadableKind(kind)) return null;
    return {
        label: t('actions.read'),
        icon: BookOpen,
        onPress: () => navigation.navigate('Reader', { itemId: id }),
    };
}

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
