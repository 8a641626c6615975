import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface SummaryCardProps {
    action?: { label: string; onPress(): void };
    children: ReactNode;
}

export function SummaryCard({ action, children }: SummaryCardProps): ReactElement {
    const { t } = useTranslation('model');
    return (
        <View className="rounded-card bg-fill px-3.5 pb-3.5">
            <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 py-2">
                <View className="flex-row items-center gap-2">
                    <Icon icon={Sparkles} size={18} color="accent" />
                    <Text role="heading" className="font-semibold">
                        {t('summary.title')}
                    </Text>
                </View>
                {action && (
                    <Button
                        variant="link"
                        size="small"
                        label={action.label}
                        className="shrink"
                        onPress={action.onPress}
                    />
                )}
            </View>
            <View aria-live="polite" className="-mt-1 gap-2">
                {children}
            </View>
        </View>
    );
}
