import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui/grouped-list';
import { ReadableColumn } from '@/components/ui/readable-column';
import { StepHeading } from '@/components/ui/step-heading';
import { Text } from '@/components/ui/text';
import { useOpenLibrary } from '@/hooks/use-app-navigation';
import { useChooseFile } from '@/lib/import-export/hooks/use-choose-file';
import { getImportOutcome, type ImportStep } from '@/lib/import-export/import/import-state';
import type { RowIssue } from '@/lib/import-export/import-record';
import { mergeClasses } from '@/theme/merge-classes';
import { CountSection } from './count-section';
import { StepActions } from './step-layout';

interface IssueRowProps {
    issue: RowIssue;
    section: 'skippedRows' | 'incompleteRows';
    isFirst: boolean;
    isLast: boolean;
}

/** A row of a grouped section. There can be thousands, so each draws its own part of the card. */
function IssueRow({ issue, section, isFirst, isLast }: IssueRowProps): ReactElement {
    const { t } = useTranslation('import-export', { keyPrefix: 'import.result' });
    const { rowNumber, fileName, value } = issue;
    const reason = t(`reasons.${issue.reason}`, { value });
    return (
        <ReadableColumn className={mergeClasses('gap-1.5', isLast && 'pb-5')}>
            {isFirst && <SectionTitle title={t(section)} />}
            <View
                accessible
                className={mergeClasses(
                    'bg-card ps-3.5',
                    isFirst && 'rounded-t-card',
                    isLast && 'rounded-b-card'
                )}
            >
                <View
                    className={mergeClasses(
                        'gap-0.5 border-border py-2.5 pe-3.5',
                        !isFirst && 'border-t'
                    )}
                >
                    <Text variant="cardTitle" numberOfLines={2}>
                        {issue.label || t('untitled')}
                    </Text>
                    <Text variant="footnote" color="muted">
                        {t(fileName ? 'rowInFile' : 'row', { rowNumber, fileName, reason })}
                    </Text>
                </View>
            </View>
        </ReadableColumn>
    );
}

function ResultSummary(state: ImportStep<'finished'>): ReactElement {
    const { t } = useTranslation('import-export', { keyPrefix: 'import' });
    const { addedCount, alreadySavedCount, updatedCount, skippedRows } = state.report;
    const outcome = getImportOutcome(state);
    return (
        <ReadableColumn>
            <StepHeading
                icon={state.isCancelled ? Pause : Check}
                tone={addedCount > 0 && !state.isCancelled ? 'success' : 'neutral'}
                title={t(`result.${outcome}.title`)}
                message={t(`result.${outcome}.message`)}
            />
            <CountSection
                rows={[
                    { title: t('counts.added'), count: addedCount },
                    { title: t('counts.alreadySaved'), count: alreadySavedCount - updatedCount },
                    { title: t('counts.updated'), count: updatedCount },
                    { title: t('counts.skipped'), count: skippedRows.length },
                ]}
            />
        </ReadableColumn>
    );
}

export function ImportResultStep(state: ImportStep<'finished'>): ReactElement {
    const { t } = useTranslation('import-export');
    const openLibrary = useOpenLibrary();
    const chooseFile = useChooseFile();
    const { report } = state;
    const rows = useMemo(
        () =>
            (['incompleteRows', 'skippedRows'] as const).flatMap((section) =>
                report[section].map((issue, index, issues) => ({
                    issue,
                    section,
                    isFirst: index === 0,
                    isLast: index === issues.length - 1,
                }))
            ),
        [report]
    );
    return (
        <>
            <FlashList
                data={rows}
                ListHeaderComponent={<ResultSummary {...state} />}
                renderItem={({ item }) => <IssueRow {...item} />}
            />
            <StepActions
                actions={[
                    { label: t('goToLibrary'), onPress: () => openLibrary() },
                    { label: t('import.chooseAnotherFile'), onPress: chooseFile },
                ]}
            />
        </>
    );
}
