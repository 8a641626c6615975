import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { GroupedRow, IconTile } from '@/components/ui/grouped-list';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Spinner } from '@/components/ui/spinner';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useSyncController, useSyncState } from '@/lib/sync/hooks/use-sync-controller';
import type { SyncStatus, SyncStatusType } from '@/lib/sync/hooks/use-sync-status';
import { postponedAccountIdAtom } from '@/lib/sync/stores/postponed-account-atom';
import { STATUS_ICONS } from './status-icons';

function StatusAction({ statusType }: { statusType: SyncStatusType }): ReactElement {
    const { t } = useTranslation(['sync', 'common']);
    const { provider } = useServices().syncStore;
    const controller = useSyncController();
    const runAction = useAction();
    const setPostponedAccountId = useSetAtom(postponedAccountIdAtom);

    function getAction(): [label: string, run: () => unknown] {
        if (statusType === 'otherAccount') {
            return [t('actions.review'), () => setPostponedAccountId(null)];
        }
        if (statusType === 'signedOut' && provider === 'googleDrive') {
            return [t('actions.connect'), controller.connectAccount];
        }
        const hasFailed = !['synced', 'neverSynced', 'newerFormat'].includes(statusType);
        return [
            hasFailed ? t('common:actions.tryAgain') : t('actions.syncNow'),
            controller.syncNow,
        ];
    }

    const [label, run] = getAction();
    return (
        <Button
            label={label}
            variant="link"
            size="small"
            labelClassName="text-right font-sans text-list"
            onPress={() => runAction(run, { isAllowedWhenLocked: true })}
        />
    );
}

export function SyncStatusRow({ status }: { status: SyncStatus }): ReactElement {
    const { t } = useTranslation('sync');
    const { provider } = useServices().syncStore;
    const { progress } = useSyncState();
    const { type, timeAgo } = status;
    // A single file or record has no intermediate progress.
    const shownProgress =
        type === 'syncing' && progress && progress.completedCount > 0 ? progress : null;
    const fraction = shownProgress ? shownProgress.completedCount / shownProgress.totalCount : 0;

    function getSubtitle(): string {
        if (shownProgress) return t(`progress.${shownProgress.direction}`, { fraction });
        return type === 'synced' ? t('lastSynced', { timeAgo }) : t(`status.${type}`);
    }

    return (
        <>
            <GroupedRow
                title={t(`providers.${provider}`)}
                subtitle={getSubtitle()}
                start={<IconTile {...STATUS_ICONS[type]} />}
                end={
                    type === 'syncing' ? (
                        <Spinner />
                    ) : (
                        type !== 'off' && <StatusAction statusType={type} />
                    )
                }
            />
            {shownProgress && (
                <ProgressBar
                    progress={fraction}
                    label={t('status.syncing')}
                    className="mb-3 me-3.5 ms-14"
                />
            )}
        </>
    );
}
