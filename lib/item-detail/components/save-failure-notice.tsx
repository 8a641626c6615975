import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { TextDraft } from '@/lib/item-detail/hooks/use-text-draft';

export function SaveFailureNotice({ draft }: { draft: TextDraft }): ReactElement | null {
    const { t } = useTranslation(['item-detail', 'common']);
    if (!draft.hasFailed) return null;
    return (
        <View className="flex-row items-center gap-2">
            <Icon icon={CircleAlert} size={16} color="destructive" />
            <Text variant="footnote" color="destructive" className="flex-1">
                {t('editing.notSaved')}
            </Text>
            <Button
                variant="link"
                size="small"
                label={t('common:actions.tryAgain')}
                className="px-0"
                onPress={draft.saveText}
            />
        </View>
    );
}
