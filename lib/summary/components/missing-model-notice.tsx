import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusNotice } from '@/components/ui/status-notice';
import { useModelDownload } from '@/lib/inference/hooks/use-model-download';
import { useModelNote } from '@/lib/inference/hooks/use-model-note';
import { useModelStatus } from '@/lib/inference/hooks/use-model-status';

export function MissingModelNotice(): ReactElement {
    const { t } = useTranslation('model');
    const status = useModelStatus();
    const note = useModelNote();
    const download = { label: t('download.start'), onPress: useModelDownload() };
    return (
        <StatusNotice
            icon={status === 'downloading' ? null : Sparkles}
            title={t('summary.unavailable')}
            message={note}
            action={status === 'downloadable' ? download : undefined}
        />
    );
}
