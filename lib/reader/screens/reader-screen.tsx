import { type ReactElement, useEffect } from 'react';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation, useRouteParams } from '@/hooks/use-app-navigation';
import { useDeviceState } from '@/hooks/use-device-state';
import { useItem } from '@/hooks/use-item';
import { Reader } from '@/lib/reader/components/reader';
import { READER_APPEARANCE } from '@/lib/reader/reader-appearance';

export function ReaderScreen(): ReactElement {
    const { itemId } = useRouteParams<'Reader'>();
    const navigation = useAppNavigation();
    const item = useItem(itemId);
    const [appearance, setAppearance] = useDeviceState(READER_APPEARANCE);

    // Another window or device can delete the item. Item detail, which is below, then says so.
    const isDeleted = item === null || Boolean(item?.deletedAt);
    useEffect(() => {
        if (isDeleted && navigation.isFocused()) navigation.goBack();
    }, [isDeleted, navigation]);

    return (
        <Screen>
            {item && appearance && (
                <Reader
                    key={item.id}
                    item={item}
                    appearance={appearance}
                    onAppearanceChange={setAppearance}
                />
            )}
        </Screen>
    );
}
