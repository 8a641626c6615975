import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { getItemText } from '@/stores/db/item-queries';
import type { Attachment, Item } from '@/stores/db/item-types';
import type { Store } from '@/stores/db/store';

/** Returns a function that shares the item's text, its link, or else `attachment`. */
export function useShareItem(item: Item, attachment: Attachment | undefined): () => void {
    const { t } = useTranslation('item-detail');
    const { externalApps, fileStore } = useServices();
    const runAction = useAction();
    const showToast = useToast();

    async function shareItem(store: Store): Promise<void> {
        if (!attachment) {
            const text = item.kind === 'text' ? await getItemText(store, item.id) : item.url;
            if (text) await externalApps.shareText(text);
        } else if ((await fileStore.getByteCount(attachment.localPath)) === null) {
            showToast({ message: t('media.notDownloaded'), icon: CloudDownload });
        } else {
            await externalApps.shareFile(fileStore.getUri(attachment.localPath), attachment.mime);
        }
    }

    return () => {
        Keyboard.dismiss();
        void runAction(shareItem, { isAllowedWhenLocked: true });
    };
}
