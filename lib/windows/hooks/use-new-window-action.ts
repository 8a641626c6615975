import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/action-sheet';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { logError } from '@/utils/log-error';

/** Opens a window on the item, or else on the library. `null` on a device with one window. */
export function useNewWindowAction(itemId?: string): Action | null {
    const { t } = useTranslation('windows');
    const { windowManager } = useServices();
    const showToast = useToast();

    function handleFailure(error: unknown): void {
        logError('Opening a window', error);
        showToast({ message: t('openFailed'), icon: CircleAlert });
    }

    if (!windowManager.supportsMultipleWindows()) return null;
    return {
        label: t(itemId ? 'openInNewWindow' : 'newWindow'),
        icon: AppWindow,
        onPress: () => windowManager.openWindow({ itemId, onFailure: handleFailure }),
    };
}
