import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/hooks/use-toast';
import { useModelMonitor } from './use-model-status';

/** Returns a function that starts the model's download and reports its failure. */
export function useModelDownload(): () => void {
    const { t } = useTranslation('model');
    const { downloadModel } = useModelMonitor();
    const showToast = useToast();
    return () => {
        downloadModel().catch(() =>
            showToast({ message: t('download.failed'), icon: CircleAlert })
        );
    };
}
