import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRow, GroupedSection, IconTile } from '@/components/ui/grouped-list';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function LibrarySection(): ReactElement {
    const { t } = useTranslation('settings');
    const navigation = useAppNavigation();
    return (
        <GroupedSection title={t('yourLibrary')}>
            <GroupedRow
                title={t('privacy.title')}
                start={<IconTile icon={ShieldCheck} color="gray" />}
                onPress={() => navigation.navigate('Privacy')}
            />
        </GroupedSection>
    );
}
