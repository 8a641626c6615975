import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Text, type TextColor } from './text';

interface StatusLineProps {
    icon: IconComponent;
    color: TextColor;
    message: string;
    action?: { label: string; onPress(): void };
}

/** A one-line form of `StatusNotice`, without a box. */
export function StatusLine({ icon, color, message, action }: StatusLineProps): ReactElement {
    return (
        <View aria-live="polite" className="min-h-8 flex-row items-center gap-2">
            <Icon icon={icon} size={15} color={color} />
            <Text variant="footnote" color={color} className="flex-1">
                {message}
            </Text>
            {action && (
                <Button
                    variant="link"
                    size="small"
                    label={action.label}
                    className="max-w-[50%]"
                    onPress={action.onPress}
                />
            )}
        </View>
    );
}
