import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRow, GroupedSection, IconTile } from '@/components/ui/grouped-list';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function LibrarySection(): ReactElement {
    const { t } = useTranslation(['settings', 'import-export']);
    const navigation = useAppNavigation();
    return (
        <GroupedSection title={t('yourLibrary')}>
            <GroupedRow
                title={t('import-export:import.title')}
                start={<IconTile icon={Download} color="green" />}
                onPress={() => navigation.navigate('Import')}
            />
            <GroupedRow
                title={t('import-export:export.title')}
                start={<IconTile icon={Upload} color="purple" />}
                onPress={() => navigation.navigate('Export')}
            />
            <GroupedRow
                title={t('privacy.title')}
                start={<IconTile icon={ShieldCheck} color="gray" />}
                onPress={() => navigation.navigate('Privacy')}
            />
        </GroupedSection>
    );
}
