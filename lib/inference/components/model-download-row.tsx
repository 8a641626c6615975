import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRow, IconTile } from '@/components/ui/grouped-list';
import { Spinner } from '@/components/ui/spinner';
import { useModelDownload } from '@/lib/inference/hooks/use-model-download';
import { useModelStatus } from '@/lib/inference/hooks/use-model-status';

export function ModelDownloadRow(): ReactElement | null {
    const { t } = useTranslation('model');
    const status = useModelStatus();
    const downloadModel = useModelDownload();
    const tile = <IconTile icon={Download} color="green" />;
    if (status === 'downloading') {
        return <GroupedRow title={t('download.running')} start={tile} end={<Spinner />} />;
    }
    if (status !== 'downloadable') return null;
    return (
        <GroupedRow
            title={t('download.start')}
            titleColor="accent"
            start={tile}
            end={null}
            onPress={downloadModel}
        />
    );
}
