import { useIsFocused } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionBar } from '@/components/ui/action-bar';
import type { Action } from '@/components/ui/action-sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useItem } from '@/hooks/use-item';
import { useToast } from '@/hooks/use-toast';
import { useIsWideWindow } from '@/hooks/use-window-size';
import { useBarActions } from '@/lib/item-detail/hooks/use-bar-actions';
import { useIsItemDeleted } from '@/lib/item-detail/hooks/use-is-item-deleted';
import { useMenuActions } from '@/lib/item-detail/hooks/use-menu-actions';
import { useShareItem } from '@/lib/item-detail/hooks/use-share-item';
import type { Item } from '@/stores/db/item-types';
import { ItemDetails } from './item-details';
import { SideBySideLayout, StackedLayout } from './item-layouts';
import { ItemMedia } from './item-media';
import { MediaViewer } from './media-viewer';

interface LoadedItemProps {
    item: Item;
    /** False for a neighbor, which is mounted beside the window. */
    isCurrent: boolean;
    stepActions: Action[];
}

function LoadedItem({ item, isCurrent, stepActions }: LoadedItemProps): ReactElement {
    const [pictureIndex, setPictureIndex] = useState(0);
    const [isViewerOpen, setIsViewerOpen] = useState(false);
    const positionRef = useRef(0);
    const shareItem = useShareItem(item, item.attachments[pictureIndex]);
    const barActions = useBarActions(item, isCurrent, openViewer);
    const menuActions = useMenuActions(item);
    const Layout = useIsWideWindow() ? SideBySideLayout : StackedLayout;

    function openViewer(): void {
        Keyboard.dismiss();
        setIsViewerOpen(true);
    }

    return (
        <>
            <Layout
                item={item}
                isCurrent={isCurrent}
                positionRef={positionRef}
                headerActions={{ menuActions, stepActions, onShare: shareItem }}
                media={
                    item.kind !== 'text' && (
                        <ItemMedia
                            item={item}
                            pictureIndex={pictureIndex}
                            onPictureIndexChange={setPictureIndex}
                            onOpenViewer={openViewer}
                        />
                    )
                }
                details={<ItemDetails item={item} />}
                actionBar={<ActionBar actions={barActions} />}
            />
            {isViewerOpen && isCurrent && (
                <MediaViewer
                    attachments={item.attachments}
                    pictureIndex={pictureIndex}
                    onPictureIndexChange={setPictureIndex}
                    onShare={shareItem}
                    onClose={() => setIsViewerOpen(false)}
                />
            )}
        </>
    );
}

interface ItemPageProps extends Omit<LoadedItemProps, 'item'> {
    itemId: string;
    /** Called when the item is deleted while it is a neighbor. */
    onRemove(): void;
}

/** One item of the pager. If it is deleted elsewhere while it is current, the screen closes. */
export function ItemPage({ itemId, onRemove, ...props }: ItemPageProps): ReactElement | null {
    const { t } = useTranslation('item-detail');
    const navigation = useAppNavigation();
    const showToast = useToast();
    const item = useItem(itemId);
    const isDeleted = useIsItemDeleted(itemId);
    const isFocused = useIsFocused();

    const handleDeletion = useEffectEvent(() => {
        if (!props.isCurrent) return onRemove();
        navigation.goBack();
        showToast({ message: t('toasts.deletedElsewhere'), icon: Trash });
    });
    useEffect(() => {
        if (isDeleted && isFocused) handleDeletion();
    }, [isDeleted, isFocused]);

    return item ? <LoadedItem item={item} {...props} /> : null;
}
