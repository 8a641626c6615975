import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconComponent } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { StepHeading } from '@/components/ui/step-heading';
import { Text } from '@/components/ui/text';
import { useOpenLibrary } from '@/hooks/use-app-navigation';
import { StepLayout } from './step-layout';

interface ProgressStepProps {
    icon: IconComponent;
    title: string;
    message: string;
    /** From 0 to 1. */
    progress: number;
    progressText: string;
    onCancel(): void;
}

export function ProgressStep({
    message,
    progress,
    progressText,
    onCancel,
    ...heading
}: ProgressStepProps): ReactElement {
    const { t } = useTranslation(['import-export', 'common']);
    const openLibrary = useOpenLibrary();
    return (
        <StepLayout
            isCentered
            actions={[
                { label: t('goToLibrary'), onPress: () => openLibrary() },
                { label: t('common:actions.cancel'), onPress: onCancel },
            ]}
        >
            <StepHeading {...heading} />
            <View className="gap-3 rounded-card bg-card p-4">
                <Text variant="label" style={{ fontVariant: ['tabular-nums'] }}>
                    {progressText}
                </Text>
                <ProgressBar progress={progress} label={heading.title} className="h-1.5" />
            </View>
            <Text variant="footnote" color="muted" className="px-3.5 pt-3 text-center">
                {message}
            </Text>
        </StepLayout>
    );
}
