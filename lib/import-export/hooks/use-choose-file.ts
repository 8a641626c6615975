import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useTransfers } from './use-transfers';

/** Opens the file picker. It works while locked, because the file may be a backup. */
export function useChooseFile(): () => void {
    const { filePicker } = useServices();
    const { importController } = useTransfers();
    const runAction = useAction();

    async function chooseFile(): Promise<void> {
        const file = await filePicker.pickDocument();
        if (file) await importController.openFile(file);
    }
    return () => runAction(chooseFile, { isAllowedWhenLocked: true });
}
