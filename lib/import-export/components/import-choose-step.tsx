import Bookmark from 'lucide-react-native/icons/bookmark';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRow, GroupedSection, IconTile } from '@/components/ui/grouped-list';
import { StepHeading } from '@/components/ui/step-heading';
import { useChooseFile } from '@/lib/import-export/hooks/use-choose-file';
import { FORMAT_TILES } from './format-tiles';
import { StepLayout } from './step-layout';

const SOURCE_GROUPS = [
    { key: 'apps', tile: { icon: Bookmark, color: 'red' } },
    { key: 'browsers', tile: FORMAT_TILES.html },
    { key: 'lists', tile: FORMAT_TILES.csv },
    { key: 'backup', tile: FORMAT_TILES.zip },
] as const;

export function ImportChooseStep(): ReactElement {
    const { t } = useTranslation('import-export', { keyPrefix: 'import.choose' });
    const chooseFile = useChooseFile();
    return (
        <StepLayout actions={[{ label: t('action'), onPress: chooseFile }]}>
            <StepHeading icon={Download} title={t('title')} message={t('message')} />
            <GroupedSection footer={t('footer')}>
                {SOURCE_GROUPS.map(({ key, tile }) => (
                    <GroupedRow
                        key={key}
                        title={t(`${key}.title`)}
                        subtitle={t(`${key}.text`)}
                        start={<IconTile {...tile} />}
                    />
                ))}
            </GroupedSection>
        </StepLayout>
    );
}
