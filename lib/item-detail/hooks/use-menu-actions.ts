import compact from 'lodash/compact';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/action-sheet';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { useSortAgainAction } from '@/lib/classification/hooks/use-sort-again-action';
import { useReadTextAction } from '@/lib/ocr/hooks/use-read-text-action';
import { useNewWindowAction } from '@/lib/windows/hooks/use-new-window-action';
import { getItemText } from '@/stores/db/item-queries';
import type { Item } from '@/stores/db/item-types';
import type { Store } from '@/stores/db/store';
import { useRefreshAction } from './use-refresh-action';

/** Returns the rarer actions, which the "…" menu holds. */
export function useMenuActions(item: Item): Action[] {
    const { t } = useTranslation('item-detail');
    const { externalApps } = useServices();
    const runAction = useAction();
    const showToast = useToast();
    const refreshAction = useRefreshAction(item);
    const sortAgainAction = useSortAgainAction(item.id);
    const readTextAction = useReadTextAction(item);
    const newWindowAction = useNewWindowAction(item.id);

    async function copyLink(): Promise<void> {
        await externalApps.setClipboardText(item.url ?? '');
        showToast({ message: t('toasts.linkCopied'), icon: Link });
    }

    async function copyText(store: Store): Promise<void> {
        const text = item.kind === 'text' ? await getItemText(store, item.id) : item.ocrText;
        await externalApps.setClipboardText(text ?? '');
        showToast({ message: t('toasts.textCopied'), icon: Copy });
    }

    return compact([
        item.url && {
            label: t('actions.copyLink'),
            icon: Link,
            onPress: () => runAction(copyLink, { isAllowedWhenLocked: true }),
        },
        (item.kind === 'text' || item.ocrText) && {
            label: t('actions.copyText'),
            icon: Copy,
            onPress: () => runAction(copyText, { isAllowedWhenLocked: true }),
        },
        refreshAction,
        sortAgainAction,
        readTextAction,
        newWindowAction,
    ]);
}
