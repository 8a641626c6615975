import { useAtom, useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '@/hooks/use-services';
import { toastAtom } from '@/hooks/use-toast';
import { bottomBarHeightAtom } from '@/hooks/use-toast-clearance';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

const TOAST_DURATION_MS = 4_000;
const ACTION_TOAST_DURATION_MS = 8_000;

/** Shows this window's toast above the keyboard, the home indicator and any action bar. */
export function ToastHost(): ReactElement | null {
    const { clock } = useServices();
    const [toast, setToast] = useAtom(toastAtom);
    const bottom = Math.max(useAtomValue(bottomBarHeightAtom), useSafeAreaInsets().bottom);

    useEffect(() => {
        if (!toast) {
            return;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
        return clock.startTimer(durationMs, () => setToast(null));
    }, [toast, clock, setToast]);

    if (!toast) {
        return null;
    }
    const { message, icon, action } = toast;
    return (
        <View pointerEvents="box-none" className="absolute inset-x-0 px-4 pb-3" style={{ bottom }}>
            <KeyboardStickyView pointerEvents="box-none" offset={{ opened: bottom }}>
                <Animated.View
                    key={message}
                    pointerEvents="box-none"
                    entering={FadeInDown.duration(200)}
                >
                    <View
                        role="alert"
                        className="min-h-[50px] w-full max-w-[440px] flex-row items-center gap-2.5 self-center rounded-card bg-foreground px-4"
                    >
                        {icon && <Icon icon={icon} size={18} color="background" />}
                        <Text color="background" className="flex-1 py-3 font-medium">
                            {message}
                        </Text>
                        {action && (
                            <Button
                                label={action.label}
                                className="-me-4 max-w-[45%] bg-transparent px-4"
                                labelClassName="text-body"
                                onPress={() => {
                                    setToast(null);
                                    action.onPress();
                                }}
                            />
                        )}
                    </View>
                </Animated.View>
            </KeyboardStickyView>
        </View>
    );
}
