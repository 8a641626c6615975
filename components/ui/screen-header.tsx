import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useIsWideWindow, useScreenMargin } from '@/hooks/use-window-size';
import { mergeClasses } from '@/theme/merge-classes';
import { IconButton, type IconButtonProps } from './icon-button';
import { Text } from './text';

export function BackButton(props: Pick<IconButtonProps, 'variant' | 'className'>): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <IconButton
            icon={ChevronLeft}
            label={t('actions.back')}
            onPress={() => navigation.goBack()}
            {...props}
        />
    );
}

/** Absent in a wide window, where the drawer is a permanent sidebar. */
function DrawerButton(): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (useIsWideWindow()) {
        return null;
    }
    return (
        <IconButton
            icon={Menu}
            variant="plain"
            label={t('actions.openMenu')}
            className="-ms-2.5 me-1"
            onPress={() => {
                Keyboard.dismiss();
                navigation.dispatch(DrawerActions.openDrawer());
            }}
        />
    );
}

interface ScreenHeaderProps {
    title?: string;
    /** `drawer` for a screen of the drawer, `back` for a pushed screen. */
    variant?: 'drawer' | 'back';
    /** Aligns the header with a `ScreenScrollView` in a wide window. */
    hasReadableWidth?: boolean;
    /** Controls at the end of the row. */
    children?: ReactNode;
}

export function ScreenHeader({
    title,
    variant = 'drawer',
    hasReadableWidth = false,
    children,
}: ScreenHeaderProps): ReactElement {
    const paddingHorizontal = useScreenMargin();
    return (
        <View
            className={mergeClasses(
                'min-h-[60px] flex-row items-center py-2',
                hasReadableWidth && 'w-full max-w-readable self-center'
            )}
            style={{ paddingHorizontal }}
        >
            {variant === 'drawer' ? <DrawerButton /> : <BackButton className="-ms-1 me-2" />}
            <View className="flex-1 pe-2">
                {title ? (
                    <Text
                        role="heading"
                        variant="largeTitle"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        minimumFontScale={0.7}
                    >
                        {title}
                    </Text>
                ) : null}
            </View>
            <View className="-me-1 flex-row items-center">{children}</View>
        </View>
    );
}
