import { Portal, PortalProvider } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { atom, useAtom, useAtomValue } from 'jotai';
import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, use, useEffect, useId } from 'react';
import { Keyboard, View } from 'react-native';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { toRgbChannels } from '@/theme/colors';

/** The ids of this window's open overlays, the frontmost last. */
const openOverlayIdsAtom = atom<string[]>([]);

export function useHasOpenOverlay(): boolean {
    return useAtomValue(openOverlayIdsAtom).length > 0;
}

/** Draws overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
    const hasOpenOverlay = useHasOpenOverlay();
    return (
        <PortalProvider>
            <View aria-hidden={hasOpenOverlay} collapsable={false} className="flex-1">
                {children}
            </View>
        </PortalProvider>
    );
}

interface OverlayProps {
    /** False while the content animates out; it then takes no input. */
    isOpen: boolean;
    /** Called for Android's back button, the Escape key and VoiceOver's escape gesture. */
    onClose(): void;
    children: ReactNode;
}

/**
 * Fills the window with modal content on a `card` background. The content is mounted under
 * `OverlayHost`: it keeps the screen's navigation, but no context that the screen provides.
 */
export function Overlay({ isOpen, onClose, children }: OverlayProps): ReactElement {
    const overlayId = useId();
    const [openOverlayIds, setOpenOverlayIds] = useAtom(openOverlayIdsAtom);
    const navigation = use(NavigationContext);
    const route = use(NavigationRouteContext);
    const { cardFill } = useThemeColors();

    useBackHandler(isOpen, onClose);

    useEffect(() => {
        if (!isOpen) {
            return;
        }
        // A keyboard that belongs to an input behind the overlay would cover the overlay.
        Keyboard.dismiss();
        setOpenOverlayIds((ids) => [...ids, overlayId]);
        return () => setOpenOverlayIds((ids) => ids.filter((id) => id !== overlayId));
    }, [isOpen, overlayId, setOpenOverlayIds]);

    return (
        <Portal>
            <View
                key={overlayId}
                testID="overlay"
                aria-hidden={openOverlayIds.at(-1) !== overlayId}
                onAccessibilityEscape={onClose}
                collapsable={false}
                pointerEvents={isOpen ? 'auto' : 'none'}
                className="absolute inset-0"
                style={vars({ '--fill': toRgbChannels(cardFill) })}
            >
                <NavigationContext value={navigation}>
                    <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
                </NavigationContext>
            </View>
        </Portal>
    );
}
