import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRow, GroupedSection, IconTile } from '@/components/ui/grouped-list';
import { Switch } from '@/components/ui/switch';
import { useAction } from '@/hooks/use-action';
import { useSettings } from '@/hooks/use-settings';
import { SortSkippedRow } from '@/lib/classification/components/sort-skipped-row';
import { ModelDownloadRow } from '@/lib/inference/components/model-download-row';
import { ModelNote } from '@/lib/inference/components/model-note';
import { type Settings, setSetting } from '@/stores/db/settings';

const SWITCH_ROWS = [
    { name: 'autoOrganize', icon: Sparkles, tileColor: 'brand' },
    { name: 'readScreenshots', icon: ScanText, tileColor: 'orange' },
] as const;

export function OrganizingSection(): ReactElement {
    const { t } = useTranslation('settings');
    const settings = useSettings();
    const runAction = useAction();

    function saveSetting(name: keyof Settings, isEnabled: boolean): void {
        void runAction(
            (store) => store.write((transaction) => setSetting(transaction, name, isEnabled)),
            { isAllowedWhenLocked: true }
        );
    }

    return (
        <GroupedSection title={t('organizing.title')} footer={<ModelNote />}>
            {SWITCH_ROWS.map(({ name, icon, tileColor }) => (
                <GroupedRow
                    key={name}
                    title={t(`organizing.${name}`)}
                    start={<IconTile icon={icon} color={tileColor} />}
                    end={
                        settings && (
                            <Switch
                                label={t(`organizing.${name}`)}
                                value={settings[name]}
                                onValueChange={(isEnabled) => saveSetting(name, isEnabled)}
                            />
                        )
                    }
                />
            ))}
            <ModelDownloadRow />
            <SortSkippedRow />
        </GroupedSection>
    );
}
