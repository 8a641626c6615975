import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { type Action, ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { BackButton } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useIsWideWindow } from '@/hooks/use-window-size';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { getAccessibilityActionProps } from './accessibility-actions';
import { HeaderRow } from './header-row';

export interface HeaderActions {
    menuActions: Action[];
    /** Show the previous and the next item. Each is disabled at its end of the list. */
    stepActions: Action[];
    onShare(): void;
}

interface ItemHeaderProps extends HeaderActions {
    /** Which of the buttons lie on a picture. */
    mediaOverlap: 'none' | 'back' | 'all';
    title?: string;
}

export function ItemHeader(props: ItemHeaderProps): ReactElement {
    const { menuActions, stepActions, onShare, mediaOverlap, title } = props;
    const { t } = useTranslation(['item-detail', 'common']);
    const isWideWindow = useIsWideWindow();
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const variant = mediaOverlap === 'all' ? 'overMedia' : 'secondary';
    const enabledSteps = stepActions.filter(({ disabled }) => !disabled);
    const sheetActions = isWideWindow ? menuActions : [...menuActions, ...enabledSteps];

    return (
        <HeaderRow>
            <BackButton variant={mediaOverlap === 'none' ? 'secondary' : 'overMedia'} />
            <View aria-hidden pointerEvents="none" className="flex-1 px-2">
                <Text
                    variant="heading"
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                    {title}
                </Text>
            </View>
            {isWideWindow &&
                stepActions.map((action) => <IconButton key={action.label} {...action} />)}
            <IconButton
                icon={Share}
                variant={variant}
                label={t('actions.share')}
                onPress={onShare}
            />
            {sheetActions.length > 0 && (
                <IconButton
                    icon={Ellipsis}
                    variant={variant}
                    label={t('actions.more')}
                    onPress={() => {
                        Keyboard.dismiss();
                        setIsMenuOpen(true);
                    }}
                    {...getAccessibilityActionProps(enabledSteps)}
                />
            )}
            {isKeyboardVisible && (
                <IconButton
                    icon={Check}
                    variant="primary"
                    label={t('common:actions.done')}
                    onPress={Keyboard.dismiss}
                />
            )}
            <ActionSheet
                isOpen={isMenuOpen}
                actions={sheetActions}
                onClose={() => setIsMenuOpen(false)}
            />
        </HeaderRow>
    );
}
