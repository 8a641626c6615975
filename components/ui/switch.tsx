import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { ITEM_COLOR_VALUES } from '@/theme/colors';

interface SwitchProps {
    /** Read by screen readers. */
    label: string;
    value: boolean;
    onValueChange(value: boolean): void;
    disabled?: boolean;
}

export function Switch({ label, ...props }: SwitchProps): ReactElement {
    const colors = useThemeColors();
    return (
        <NativeSwitch
            aria-label={label}
            trackColor={{ false: colors.track, true: ITEM_COLOR_VALUES.green }}
            thumbColor={colors.white}
            {...props}
        />
    );
}
