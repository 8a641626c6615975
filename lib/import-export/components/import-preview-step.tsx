import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupedSection } from '@/components/ui/grouped-list';
import { StepHeading } from '@/components/ui/step-heading';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useFormatters } from '@/hooks/use-formatters';
import { useChooseFile } from '@/lib/import-export/hooks/use-choose-file';
import { useTransfers } from '@/lib/import-export/hooks/use-transfers';
import type { ImportPreview, SampleItem } from '@/lib/import-export/import/import-plan';
import type { ImportStep } from '@/lib/import-export/import/import-state';
import { getUrlHost } from '@/utils/url-host';
import { CountSection } from './count-section';
import { StepLayout } from './step-layout';

const APP_NAMES = {
    bowerbird: 'Bowerbird',
    goodlinks: 'GoodLinks',
    instapaper: 'Instapaper',
    karakeep: 'Karakeep',
    linkwarden: 'Linkwarden',
    mymind: 'mymind',
    omnivore: 'Omnivore',
    pinboard: 'Pinboard',
    pocket: 'Pocket',
    raindrop: 'Raindrop',
    readwise: 'Readwise Reader',
    wallabag: 'wallabag',
};

function usePreviewTitle({ source, itemCount: count, hasOnlyLinks }: ImportPreview): string {
    const { t } = useTranslation('import-export', { keyPrefix: 'import.preview' });
    if (source === 'backup') return t('itemsInBackup', { count });
    if (source === 'browser' || source === 'csv' || source === 'urlList') {
        return t('linksInFile', { count });
    }
    return t(hasOnlyLinks ? 'linksFromApp' : 'itemsFromApp', { count, app: APP_NAMES[source] });
}

function SampleRow({ label, url, savedAt }: SampleItem): ReactElement {
    const { formatDate } = useFormatters();
    return (
        <View className="ms-3.5 gap-0.5 border-t border-border py-2.5 pe-3.5">
            <Text variant="cardTitle" numberOfLines={2}>
                {label}
            </Text>
            <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="footnote" color="muted" numberOfLines={1} className="shrink">
                    {getUrlHost(url)}
                </Text>
                <Text variant="footnote" color="muted">
                    {savedAt === null ? null : formatDate(savedAt, 'date')}
                </Text>
            </View>
        </View>
    );
}

export function ImportPreviewStep({ fileName, preview }: ImportStep<'preview'>): ReactElement {
    const { t } = useTranslation('import-export', { keyPrefix: 'import' });
    const { startImport } = useTransfers().importController;
    const runAction = useAction();
    const chooseFile = useChooseFile();
    const title = usePreviewTitle(preview);
    const { itemCount, alreadySavedCount, skippedCount, sampleItems } = preview;
    const isBackup = preview.source === 'backup';
    const newCount = itemCount - alreadySavedCount;

    const startLabel =
        newCount > 0
            ? t(isBackup ? 'preview.restore' : 'preview.import', { count: newCount })
            : t(itemCount > 0 ? 'preview.merge' : 'preview.showSkipped');
    return (
        <StepLayout
            actions={[
                {
                    label: startLabel,
                    onPress: () => runAction(startImport, { isAllowedWhenLocked: isBackup }),
                },
                { label: t('chooseAnotherFile'), onPress: chooseFile },
            ]}
        >
            <StepHeading icon={FileCheck} title={title} message={fileName} />
            <CountSection
                rows={[
                    { title: t('counts.new'), count: newCount },
                    { title: t('counts.alreadySaved'), count: alreadySavedCount },
                    { title: t('counts.toSkip'), count: skippedCount },
                ]}
                footer={alreadySavedCount > 0 ? t('preview.mergeNote') : undefined}
            />
            {sampleItems.length > 0 && (
                <GroupedSection title={t('preview.samples')}>
                    {sampleItems.map((item) => (
                        <SampleRow key={`${item.url} ${item.savedAt} ${item.label}`} {...item} />
                    ))}
                </GroupedSection>
            )}
        </StepLayout>
    );
}
