import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

/** Replaces the summary card, with its icon and title in the same position. */
export function SummarizeButton({ onPress }: { onPress(): void }): ReactElement {
    const { t } = useTranslation('model');
    return (
        <Pressable
            feedback="dim"
            aria-label={t('summary.summarize')}
            className="min-h-12 flex-row items-center gap-2 rounded-card bg-fill px-3.5 py-2"
            onPress={onPress}
        >
            <Icon icon={Sparkles} size={18} color="accent" />
            <Text color="accent" className="flex-1 font-semibold">
                {t('summary.summarize')}
            </Text>
        </Pressable>
    );
}
