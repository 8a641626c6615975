import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useOtherAccountId, useSyncController } from '@/lib/sync/hooks/use-sync-controller';
import { postponedAccountIdAtom } from '@/lib/sync/stores/postponed-account-atom';

/** Asks before the library is uploaded to a cloud account other than its own. */
export function OtherAccountDialog(): ReactElement | null {
    const { t } = useTranslation('sync');
    const { provider } = useServices().syncStore;
    const controller = useSyncController();
    const runAction = useAction();
    const accountId = useOtherAccountId();
    const [postponedAccountId, setPostponedAccountId] = useAtom(postponedAccountIdAtom);
    if (accountId === null) return null;

    return (
        <ConfirmDialog
            isOpen={accountId !== postponedAccountId}
            title={t(`accountQuestion.title.${provider}`)}
            message={t('accountQuestion.message')}
            confirmLabel={t('accountQuestion.accept')}
            cancelLabel={t('accountQuestion.postpone')}
            onConfirm={() => {
                setPostponedAccountId(accountId);
                void runAction(() => controller.acceptAccount(accountId), {
                    isAllowedWhenLocked: true,
                });
            }}
            onCancel={() => setPostponedAccountId(accountId)}
        />
    );
}
