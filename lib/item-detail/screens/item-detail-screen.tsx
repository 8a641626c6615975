import { useIsFocused } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from '@/components/ui/action-sheet';
import { useRouteParams } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useShortcut } from '@/hooks/use-shortcut';
import { ItemPage } from '@/lib/item-detail/components/item-page';
import { useItemSequence } from '@/lib/item-detail/hooks/use-item-sequence';

export function ItemDetailScreen(): ReactElement | null {
    const { t } = useTranslation('item-detail');
    const { Pager } = useServices();
    const { left, right } = useSafeAreaInsets();
    const params = useRouteParams<'ItemDetail'>();
    const { itemIds, currentIndex, setCurrentIndex, removeItem } = useItemSequence(
        params.itemId,
        params.filter
    );

    function showItem(index: number): void {
        Keyboard.dismiss();
        setCurrentIndex(index);
    }

    const isFocused = useIsFocused();
    useShortcut('previousItem', isFocused && currentIndex > 0, () => showItem(currentIndex - 1));
    useShortcut('nextItem', isFocused && currentIndex < itemIds.length - 1, () =>
        showItem(currentIndex + 1)
    );

    function getStepActions(index: number): Action[] {
        if (itemIds.length === 1) return [];
        return [
            {
                label: t('actions.previousItem'),
                icon: ArrowLeft,
                disabled: index === 0,
                onPress: () => showItem(index - 1),
            },
            {
                label: t('actions.nextItem'),
                icon: ArrowRight,
                disabled: index === itemIds.length - 1,
                onPress: () => showItem(index + 1),
            },
        ];
    }

    if (currentIndex === -1) return null;
    return (
        <Pager testID="item-pager" pageIndex={currentIndex} onPageIndexChange={showItem}>
            {itemIds.map((itemId, index) => (
                <View
                    key={itemId}
                    aria-hidden={index !== currentIndex}
                    className="flex-1 bg-background"
                    style={{ paddingLeft: left, paddingRight: right }}
                >
                    {Math.abs(index - currentIndex) <= 1 && (
                        <ItemPage
                            itemId={itemId}
                            isCurrent={index === currentIndex}
                            stepActions={getStepActions(index)}
                            onRemove={() => removeItem(itemId)}
                        />
                    )}
                </View>
            ))}
        </Pager>
    );
}
