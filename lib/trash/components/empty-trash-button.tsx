import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useAction } from '@/hooks/use-action';
import { useLibraryCounts } from '@/hooks/use-library-counts';
import { useToast } from '@/hooks/use-toast';
import { emptyTrash } from '@/lib/trash/purge-trash';

/** Absent while the trash is empty. */
export function EmptyTrashButton(): ReactElement | null {
    const { t } = useTranslation('trash');
    const runAction = useAction();
    const showToast = useToast();
    const count = useLibraryCounts()?.trashCount ?? 0;
    const [state, setState] = useState<'idle' | 'confirming' | 'purging'>('idle');

    async function purgeAllItems(): Promise<void> {
        setState('purging');
        const { isDone } = await runAction(emptyTrash, { isAllowedWhenLocked: true });
        setState('idle');
        if (isDone) showToast({ message: t('emptyTrash.done'), icon: Trash });
    }

    if (count === 0) {
        if (state === 'confirming') setState('idle');
        return null;
    }
    return (
        <>
            <Button
                label={t('emptyTrash.action')}
                variant="destructive"
                size="small"
                isLoading={state === 'purging'}
                className="me-1"
                onPress={() => setState('confirming')}
            />
            <ConfirmDialog
                isOpen={state === 'confirming'}
                title={t('emptyTrash.title')}
                message={t('emptyTrash.message', { count })}
                confirmLabel={t('emptyTrash.action')}
                isDestructive
                onConfirm={purgeAllItems}
                onCancel={() => setState('idle')}
            />
        </>
    );
}
