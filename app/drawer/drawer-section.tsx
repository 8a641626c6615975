import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

interface DrawerSectionProps {
    title: string;
    children: ReactNode;
}

export function DrawerSection({ title, children }: DrawerSectionProps): ReactElement {
    return (
        <View className="gap-1.5 pt-4">
            <Text role="heading" variant="footnote" color="muted" className="px-3 font-medium">
                {title}
            </Text>
            <View>{children}</View>
        </View>
    );
}
