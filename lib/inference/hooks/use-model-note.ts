import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { useModelStatus } from './use-model-status';

/** Returns that the model is ready, or why it is missing and what would turn it on. */
export function useModelNote(): string | undefined {
    const { t } = useTranslation('model');
    const { platform } = useServices().device;
    const status = useModelStatus();
    if (status === null) return undefined;
    return status === 'unsupportedDevice' || status === 'unsupportedSystem'
        ? t(`status.${status}.${platform}`)
        : t(`status.${status}`);
}
