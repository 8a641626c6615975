import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

interface StatusNoticeProps {
    /** `null` shows a spinner. */
    icon: IconComponent | null;
    title: string;
    message?: string;
    action?: { label: string; onPress(): void } | null;
}

/** A box that says why some content is missing, with the next step if there is one. */
export function StatusNotice({ icon, title, message, action }: StatusNoticeProps): ReactElement {
    return (
        <View aria-live="polite" className="flex-row gap-3 rounded-card bg-fill p-3.5">
            <View className="h-5 w-5">
                {icon ? <Icon icon={icon} color="muted" /> : <Spinner />}
            </View>
            <View className="flex-1 gap-0.5">
                <Text className="font-semibold">{title}</Text>
                {message && (
                    <Text variant="footnote" color="muted">
                        {message}
                    </Text>
                )}
                {action && (
                    <Button
                        variant="link"
                        size="small"
                        label={action.label}
                        className="-mb-1.5 self-start"
                        onPress={action.onPress}
                    />
                )}
            </View>
        </View>
    );
}
