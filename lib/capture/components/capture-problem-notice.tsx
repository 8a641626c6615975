import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useCaptureProblems } from '@/lib/capture/hooks/use-capture-problems';
import { useInboxImporter } from '@/lib/capture/hooks/use-inbox-importer';
import { mergeClasses } from '@/theme/merge-classes';

/** Shows the first problem with a share until the user dismisses it, and otherwise nothing. */
export function CaptureProblemNotice({ className }: { className?: string }): ReactElement | null {
    const { t } = useTranslation(['capture', 'common']);
    const importer = useInboxImporter();
    const runAction = useAction();
    const [problem] = useCaptureProblems();
    if (!problem) return null;

    const { reason, count } = problem;
    const canRetry = reason === 'failed' || reason === 'storageFull';
    const retryImport = reason === 'failed' ? importer.retryFailedEntries : importer.importInbox;

    return (
        <View
            className={mergeClasses('flex-row items-start rounded-card bg-fill ps-3.5', className)}
        >
            <View className="pt-3">
                <Icon icon={CircleAlert} color="destructive" />
            </View>
            <View className="flex-1 items-start gap-0.5 py-3 ps-2.5" aria-live="polite">
                <Text role="alert" variant="cardTitle" className="pt-px">
                    {t(`problems.${reason}.title`, { count })}
                </Text>
                <Text variant="footnote" color="muted">
                    {t(`problems.${reason}.message`, { count })}
                </Text>
                {canRetry && (
                    <Button
                        variant="link"
                        size="small"
                        className="-mb-1.5"
                        label={t('common:actions.tryAgain')}
                        onPress={() => runAction(retryImport, { isAllowedWhenLocked: true })}
                    />
                )}
            </View>
            <IconButton
                icon={X}
                variant="muted"
                label={t('problems.dismiss')}
                onPress={() =>
                    runAction(() => importer.dismissProblem(reason), { isAllowedWhenLocked: true })
                }
            />
        </View>
    );
}
