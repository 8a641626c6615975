import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusNotice } from '@/components/ui/status-notice';
import { useReadTextAction } from '@/lib/ocr/hooks/use-read-text-action';
import type { Item } from '@/stores/db/item-types';

export function OcrStatusNotice({ item }: { item: Item }): ReactElement | null {
    const { t } = useTranslation(['model', 'common']);
    const readText = useReadTextAction(item);
    if (!readText) return null;
    switch (item.ocrStatus) {
        case 'none':
            return null;
        case 'pending':
            return <StatusNotice icon={null} title={t('ocr.pending')} />;
        case 'done':
            return item.ocrText ? null : <StatusNotice icon={ScanText} title={t('ocr.empty')} />;
        case 'failed':
            return (
                <StatusNotice
                    icon={CircleAlert}
                    title={t('ocr.failed.title')}
                    message={t('ocr.failed.message')}
                    action={{ label: t('common:actions.tryAgain'), onPress: readText.onPress }}
                />
            );
    }
}
