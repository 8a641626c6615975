import { useSetAtom } from 'jotai';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Package from 'lucide-react-native/icons/package';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRow, GroupedSection, IconTile } from '@/components/ui/grouped-list';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { StepHeading } from '@/components/ui/step-heading';
import { Text } from '@/components/ui/text';
import type { RestoreSource } from '@/lib/recovery/replace-database';
import { restoreSourceAtom } from '@/lib/recovery/stores/restore-source-atom';
import type { Device } from '@/services/device';
import { logError } from '@/utils/log-error';
import { isStorageFullError } from '@/utils/storage-full-error';

type Choice = RestoreSource | 'openAnyway';

interface RecoveryScreenProps {
    platform: Device['platform'];
    onRestore(source: RestoreSource): Promise<void>;
    /** Absent when the database cannot be opened at all. */
    onOpenAnyway?(): Promise<void>;
}

/** Fills the window when the database is corrupt. Nothing changes until the user chooses. */
export function RecoveryScreen({
    platform,
    onRestore,
    onOpenAnyway,
}: RecoveryScreenProps): ReactElement {
    const { t } = useTranslation(['recovery', 'common']);
    const setRestoreSource = useSetAtom(restoreSourceAtom);
    const [pendingChoice, setPendingChoice] = useState<Choice | null>(null);
    const [failureMessage, setFailureMessage] = useState<string | null>(null);

    async function applyChoice(choice: Choice): Promise<void> {
        setPendingChoice(choice);
        setRestoreSource(choice === 'openAnyway' ? null : choice);
        try {
            await (choice === 'openAnyway' ? onOpenAnyway?.() : onRestore(choice));
            // The screen is still mounted only when the database did not open.
            setFailureMessage(t('failures.open'));
        } catch (error) {
            logError('Replacing the database', error);
            setFailureMessage(
                isStorageFullError(error) ? t('common:failures.storageFull') : t('failures.restore')
            );
        }
        setPendingChoice(null);
    }

    function getRowProps(choice: Choice): Omit<ComponentProps<typeof GroupedRow>, 'title'> {
        return {
            subtitle: t(`${choice}.text`),
            end: pendingChoice === choice ? <Spinner /> : undefined,
            disabled: pendingChoice !== null,
            onPress: () => void applyChoice(choice),
        };
    }

    return (
        <Screen className="bg-grouped-background">
            <ScreenScrollView className="justify-center pt-6">
                <StepHeading icon={LifeBuoy} title={t('title')} message={t('message')} />
                <GroupedSection footer={t('footer')}>
                    <GroupedRow
                        title={t(`cloud.title.${platform}`)}
                        start={<IconTile icon={CloudDownload} color="blue" />}
                        {...getRowProps('cloud')}
                    />
                    <GroupedRow
                        title={t('backup.title')}
                        start={<IconTile icon={Package} color="brand" />}
                        {...getRowProps('backup')}
                    />
                </GroupedSection>
                {onOpenAnyway && (
                    <GroupedSection>
                        <GroupedRow
                            title={t('openAnyway.title')}
                            start={<IconTile icon={FolderOpen} color="gray" />}
                            {...getRowProps('openAnyway')}
                        />
                    </GroupedSection>
                )}
                {failureMessage && pendingChoice === null && (
                    <Text role="alert" color="destructive" className="px-3.5 text-center">
                        {failureMessage}
                    </Text>
                )}
            </ScreenScrollView>
        </Screen>
    );
}
