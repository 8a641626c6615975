import type { ViewProps } from 'react-native';
import type { Action } from '@/components/ui/action-sheet';

/** Returns the props that offer `actions` to screen readers, as an alternative to a swipe. */
export function getAccessibilityActionProps(
    actions: Pick<Action, 'label' | 'onPress'>[]
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
    return {
        accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
        onAccessibilityAction: ({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
    };
}
