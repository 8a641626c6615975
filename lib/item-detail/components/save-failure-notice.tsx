import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLine } from '@/components/ui/status-line';
import type { TextDraft } from '@/lib/item-detail/hooks/use-text-draft';

export function SaveFailureNotice({ draft }: { draft: TextDraft }): ReactElement | null {
    const { t } = useTranslation(['item-detail', 'common']);
    if (!draft.hasFailed) return null;
    return (
        <StatusLine
            icon={CircleAlert}
            color="destructive"
            message={t('editing.notSaved')}
            action={{ label: t('common:actions.tryAgain'), onPress: draft.saveText }}
        />
    );
}
